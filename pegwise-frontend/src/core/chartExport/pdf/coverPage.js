import { getBoardCount } from '../../boards/boardLayout.js';
import { getBrand } from '../../catalog/brands.js';
import { joinCaption } from '../captions.js';
import { extractRegionPattern, getBoardRegion, getPatternRegion } from '../pegGrid.js';
import { createBoardNumbers, createBoardOutlines, createRegionHighlight } from '../shapes/boardMap.js';
import { createBeadPicture, createFlatPicture, fitPattern } from '../shapes/pictures.js';
import { createGroup, createRectangle, createText, INK_COLORS } from '../shapes/primitives.js';
import { getMaterialCapacity, layoutMaterialsPage } from './materialsPage.js';

// Lengths are in mm, from the top left corner of the page's body.
const TITLE_RULE = { x: 0, y: 12, height: 0.8 };
const PICTURE_Y = 18;
const PICTURE_HEIGHT = 112;
const SIDEBAR_WIDTH = 60;
const SIDEBAR_GAP = 8;
const FACT_HEIGHT = 11;
const BOARD_MAP_BOX = { x: 0, y: 50, width: SIDEBAR_WIDTH, height: 62 };
const MATERIALS_Y = 136;

const MAX_BEAD_PICTURE_CELLS = 48;
const MAX_FLAT_PICTURE_CELLS = 200;
const MAX_BOARD_MAP_CELLS = 64;
const MM_PER_CM = 10;

export function getCoverMaterialCapacity(materials, { body }) {
    return getMaterialCapacity(materials, body.height - MATERIALS_Y);
}

function createCoverPicture({ project, pegGrid, isBlackAndWhite }, box) {
    const pattern = extractRegionPattern(pegGrid, getPatternRegion(project));
    return !isBlackAndWhite && Math.max(pattern.widthCells, pattern.heightCells) <= MAX_BEAD_PICTURE_CELLS
        ? createBeadPicture(pattern, box)
        : createFlatPicture(pattern, box, MAX_FLAT_PICTURE_CELLS);
}

function createFacts({ project, localization: { getText, language } }) {
    const { widthCells, heightCells, boardW, boardH, pegPitchMm } = project;
    const convertToCm = (cellCount) => Math.round(cellCount * pegPitchMm) / MM_PER_CM;
    const valuesByName = {
        size: joinCaption([
            getText('common.gridSize', { width: widthCells, height: heightCells }),
            project.isMirrored && getText('chartExport.mirrored'),
        ]),
        finishedSize: getText('chartExport.sizeCm', {
            width: convertToCm(widthCells),
            height: convertToCm(heightCells),
        }),
        brand: getBrand(project.brandId).names[language],
        boards: getText('chartExport.boardSummary', { count: getBoardCount(project), width: boardW, height: boardH }),
    };

    return Object.entries(valuesByName).flatMap(([name, value], factIndex) => {
        const y = factIndex * FACT_HEIGHT;
        return [
            createFactName(getText(`chartExport.facts.${name}`), y + 3),
            createText(value, { x: 0, y: y + 7.8, fontSize: 4, maxWidth: SIDEBAR_WIDTH, isBold: true }),
        ];
    });
}

function createFactName(text, y) {
    return createText(text, { x: 0, y, fontSize: 2.9, color: INK_COLORS.secondaryText });
}

function createBoardMap(plan) {
    const { project, pegGrid, boardIndex, accentColor, localization } = plan;
    const frame = { ...fitPattern(pegGrid, BOARD_MAP_BOX), x: BOARD_MAP_BOX.x, y: BOARD_MAP_BOX.y };
    return [
        createFactName(localization.getText('chartExport.facts.boardMap'), frame.y - 2.5),
        createFlatPicture(pegGrid, frame, MAX_BOARD_MAP_CELLS),
        ...createBoardOutlines(plan, frame),
        ...(boardIndex === null ? [] : createRegionHighlight(getBoardRegion(project, boardIndex), frame, accentColor)),
        ...createBoardNumbers(plan, frame),
    ];
}

export function layoutCoverPage(plan, page) {
    const { width, height } = plan.paper.body;
    const sidebarX = width - SIDEBAR_WIDTH;
    return [
        createText(plan.project.name, { x: 0, y: 8, fontSize: 9.5, maxWidth: width, isBold: true }),
        createRectangle({ ...TITLE_RULE, width }, { fill: plan.accentColor }),
        createCoverPicture(plan, { x: 0, y: PICTURE_Y, width: sidebarX - SIDEBAR_GAP, height: PICTURE_HEIGHT }),
        createGroup([...createFacts(plan), ...createBoardMap(plan)], { x: sidebarX, y: PICTURE_Y }),
        createGroup(layoutMaterialsPage(plan, page, height - MATERIALS_Y), { y: MATERIALS_Y }),
    ];
}
