import { EMPTY_CELL } from '../../project/cellValue.js';
import { NO_PIECE } from './labelPieces.js';

/** Returns a union-find structure over `count` items. */
function createDisjointSets(count) {
    const parents = Int32Array.from({ length: count }, (_, item) => item);
    let setCount = count;

    function findRoot(item) {
        let root = item;
        while (parents[root] !== root) {
            parents[root] = parents[parents[root]];
            root = parents[root];
        }
        return root;
    }

    return {
        getSetCount: () => setCount,
        /** Returns whether the two items were in different sets. */
        mergeSets(firstItem, secondItem) {
            const firstRoot = findRoot(firstItem);
            const secondRoot = findRoot(secondItem);
            if (firstRoot === secondRoot) {
                return false;
            }
            parents[secondRoot] = firstRoot;
            setCount--;
            return true;
        },
    };
}

/**
 * Returns the beads that join all pieces into one, as a map from cell index to cell value. A breadth-first search
 * grows every piece at once, and where two unjoined pieces first meet, both search paths become a bridge. Each half
 * has the color of the bead that it starts from.
 */
export async function findBridges({ widthCells, heightCells, cells }, { pieces, pieceIndices }, scheduler) {
    const cellCount = cells.length;
    const joinedPieces = createDisjointSets(pieces.length);
    const nearestPieces = pieceIndices.slice();
    const predecessors = new Uint32Array(cellCount);
    const queue = new Uint32Array(cellCount);
    const bridgeCells = new Map();
    let queueLength = 0;

    function addPathToPiece(endIndex) {
        const path = [];
        let cellIndex = endIndex;
        for (; cells[cellIndex] === EMPTY_CELL; cellIndex = predecessors[cellIndex]) {
            path.push(cellIndex);
        }
        path.forEach((pathIndex) => bridgeCells.set(pathIndex, cells[cellIndex]));
    }

    function visitNeighbor(cellIndex, neighborIndex) {
        const piece = nearestPieces[cellIndex];
        // A row outside the pattern reads as undefined.
        const neighborPiece = nearestPieces[neighborIndex] ?? piece;
        if (neighborPiece === NO_PIECE) {
            nearestPieces[neighborIndex] = piece;
            predecessors[neighborIndex] = cellIndex;
            queue[queueLength++] = neighborIndex;
        } else if (neighborPiece !== piece && joinedPieces.mergeSets(piece, neighborPiece)) {
            addPathToPiece(cellIndex);
            addPathToPiece(neighborIndex);
        }
    }

    function visitCell(cellIndex) {
        const x = cellIndex % widthCells;
        visitNeighbor(cellIndex, cellIndex - widthCells);
        visitNeighbor(cellIndex, x > 0 ? cellIndex - 1 : cellIndex);
        visitNeighbor(cellIndex, x < widthCells - 1 ? cellIndex + 1 : cellIndex);
        visitNeighbor(cellIndex, cellIndex + widthCells);
    }

    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
        if (cells[cellIndex] !== EMPTY_CELL) {
            queue[queueLength++] = cellIndex;
        }
    }
    // Every cell enters the queue exactly once, so `heightCells` batches of `widthCells` cover it.
    await scheduler.runSteps(heightCells, (batchIndex) => {
        if (joinedPieces.getSetCount() > 1) {
            queue.subarray(batchIndex * widthCells, (batchIndex + 1) * widthCells).forEach(visitCell);
        }
    });
    return bridgeCells;
}
