import { getBoard } from './boardLayout.js';
import { extractBoardPattern } from './boardPattern.js';

/** Returns the whole pattern as the user builds it: a mirrored copy when `project.isMirrored`, else `project`. */
export function orientPattern(project) {
    if (!project.isMirrored) {
        return project;
    }
    const singleBoardLayout = { ...project, boardW: project.widthCells, boardH: project.heightCells };
    return extractBoardPattern(project, getBoard(singleBoardLayout, 0));
}
