import { applyRulerMeasurement } from '../../../../src/core/chartExport/pdf/printScale.js';

test('the first measurement becomes the setting', () => {
    expect(applyRulerMeasurement(50, 48)).toBe(48);
});

test('a corrected ruler that measures 50 mm keeps the correction', () => {
    expect(applyRulerMeasurement(48, 50)).toBe(48);
});

test('a second measurement refines the first', () => {
    expect(applyRulerMeasurement(48, 49.5)).toBeCloseTo(47.52);
});

test('repeated measurements stay within the range', () => {
    expect(applyRulerMeasurement(40, 40)).toBe(40);
});
