import sharp from 'sharp';
import { readPixels } from '../../../../dev/benchmarks/loadImages.js';
import { getRectangleCorners } from '../../../src/core/chartImport/quadrilateral.js';
import { convertHexToLab } from '../../../src/core/color/convertHexToLab.js';
import { createChartMarkup } from './createChartMarkup.js';

export const CHART_COLORS = Object.entries({
    H7: '#1B1B1E',
    F5: '#D62839',
    A14: '#F7C948',
    H2: '#FFFFFF',
    C8: '#2F6FD0',
    C21: '#A9D6EE',
    F13: '#F29CA3',
    A9: '#3C9D5B',
    H4: '#86868A',
    F10: '#7B4A2D',
}).map(([code, hex]) => ({ brandId: 'test', code, name: '', hex, lab: convertHexToLab(hex) }));

/** For charts in which a white bead would look the same as an empty cell. */
export const NONWHITE_COLORS = CHART_COLORS.filter(({ hex }) => hex !== '#FFFFFF');

const DEFAULT_STYLE = {
    columnCount: 24,
    rowCount: 20,
    // Pixels per cell.
    pitch: 18.4,
    colors: CHART_COLORS,
    pageColor: '#FFFFFF',
    // The radius of the elliptical figure, as a fraction of the grid size. From 0.71, no cell is empty.
    figureRadius: 0.4,
    // 'square', 'disc' or 'ring'
    beadShape: 'square',
    // The height of a code as a fraction of the cell, or 0 for no codes.
    codeHeight: 0,
    // 'blank', 'dot', 'cross', 'checkerboard' or 'fineCheckerboard'
    emptyStyle: 'blank',
    // 'black', 'gray', 'faint', 'dashed' or 'none'
    lineStyle: 'gray',
    boldLineInterval: 0,
    // 'none', 'sparse', 'full' or 'cells' (grid lines enclose the numbers)
    rulerStyle: 'none',
    // 'none', 'below' or 'side'. A chart with a legend also has a title.
    legendPosition: 'none',
};

function createCellColors({ columnCount, rowCount, colors, figureRadius }) {
    return Array.from({ length: columnCount * rowCount }, (_, cellIndex) => {
        const x = cellIndex % columnCount;
        const y = Math.floor(cellIndex / columnCount);
        if (Math.hypot((x + 0.5) / columnCount - 0.5, (y + 0.5) / rowCount - 0.5) > figureRadius) {
            return null;
        }
        // Waves of unrelated frequencies give irregular areas of color. Their sum is between -3 and 3.
        const level = Math.sin(x * 0.31 + rowCount) + Math.sin(y * 0.37 + columnCount) + Math.sin((x + y) * 0.23);
        return colors[Math.floor(((level + 3) / 4) * colors.length) % colors.length];
    });
}

/**
 * Draws a chart, and returns `{ image, grid, cellHexes }`: its pixels, its true grid, and each cell's color or `null`.
 * `styleOverrides` replaces fields of `DEFAULT_STYLE`, and may add `rulerColor`, `boardColor`, and `cellColors` to
 * replace the figure.
 */
export async function generateChart(styleOverrides = {}) {
    const style = { ...DEFAULT_STYLE, ...styleOverrides };
    const { columnCount, rowCount, pitch, legendPosition, pageColor } = style;
    const left = 1.7 * pitch;
    const top = (legendPosition === 'none' ? 1.4 : 3.6) * pitch;
    const right = left + columnCount * pitch;
    const bottom = top + rowCount * pitch;
    const width = Math.round(right + (legendPosition === 'side' ? 9.4 : 1.7) * pitch);
    const height = Math.round(bottom + (legendPosition === 'below' ? 8.3 : 1.4) * pitch);
    const cellColors = style.cellColors ?? createCellColors(style);
    const markup =
        `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">` +
        `<rect width="${width}" height="${height}" fill="${pageColor}"/>` +
        `<g transform="translate(${left} ${top}) scale(${pitch})">${createChartMarkup(cellColors, style)}</g></svg>`;
    return {
        image: await readPixels(sharp(Buffer.from(markup))),
        grid: { columnCount, rowCount, cornerPoints: getRectangleCorners({ left, top, right, bottom }) },
        cellHexes: cellColors.map((color) => color?.hex ?? null),
    };
}

/** Returns the PNG bytes of a chart's image. */
export async function encodeChart({ image: { width, height, data } }) {
    return new Uint8Array(
        await sharp(Buffer.from(data), { raw: { width, height, channels: 4 } })
            .png()
            .toBuffer(),
    );
}
