import { convertRgbToHex } from '../../color/convertRgbToHex.js';
import { countBeads } from '../../inventory/countBeads.js';
import { sortMaterials } from '../../inventory/sortMaterials.js';
import { createPegGrid, extractRegionPattern, getBoardRegion } from '../pegGrid.js';
import { INK_COLORS } from '../shapes/primitives.js';
import { splitIntoRegions } from '../splitIntoRegions.js';
import { createLocator, getGridArea } from './boardPage.js';
import { getCoverMaterialCapacity } from './coverPage.js';
import { getMaterialCapacity } from './materialsPage.js';
import { getPaper } from './paper.js';
import { CHECK_RULER_MM, getPrintScale } from './printScale.js';

export const MAX_PAGE_COUNT = 1000;

/** The cell size at which a label of three characters is about 5 pt. A fitted board is tiled instead of going below it. */
export const MIN_READABLE_CELL_MM = 4.5;
const MAX_FITTED_CELL_MM = 9;

// The ink coverage of a black bead in a black-and-white chart. It falls with the square of a bead's darkness.
const MAX_GRAY_COVERAGE = 0.4;

function convertToGrayTint(color) {
    const [lightness] = color.lab;
    const coverage = MAX_GRAY_COVERAGE * (1 - lightness / 100) ** 2;
    const level = Math.round(255 * (1 - coverage));
    return { ...color, hex: convertRgbToHex(level, level, level) };
}

/** Returns the cover, and a page for each part of `materials` that does not fit on it. */
function planMaterialPages(materials, paper) {
    const coverCapacity = getCoverMaterialCapacity(materials, paper);
    const pageCapacity = getMaterialCapacity(materials, paper.body.height);
    const pages = [{ kind: 'cover', materials: materials.slice(0, coverCapacity) }];
    for (let startIndex = coverCapacity; startIndex < materials.length; startIndex += pageCapacity) {
        pages.push({ kind: 'materials', materials: materials.slice(startIndex, startIndex + pageCapacity) });
    }
    return pages;
}

/**
 * Returns `{ regions, cellSize, isActualSize }`. Cells are fitted to the page when `actualCellSize` is `null` or needs
 * more than `maxRegionCount` pages.
 */
function planBoardPages({ project, pegGrid, paper, boardIndex }, { actualCellSize, maxRegionCount }) {
    const area = getGridArea(paper);
    const splitAtCellSize = (cellSize) =>
        splitIntoRegions(project, pegGrid, {
            boardIndex,
            maxWidth: Math.floor(area.width / cellSize),
            maxHeight: Math.floor(area.height / cellSize),
            maxRegionCount,
        });

    const actualSizeRegions = actualCellSize && splitAtCellSize(actualCellSize);
    if (actualSizeRegions) {
        return { regions: actualSizeRegions, cellSize: actualCellSize, isActualSize: true };
    }
    const regions = splitAtCellSize(MIN_READABLE_CELL_MM);
    const fittedSizes = regions.map(({ width, height }) => Math.min(area.width / width, area.height / height));
    return { regions, cellSize: Math.min(MAX_FITTED_CELL_MM, ...fittedSizes), isActualSize: false };
}

/**
 * Returns the plan of a PDF chart: its `pages`, and all that `layoutPage` needs to lay out any one of them. A
 * `boardIndex` limits it to one board. `plan.isActualSize` is false when actual size would exceed `MAX_PAGE_COUNT`.
 */
export function planPdf(
    project,
    {
        localization,
        paperSize,
        boardIndex = null,
        isActualSize = false,
        isBlackAndWhite = false,
        checkRulerMm = CHECK_RULER_MM,
    },
) {
    const paper = getPaper(paperSize);
    const printScale = getPrintScale(checkRulerMm);
    const palette = isBlackAndWhite ? project.palette.map(convertToGrayTint) : project.palette;
    const pegGrid = createPegGrid({ ...project, palette });
    const source = { project, pegGrid, paper, boardIndex };

    const countedPattern =
        boardIndex === null ? pegGrid : extractRegionPattern(pegGrid, getBoardRegion(project, boardIndex));
    const materials = sortMaterials(countBeads(countedPattern), 'label');
    const materialPages = planMaterialPages(materials, paper);
    const { regions, ...scaleFields } = planBoardPages(source, {
        actualCellSize: isActualSize ? project.pegPitchMm * printScale : null,
        maxRegionCount: MAX_PAGE_COUNT - materialPages.length,
    });

    return {
        ...source,
        ...scaleFields,
        printScale,
        isBlackAndWhite,
        materials,
        localization,
        accentColor: isBlackAndWhite ? INK_COLORS.black : INK_COLORS.accent,
        locator: createLocator(source),
        pages: [...materialPages, ...regions.map((region) => ({ kind: 'board', region }))],
    };
}
