import { Skia } from '@shopify/react-native-skia';
import { drawRuler } from '../../src/rendering/drawRuler.js';
import { loadTestTypeface } from '../support/skia.js';

test.each([
    ['counts from 1', { origin: 0, cellSize: 25, cellCount: 3 }, '1 2 3'],
    ['numbers only the cells in view', { origin: -500, cellSize: 25, cellCount: 99 }, '21 22 23 24'],
    ['keeps 1 and every fifth number when cells are small', { origin: 0, cellSize: 6, cellCount: 99 }, '1 5 10 15'],
])('drawRuler %s', (_, options, expectedNumbers) => {
    const numbers = [];
    const canvas = { drawText: (text) => numbers.push(text) };
    const bounds = { x: 0, y: 0, width: 100, height: 24 };

    drawRuler(canvas, { ...options, bounds, isVertical: false, font: Skia.Font(loadTestTypeface(), 10) });

    expect(numbers.join(' ')).toBe(expectedNumbers);
});
