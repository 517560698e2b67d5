import { getBoard, getBoardCount } from '../boards/boardLayout.js';
import { getSum } from '../math/getSum.js';
import { getBoardNumberRanges, getBoardRegion } from './pegGrid.js';

const MAX_LISTED_RANGE_COUNT = 4;

function formatRange(first, last) {
    return first === last ? `${first}` : `${first}–${last}`;
}

function isSingleBoard(ranges) {
    return ranges[0].firstNumber === ranges.at(-1).lastNumber;
}

/** Joins the truthy `parts` into one line. */
export function joinCaption(parts) {
    return parts.filter(Boolean).join(' · ');
}

/** Returns "Board 3 of 16", or "Boards 1–3, 11–13" for a region that several boards share. */
export function getRegionTitle(project, region, getText) {
    const ranges = getBoardNumberRanges(project, region);
    if (isSingleBoard(ranges)) {
        return getText('chartExport.boardTitle', { number: ranges[0].firstNumber, total: getBoardCount(project) });
    }
    const texts = ranges.map(({ firstNumber, lastNumber }) => formatRange(firstNumber, lastNumber));
    const listedTexts = texts.length > MAX_LISTED_RANGE_COUNT ? [texts[0], texts[1], '…', texts.at(-1)] : texts;
    return getText('chartExport.sharedBoardsTitle', { numbers: listedTexts.join(', ') });
}

/** Returns where a board lies among the boards, which pegs a tile covers, or which cells several boards cover. */
export function getRegionPosition(project, region, getText) {
    function formatCellRanges(origin) {
        const [x, y] = [region.x - origin.x, region.y - origin.y];
        return getText('chartExport.cellRanges', {
            columns: formatRange(x + 1, x + region.width),
            rows: formatRange(y + 1, y + region.height),
        });
    }

    const ranges = getBoardNumberRanges(project, region);
    if (!isSingleBoard(ranges)) {
        return formatCellRanges({ x: 0, y: 0 });
    }
    const board = getBoard(project, ranges[0].firstNumber - 1);
    const boardRegion = getBoardRegion(project, board.boardIndex);
    const isTile = region.width < boardRegion.width || region.height < boardRegion.height;
    return isTile
        ? formatCellRanges(boardRegion)
        : getText('chartExport.boardPosition', { row: board.rowIndex + 1, column: board.columnIndex + 1 });
}

/** Returns "612 beads · 7 colors" for the result of `countBeads`. */
export function getMaterialsCaption(materials, getText) {
    const beadCount = getSum(materials.map((material) => material.beadCount));
    return joinCaption([
        getText('common.beadCount', { count: beadCount }),
        getText('common.colorCount', { count: materials.length }),
    ]);
}
