import { applyCountDeltas } from '../../../src/core/inventory/ownedCounts.js';

test('applyCountDeltas adds to existing and new codes', () => {
    expect(applyCountDeltas({ A1: 5, A2: 1 }, { A1: 10, A3: 10 })).toEqual({ A1: 15, A2: 1, A3: 10 });
});

test('a deduction larger than the stock removes the code', () => {
    expect(applyCountDeltas({ A1: 5 }, { A1: -8 })).toEqual({});
});

test('a count stops at 999,999', () => {
    expect(applyCountDeltas({ A1: 999_000 }, { A1: 5000 })).toEqual({ A1: 999_999 });
});
