import { containsPoint } from '../../math/rectangle.js';
import { getPatternBounds } from '../../project/getPatternBounds.js';
import { createCellRun, getRunIndices, reflectRuns } from '../cellRuns.js';
import { createFloodSearch } from '../createFloodSearch.js';

function fillFromCell({ session, color, symmetry }, seedCell) {
    const project = session.getProject();
    const findConnectedRuns = createFloodSearch(project);
    const seedRuns = reflectRuns(project, [createCellRun(seedCell)], symmetry);
    const filledRuns = seedRuns.flatMap(({ left, y }) => findConnectedRuns({ x: left, y }));

    session.beginOperation('edit');
    session.setCells(getRunIndices(project, filledRuns), session.resolveCellValue(color));
    session.commitOperation();
}

/** Fills when the finger lifts, so the start of a pinch does not run a fill and then revert it. */
export function startFillStroke(context, startCell) {
    let seedCell = startCell;

    return {
        extendStroke(segment) {
            seedCell = segment;
        },
        finishStroke() {
            if (containsPoint(getPatternBounds(context.session.getProject()), seedCell)) {
                fillFromCell(context, seedCell);
            }
        },
    };
}
