import { createScheduler } from '../../scheduling/createScheduler.js';
import { findBridges } from './findBridges.js';
import { labelPieces, NO_PIECE } from './labelPieces.js';

const LABELING_FRACTION = 0.3;

function findLooseCells(pieceIndices, mainPieceIndex) {
    const cellCount = pieceIndices.length;
    const looseCells = new Uint8Array(cellCount);
    const looseIndices = [];
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
        const pieceIndex = pieceIndices[cellIndex];
        if (pieceIndex !== mainPieceIndex && pieceIndex !== NO_PIECE) {
            looseCells[cellIndex] = 1;
            looseIndices.push(cellIndex);
        }
    }
    return { looseCells, looseIndices };
}

/**
 * Finds the beads that fall off after ironing: all but those of the largest piece. The report has `loosePieces` (see
 * `labelPieces`), their cells as `looseIndices` and as the mask `looseCells`, and `bridgeCells` (see `findBridges`).
 */
export async function checkConnectivity(pattern, { signal, onProgress } = {}) {
    const scheduler = createScheduler({ signal, onProgress });
    const { pieces, pieceIndices } = await labelPieces(pattern, scheduler.createStage(0, LABELING_FRACTION));
    const bridgeCells = await findBridges(
        pattern,
        { pieces, pieceIndices },
        scheduler.createStage(LABELING_FRACTION, 1),
    );
    const mainPieceIndex = pieces.reduce(
        (largestIndex, { beadCount }, index) => (beadCount > pieces[largestIndex].beadCount ? index : largestIndex),
        0,
    );

    return {
        ...findLooseCells(pieceIndices, mainPieceIndex),
        loosePieces: pieces.filter((_, index) => index !== mainPieceIndex),
        bridgeCells,
    };
}
