import { isLightColor } from '../../../src/core/color/isLightColor.js';
import { createTextMarkup } from './createTextMarkup.js';

// All coordinates are in cells, from the top left corner of the grid.

const CHECKERBOARD_COLOR = '#E4E4E4';
const LINE_ATTRIBUTES = {
    black: 'stroke="#000"',
    gray: 'stroke="#AAA"',
    faint: 'stroke="#000" stroke-opacity="0.12"',
    dashed: 'stroke="#888" stroke-dasharray="0.2 0.15"',
    none: 'stroke="none"',
};

function createRectangle(x, y, width, height, color) {
    return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}" shape-rendering="crispEdges"/>`;
}

function createCircle(x, y, radius, attributes) {
    return `<circle cx="${x + 0.5}" cy="${y + 0.5}" r="${radius}" ${attributes}/>`;
}

function repeatMarkup(count, createItem) {
    return Array.from({ length: count }, (_, index) => createItem(index)).join('');
}

function getTextColor(backgroundHex) {
    return isLightColor(backgroundHex) ? '#222' : '#FFF';
}

const BEAD_SHAPES = {
    square: (x, y, hex) => createRectangle(x, y, 1, 1, hex),
    disc: (x, y, hex) => createCircle(x, y, 0.44, `fill="${hex}" stroke="#555" stroke-width="0.04"`),
    ring: (x, y, hex) =>
        createCircle(x, y, 0.33, 'fill="none" stroke="#888" stroke-width="0.32"') +
        createCircle(x, y, 0.33, `fill="none" stroke="${hex}" stroke-width="0.25"`),
};

const EMPTY_STYLES = {
    blank: () => '',
    dot: (x, y) => createCircle(x, y, 0.09, 'fill="#BBB"'),
    cross: (x, y) => `<path d="M${x} ${y}l1 1m0 -1l-1 1" stroke="#CCC" stroke-width="0.04"/>`,
    checkerboard: (x, y) => ((x + y) % 2 === 0 ? createRectangle(x, y, 1, 1, CHECKERBOARD_COLOR) : ''),
    fineCheckerboard: (x, y) =>
        createRectangle(x, y, 0.5, 0.5, CHECKERBOARD_COLOR) +
        createRectangle(x + 0.5, y + 0.5, 0.5, 0.5, CHECKERBOARD_COLOR),
};

function createCells(cellColors, { columnCount, beadShape, emptyStyle, codeHeight }) {
    return repeatMarkup(cellColors.length, (cellIndex) => {
        const x = cellIndex % columnCount;
        const y = Math.floor(cellIndex / columnCount);
        const color = cellColors[cellIndex];
        if (color === null) {
            return EMPTY_STYLES[emptyStyle](x, y);
        }
        const textOptions = { x: x + 0.5, y: y + 0.5, height: codeHeight, color: getTextColor(color.hex) };
        return BEAD_SHAPES[beadShape](x, y, color.hex) + (codeHeight ? createTextMarkup(color.code, textOptions) : '');
    });
}

function createLines({ columnCount, rowCount }, { interval, overhang, width, attributes }) {
    const createAxisPath = (cellCount, createLine) =>
        repeatMarkup(Math.floor((cellCount + 2 * overhang) / interval) + 1, (index) =>
            createLine(index * interval - overhang),
        );
    const path =
        createAxisPath(columnCount, (x) => `M${x} ${-overhang}V${rowCount + overhang}`) +
        createAxisPath(rowCount, (y) => `M${-overhang} ${y}H${columnCount + overhang}`);
    return `<path d="${path}" stroke-width="${width}" ${attributes}/>`;
}

function createGridLines(style) {
    const { pitch, lineStyle, boldLineInterval, rulerStyle } = style;
    const overhang = rulerStyle === 'cells' ? 1 : 0;
    const thinLines = { interval: 1, overhang, width: 1 / pitch, attributes: LINE_ATTRIBUTES[lineStyle] };
    const boldLines = { interval: boldLineInterval, overhang: 0, width: 2 / pitch, attributes: 'stroke="#333"' };
    return createLines(style, thinLines) + (boldLineInterval ? createLines(style, boldLines) : '');
}

function createRulers({ columnCount, rowCount, rulerStyle, pageColor, rulerColor = pageColor }) {
    if (rulerStyle === 'none') {
        return '';
    }
    const createNumber = (index, x, y) =>
        rulerStyle === 'sparse' && (index + 1) % 5 !== 0
            ? ''
            : createTextMarkup(String(index + 1), { x, y, height: 0.38, color: getTextColor(rulerColor) });
    const createRowRuler = (y) =>
        createRectangle(0, y, columnCount, 1, rulerColor) +
        repeatMarkup(columnCount, (index) => createNumber(index, index + 0.5, y + 0.5));
    const createColumnRuler = (x) =>
        createRectangle(x, 0, 1, rowCount, rulerColor) +
        repeatMarkup(rowCount, (index) => createNumber(index, x + 0.5, index + 0.5));
    return createRowRuler(-1) + createRowRuler(rowCount) + createColumnRuler(-1) + createColumnRuler(columnCount);
}

function createLegend({ columnCount, rowCount, legendPosition, colors, pageColor }) {
    if (legendPosition === 'none') {
        return '';
    }
    const color = getTextColor(pageColor);
    const isBelow = legendPosition === 'below';
    const entriesPerRow = isBelow ? Math.ceil(columnCount / 7) : 1;
    const entries = colors.map(({ hex, code }, index) => {
        const x = (isBelow ? 0 : columnCount + 2.3) + (index % entriesPerRow) * 6.3;
        const y = (isBelow ? rowCount + 1.8 : 0) + Math.floor(index / entriesPerRow) * 1.7;
        const label = createTextMarkup(`${code} ${37 * index + 5}`, { x: x + 3.4, y: y + 0.6, height: 0.6, color });
        return createRectangle(x, y, 1.2, 1.2, hex) + label;
    });
    const title = createTextMarkup(`CH ${columnCount} ${rowCount}`, { x: 3.5, y: -2.3, height: 1.1, color });
    return title + entries.join('');
}

/** Returns the SVG elements of a chart. `cellColors` has one `{ code, hex }` or `null` per cell. */
export function createChartMarkup(cellColors, style) {
    const { columnCount, rowCount, boardColor = 'none' } = style;
    const board = createRectangle(0, 0, columnCount, rowCount, boardColor);
    return board + createCells(cellColors, style) + createRulers(style) + createGridLines(style) + createLegend(style);
}
