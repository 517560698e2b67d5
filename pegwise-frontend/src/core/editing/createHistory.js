import { getSum } from '../math/getSum.js';
import { getCellChangeByteCount } from './cellChange.js';

const MAX_OPERATION_COUNT = 100;
const MAX_BYTE_COUNT = 128 * 1024 * 1024;

function getOperationByteCount({ cellChanges }) {
    return getSum(cellChanges.map(getCellChangeByteCount));
}

/** Returns the undo and redo stacks of one project. Past either limit, the oldest operations are dropped. */
export function createHistory({ maxByteCount = MAX_BYTE_COUNT } = {}) {
    const undoEntries = [];
    const redoEntries = [];

    function isOverLimit() {
        const byteCount = getSum(undoEntries.map((entry) => entry.byteCount));
        return undoEntries.length > MAX_OPERATION_COUNT || byteCount > maxByteCount;
    }

    return {
        getUndoOperation: () => undoEntries.at(-1)?.operation ?? null,
        getRedoOperation: () => redoEntries.at(-1)?.operation ?? null,

        recordOperation(operation) {
            redoEntries.length = 0;
            undoEntries.push({ operation, byteCount: getOperationByteCount(operation) });
            while (isOverLimit()) {
                undoEntries.shift();
            }
        },

        recordUndo() {
            redoEntries.push(undoEntries.pop());
        },

        recordRedo() {
            undoEntries.push(redoEntries.pop());
        },

        clearOperations() {
            undoEntries.length = 0;
            redoEntries.length = 0;
        },
    };
}
