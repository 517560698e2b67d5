/** Returns a copy of one board as the user sees it: mirrored when the board is, with its unused leading pegs. */
export function extractBoardPattern(project, board) {
    const widthCells = board.leadingPegCount + board.width;
    const heightCells = board.height;
    const cells = new Uint16Array(widthCells * heightCells);
    const progress = new Uint8Array(widthCells * heightCells);
    for (let pegY = 0; pegY < heightCells; pegY++) {
        const startIndex = (board.y + pegY) * project.widthCells + board.x;
        const cellRow = project.cells.slice(startIndex, startIndex + board.width);
        const progressRow = project.progress.slice(startIndex, startIndex + board.width);
        const pegIndex = pegY * widthCells + board.leadingPegCount;
        cells.set(board.isMirrored ? cellRow.reverse() : cellRow, pegIndex);
        progress.set(board.isMirrored ? progressRow.reverse() : progressRow, pegIndex);
    }
    return { widthCells, heightCells, cells, progress, palette: project.palette };
}
