import {
    createGroup,
    createLabels,
    createPath,
    createRectangle,
    createText,
    getCenteredBaseline,
    getLabelColor,
    INK_COLORS,
    roundLength,
} from './primitives.js';

// `materials` is the result of `countBeads`. Lengths are in mm on paper.

export const MATERIAL_ROW_HEIGHT = 5;

const SWATCH = { x: 0, y: 0.5, width: 8, height: 4 };
const TEXT_GAP = 1;
const FONT_SIZE = 2.8;
const BASELINE = getCenteredBaseline(MATERIAL_ROW_HEIGHT / 2, FONT_SIZE);
const HAIRLINE_WIDTH = 0.12;
const COLUMN_GAP = 5;
const ENTRY_WIDTH = 20;

// In order of preference.
const TABLE_LAYOUTS = [
    { fullColumnCount: 2, scale: 1.3 },
    { fullColumnCount: 3, scale: 1 },
];

/** Returns the code, unless the label already shows it, and the name. Some brands have neither. */
function getDescription({ code, label, name }) {
    return `${code === label ? '' : code}  ${name}`.trim();
}

/** Returns the swatch as the color looks in a cell, with the count beside it. */
function createEntry({ color: { hex, label }, beadCount }, formatNumber) {
    return [
        createRectangle(SWATCH, { fill: hex, stroke: INK_COLORS.outline, strokeWidth: HAIRLINE_WIDTH }),
        createLabels(label, {
            points: [{ x: SWATCH.width / 2, y: MATERIAL_ROW_HEIGHT / 2 }],
            fontSize: FONT_SIZE,
            maxWidth: SWATCH.width - TEXT_GAP,
            color: getLabelColor(hex),
        }),
        createLabels(`×${formatNumber(beadCount)}`, {
            points: [{ x: SWATCH.width + TEXT_GAP, y: MATERIAL_ROW_HEIGHT / 2 }],
            fontSize: FONT_SIZE,
            maxWidth: ENTRY_WIDTH - SWATCH.width - 2 * TEXT_GAP,
            anchor: 'start',
        }),
    ];
}

function createTableRow(material, width, formatNumber) {
    const description = getDescription(material.color);
    const descriptionStyle = { x: ENTRY_WIDTH, y: BASELINE, fontSize: FONT_SIZE, color: INK_COLORS.secondaryText };
    return [
        ...createEntry(material, formatNumber),
        ...(description ? [createText(description, { ...descriptionStyle, maxWidth: width - ENTRY_WIDTH })] : []),
        createPath(`M0 ${MATERIAL_ROW_HEIGHT}h${roundLength(width)}`, {
            stroke: INK_COLORS.rule,
            strokeWidth: HAIRLINE_WIDTH,
        }),
    ];
}

/** Returns how many columns of `materials` fit where `fullColumnCount` columns with descriptions would. */
export function getTableColumnCount(materials, fullColumnCount) {
    return materials.some(({ color }) => getDescription(color)) ? fullColumnCount : 2 * fullColumnCount;
}

/** Returns the swatch, label, code, name and count of each material, down `columnCount` columns of equal length. */
export function createMaterialTable(materials, { x, y, width, columnCount, scale, formatNumber }) {
    const rowCount = Math.ceil(materials.length / columnCount);
    const columnStep = (width / scale + COLUMN_GAP) / columnCount;
    const rows = materials.map((material, materialIndex) =>
        createGroup(createTableRow(material, columnStep - COLUMN_GAP, formatNumber), {
            x: Math.floor(materialIndex / rowCount) * columnStep,
            y: (materialIndex % rowCount) * MATERIAL_ROW_HEIGHT,
        }),
    );
    return createGroup(rows, { x, y, scale });
}

/** Returns the swatch, label and count of each material, at the largest scale at which all of them fit the box. */
function createLegend(materials, { x, y, width, height, formatNumber }) {
    const getScale = (columnCount) => width / (columnCount * ENTRY_WIDTH);
    let columnCount = Math.floor(width / ENTRY_WIDTH);
    while (Math.ceil(materials.length / columnCount) * MATERIAL_ROW_HEIGHT * getScale(columnCount) > height) {
        columnCount++;
    }

    const entries = materials.map((material, materialIndex) =>
        createGroup(createEntry(material, formatNumber), {
            x: (materialIndex % columnCount) * ENTRY_WIDTH,
            y: Math.floor(materialIndex / columnCount) * MATERIAL_ROW_HEIGHT,
        }),
    );
    return createGroup(entries, { x, y, scale: getScale(columnCount) });
}

function resolveTableLayout({ fullColumnCount, scale }, materials, height) {
    const columnCount = getTableColumnCount(materials, fullColumnCount);
    return { columnCount, scale, capacity: columnCount * Math.floor(height / (MATERIAL_ROW_HEIGHT * scale)) };
}

/** Returns how many of `materials` the densest table of `height` holds. */
export function getTableCapacity(materials, height) {
    return resolveTableLayout(TABLE_LAYOUTS.at(-1), materials, height).capacity;
}

/** Returns the largest table of `materials` that fits `box`, or a legend without codes and names when none does. */
export function createMaterialList(materials, box, formatNumber) {
    const tableLayout = TABLE_LAYOUTS.map((layout) => resolveTableLayout(layout, materials, box.height)).find(
        ({ capacity }) => materials.length <= capacity,
    );
    return tableLayout
        ? createMaterialTable(materials, { ...box, ...tableLayout, formatNumber })
        : createLegend(materials, { ...box, formatNumber });
}
