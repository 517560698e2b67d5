import { createHistory } from '../../../src/core/editing/createHistory.js';

function recordOperations(history, operationCount, byteCount = 0) {
    for (let operationIndex = 0; operationIndex < operationCount; operationIndex++) {
        history.recordOperation({ operationIndex, cellChanges: [{ indices: new Uint8Array(byteCount) }] });
    }
}

function undoAllOperations(history) {
    const operationIndices = [];
    while (history.getUndoOperation()) {
        operationIndices.push(history.getUndoOperation().operationIndex);
        history.recordUndo();
    }
    return operationIndices;
}

test('the history holds 100 operations', () => {
    const history = createHistory();

    recordOperations(history, 101);

    expect(undoAllOperations(history)).toHaveLength(100);
});

test('the oldest operations are dropped past maxByteCount', () => {
    const history = createHistory({ maxByteCount: 250 });

    recordOperations(history, 4, 100);

    expect(undoAllOperations(history)).toEqual([3, 2]);
});
