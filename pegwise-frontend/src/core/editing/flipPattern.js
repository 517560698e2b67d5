import { getPatternBounds } from '../project/getPatternBounds.js';
import { applyDraftArea } from './areaCells.js';
import { flipCells } from './flipCells.js';

/** Flips the whole pattern as one operation (see `flipCells`), and returns whether any cell changed. */
export function flipPattern(session, direction) {
    const project = session.getProject();
    session.beginOperation('edit');
    applyDraftArea(session, { ...project, cells: flipCells(project, direction) }, getPatternBounds(project));
    return session.commitOperation();
}
