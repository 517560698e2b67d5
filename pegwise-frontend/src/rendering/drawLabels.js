import { Skia } from '@shopify/react-native-skia';
import { getLabelColor } from '../core/chartExport/shapes/primitives.js';
import { createFillPaint } from './createFillPaint.js';
import { forEachLabeledCell } from './forEachLabeledCell.js';
import { measureTextWidth } from './measureTextWidth.js';

// Text is laid out in hundredths of a cell, because glyph metrics are imprecise at font sizes under 1.
const UNITS_PER_CELL = 100;
const FONT_SIZE = 42;
const MAX_LABEL_WIDTH = 84;
const CAP_HEIGHT_RATIO = 0.7;

/** Returns the label of a palette color, centered in a cell and shrunk to fit it. */
function createLabel({ label: text, hex }, typeface) {
    const font = Skia.Font(typeface, FONT_SIZE);
    const naturalWidth = measureTextWidth(font, text);
    const scale = Math.min(1, MAX_LABEL_WIDTH / naturalWidth);
    font.setSize(FONT_SIZE * scale);
    return {
        text,
        font,
        paint: createFillPaint(getLabelColor(hex)),
        left: (UNITS_PER_CELL - naturalWidth * scale) / 2,
        baseline: (UNITS_PER_CELL + FONT_SIZE * scale * CAP_HEIGHT_RATIO) / 2,
    };
}

/** Draws the labels of the beads of `area`, on a canvas whose unit is one cell. */
export function drawLabels(canvas, pattern, { area, appearance, typeface }) {
    const labelsByCellValue = [];

    canvas.save();
    canvas.scale(1 / UNITS_PER_CELL, 1 / UNITS_PER_CELL);
    forEachLabeledCell(pattern, { area, appearance }, (cellValue, column, row) => {
        labelsByCellValue[cellValue] ??= createLabel(pattern.palette[cellValue - 1], typeface);
        const { text, font, paint, left, baseline } = labelsByCellValue[cellValue];
        canvas.drawText(text, column * UNITS_PER_CELL + left, row * UNITS_PER_CELL + baseline, paint, font);
    });
    canvas.restore();

    labelsByCellValue.forEach(({ font, paint }) => {
        font.dispose();
        paint.dispose();
    });
}
