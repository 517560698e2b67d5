import { getRunIndices, reflectRuns } from '../cellRuns.js';

/** Sets `runs` and their reflections to the tool's color, in the session's open operation. */
export function paintRuns({ session, color, symmetry }, runs) {
    const project = session.getProject();
    session.setCells(getRunIndices(project, reflectRuns(project, runs, symmetry)), session.resolveCellValue(color));
}
