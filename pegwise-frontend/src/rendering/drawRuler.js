import { colors } from '../styles/tokens.js';
import { createFillPaint } from './createFillPaint.js';
import { measureTextWidth } from './measureTextWidth.js';

const NUMBER_INTERVALS = [1, 5, 10, 20, 50, 100, 200, 500];
const MIN_NUMBER_GAP = 4;
const DIGIT_HEIGHT_RATIO = 0.7;

function findNumberInterval({ isVertical, cellSize, cellCount, font }) {
    'worklet';
    if (isVertical && cellSize >= font.getSize() * DIGIT_HEIGHT_RATIO + MIN_NUMBER_GAP) {
        return 1;
    }
    const minSpacing = measureTextWidth(font, '0') * String(cellCount).length + MIN_NUMBER_GAP;
    // The smallest spacing is the one from 1 to the first multiple.
    return NUMBER_INTERVALS.find((interval) => Math.max(1, interval - 1) * cellSize >= minSpacing);
}

/**
 * Draws the number, from 1, of each cell whose center lies along the strip `bounds`. `origin` is the canvas coordinate
 * of the leading edge of cell 1. Where every number would not fit, it draws 1 and the multiples of an interval.
 */
export function drawRuler(canvas, { bounds, isVertical, origin, cellSize, cellCount, font }) {
    'worklet';
    const interval = findNumberInterval({ isVertical, cellSize, cellCount, font });
    if (!interval) {
        return;
    }
    const start = (isVertical ? bounds.y : bounds.x) - origin;
    const end = start + (isVertical ? bounds.height : bounds.width);
    const firstNumber = Math.round(start / cellSize) + 1;
    const lastNumber = Math.min(cellCount, Math.round(end / cellSize));
    const baselineOffset = (font.getSize() * DIGIT_HEIGHT_RATIO) / 2;
    const paint = createFillPaint(colors.textSecondary);

    let number = firstNumber <= 1 ? 1 : Math.ceil(firstNumber / interval) * interval;
    while (number <= lastNumber) {
        const text = String(number);
        const cellCenter = origin + (number - 0.5) * cellSize;
        const centerX = isVertical ? bounds.x + bounds.width / 2 : cellCenter;
        const centerY = isVertical ? cellCenter : bounds.y + bounds.height / 2;
        canvas.drawText(text, centerX - measureTextWidth(font, text) / 2, centerY + baselineOffset, paint, font);
        number += interval - (number % interval);
    }
    paint.dispose();
}
