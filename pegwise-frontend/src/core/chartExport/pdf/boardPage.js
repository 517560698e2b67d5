import { countBeads } from '../../inventory/countBeads.js';
import { sortMaterials } from '../../inventory/sortMaterials.js';
import { getMaterialsCaption, getRegionPosition, getRegionTitle, joinCaption } from '../captions.js';
import { extractRegionPattern } from '../pegGrid.js';
import { createBoardOutlines, createRegionHighlight } from '../shapes/boardMap.js';
import { createGrid } from '../shapes/createGrid.js';
import { createGridAxes } from '../shapes/gridAxes.js';
import { createMaterialList } from '../shapes/materialLists.js';
import { createFlatPicture, fitPattern } from '../shapes/pictures.js';
import { createText, INK_COLORS } from '../shapes/primitives.js';

// Lengths are in mm, from the top left corner of the page's body.
const HEADER_HEIGHT = 23;
const LOCATOR_BOX = { x: 0, y: 0, width: 42, height: 21 };
const LOCATOR_GAP = 4;
const RULER_WIDTH = 5.5;
const RULER_FONT_SIZE = 2.3;
const LEGEND_GAP = 2;
const MIN_LEGEND_HEIGHT = 32;

// The locator is repeated on every page, so its picture is coarse.
const LOCATOR_MAX_CELLS = 32;

/** Returns the size that the cells of a board page may fill. */
export function getGridArea({ body }) {
    return {
        width: body.width - 2 * RULER_WIDTH,
        height: body.height - HEADER_HEIGHT - 2 * RULER_WIDTH - LEGEND_GAP - MIN_LEGEND_HEIGHT,
    };
}

/** Returns `{ frame, shapes }`: the small board map that every board page of a document shares. */
export function createLocator({ project, pegGrid, paper }) {
    const fittedFrame = fitPattern(pegGrid, LOCATOR_BOX);
    const frame = { ...fittedFrame, x: paper.body.width - fittedFrame.width };
    const picture = createFlatPicture(pegGrid, frame, LOCATOR_MAX_CELLS);
    return { frame, shapes: [picture, ...createBoardOutlines({ project, pegGrid }, frame)] };
}

function createHeader({ project, locator, accentColor, localization: { getText } }, region, materials) {
    const textStyle = { x: 0, maxWidth: locator.frame.x - LOCATOR_GAP };
    const caption = joinCaption([
        getRegionPosition(project, region, getText),
        getMaterialsCaption(materials, getText),
        project.isMirrored && getText('chartExport.mirrored'),
    ]);
    return [
        createText(project.name, { ...textStyle, y: 3.4, fontSize: 3.8, isBold: true, color: accentColor }),
        createText(getRegionTitle(project, region, getText), { ...textStyle, y: 12, fontSize: 7.5, isBold: true }),
        createText(caption, { ...textStyle, y: 18.4, fontSize: 3.3, color: INK_COLORS.secondaryText }),
        ...locator.shapes,
        ...createRegionHighlight(region, locator.frame, accentColor),
    ];
}

export function layoutBoardPage(plan, { region }) {
    const { project, pegGrid, paper, cellSize, accentColor, localization } = plan;
    const pattern = extractRegionPattern(pegGrid, region);
    const materials = sortMaterials(countBeads(pattern), 'count');
    const gridY = HEADER_HEIGHT + RULER_WIDTH;
    const legendY = gridY + region.height * cellSize + RULER_WIDTH + LEGEND_GAP;
    const legendBox = { x: 0, y: legendY, width: paper.body.width, height: paper.body.height - legendY };

    return [
        ...createHeader(plan, region, materials),
        createGrid(pattern, {
            x: (paper.body.width - region.width * cellSize) / 2,
            y: gridY,
            cellSize,
            axes: createGridAxes(project, region),
            rulerFontSize: RULER_FONT_SIZE,
            accentColor,
        }),
        createMaterialList(materials, legendBox, localization.formatNumber),
    ];
}
