import { EMPTY_CELL } from '../project/cellValue.js';
import { planPdf } from './pdf/planPdf.js';
import { createPegGrid, getBoardRegion, hasBeadInRegion } from './pegGrid.js';
import { measureImage, planImages } from './png/planImages.js';

/**
 * Returns `{ plan }` for a PDF or PNG export, or `{ blocker }` with the reason why there is nothing to export:
 * `'emptyPattern'`, `'emptyBoard'` or `'unreadableLabels'`. A project file has neither.
 */
export function planExport(project, { format, scope, imageStyle, ...options }) {
    if (format === 'projectFile') {
        return {};
    }
    if (project.cells.every((cellValue) => cellValue === EMPTY_CELL)) {
        return { blocker: 'emptyPattern' };
    }
    const boardIndex = scope === 'oneBoard' ? options.boardIndex : null;
    if (boardIndex !== null && !hasBeadInRegion(createPegGrid(project), getBoardRegion(project, boardIndex))) {
        return { blocker: 'emptyBoard' };
    }
    if (format === 'pdf') {
        return { plan: planPdf(project, { ...options, boardIndex }) };
    }
    const plan = planImages(project, {
        ...options,
        boardIndex,
        style: imageStyle,
        isWholePattern: scope === 'wholePattern',
    });
    return measureImage(plan, 0) ? { plan } : { blocker: 'unreadableLabels' };
}
