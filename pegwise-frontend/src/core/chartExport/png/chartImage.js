import { getBrand } from '../../catalog/brands.js';
import { countBeads } from '../../inventory/countBeads.js';
import { sortMaterials } from '../../inventory/sortMaterials.js';
import { clampNumber } from '../../math/clampNumber.js';
import { getMaterialsCaption, getRegionTitle, joinCaption } from '../captions.js';
import { createGrid } from '../shapes/createGrid.js';
import { createGridAxes } from '../shapes/gridAxes.js';
import { createMaterialTable, getTableColumnCount, MATERIAL_ROW_HEIGHT } from '../shapes/materialLists.js';
import { createGroup, createText, INK_COLORS } from '../shapes/primitives.js';

// Lengths are in cells. Every offset of the grid is a whole number of them, so its cells lie on pixel boundaries.
const MARGIN = 2;
const RULER_FONT_SIZE = 0.44;
const MIN_CONTENT_WIDTH = 29;

// The heading and the materials list are laid out in mm, as on paper, and scaled to the content's width.
const TABLE_COLUMN_WIDTH = 62;
const HEADING_WIDTH = 186;
const HEADING_HEIGHT = 23;
const TABLE_BOTTOM_MARGIN = 8;

// A wide chart has more columns of materials, so that the list stays shorter than the grid.
const CELLS_PER_TABLE_COLUMN = 14;
const MIN_TABLE_COLUMN_COUNT = 3;
const MAX_TABLE_COLUMN_COUNT = 8;

/** Returns the size of the chart image of `pattern` in cells, and the offsets of its parts. */
export function measureChartImage(pattern) {
    const materials = countBeads(pattern);
    const contentWidth = Math.max(MIN_CONTENT_WIDTH, pattern.widthCells);
    const fullColumnCount = clampNumber(
        Math.round(contentWidth / CELLS_PER_TABLE_COLUMN),
        MIN_TABLE_COLUMN_COUNT,
        MAX_TABLE_COLUMN_COUNT,
    );
    const columnCount = getTableColumnCount(materials, fullColumnCount);
    const textScale = contentWidth / (fullColumnCount * TABLE_COLUMN_WIDTH);
    const tableHeight = Math.ceil(materials.length / columnCount) * MATERIAL_ROW_HEIGHT + TABLE_BOTTOM_MARGIN;
    const gridY = Math.ceil(HEADING_HEIGHT * textScale) + MARGIN;
    const tableY = gridY + pattern.heightCells + MARGIN;
    return {
        width: contentWidth + 2 * MARGIN,
        height: tableY + Math.ceil(tableHeight * textScale),
        gridX: MARGIN + Math.floor((contentWidth - pattern.widthCells) / 2),
        gridY,
        tableY,
        textScale,
        columnCount,
        materials,
    };
}

function createHeading({ project, isWholePattern, localization: { getText, language } }, region, materials) {
    const caption = joinCaption([
        !isWholePattern && getRegionTitle(project, region, getText),
        getText('common.gridSize', { width: region.width, height: region.height }),
        getBrand(project.brandId).names[language],
        getMaterialsCaption(materials, getText),
        project.isMirrored && getText('chartExport.mirrored'),
    ]);
    return [
        createText(project.name, { x: 0, y: 15, fontSize: 8, maxWidth: HEADING_WIDTH, isBold: true }),
        createText(caption, { x: 0, y: 22, fontSize: 3.8, maxWidth: HEADING_WIDTH, color: INK_COLORS.secondaryText }),
    ];
}

/** Returns the shapes, in cells, of the heading, coded grid and materials list for `pattern`, a `region` of the plan. */
export function layoutChartImage(plan, { region, pattern }) {
    const { project, isWholePattern, localization } = plan;
    const { width, gridX, gridY, tableY, textScale, columnCount, materials } = measureChartImage(pattern);

    return [
        createGroup(createHeading(plan, region, materials), { x: MARGIN, scale: textScale }),
        createGrid(pattern, {
            x: gridX,
            y: gridY,
            cellSize: 1,
            axes: createGridAxes(project, region, { isWholePattern }),
            rulerFontSize: RULER_FONT_SIZE,
            accentColor: INK_COLORS.accent,
        }),
        createMaterialTable(sortMaterials(materials, 'label'), {
            x: MARGIN,
            y: tableY,
            width: width - 2 * MARGIN,
            columnCount,
            scale: textScale,
            formatNumber: localization.formatNumber,
        }),
    ];
}
