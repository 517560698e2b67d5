import { EMPTY_CELL, findCellValue } from '../project/cellValue.js';
import { createEmitter } from '../scheduling/createEmitter.js';
import { applyCellChange, invertCellChange, writeCells, writeMarks } from './cellChange.js';
import { createHistory } from './createHistory.js';

function getInverseChanges({ cellChanges }) {
    return cellChanges.map(invertCellChange).reverse();
}

function copyWithoutOperation(project, operation) {
    const copy = {
        ...project,
        ...operation.fromFields,
        cells: project.cells.slice(),
        progress: project.progress.slice(),
    };
    getInverseChanges(operation).forEach((change) => applyCellChange(copy, change));
    return copy;
}

/**
 * Returns the session of an open project: the only writer of its data, and the owner of its history.
 * `cells` and `progress` are mutated in place, so that an edit costs what it changes. The project object is replaced
 * after each committed change, so that React and autosave can compare it by identity.
 */
export function createProjectSession(initialProject) {
    const history = createHistory();
    const commitEmitter = createEmitter();
    const cellEmitter = createEmitter();
    let project = initialProject;
    let openOperation = null;
    let snapshot = createSnapshot();

    function createSnapshot() {
        return {
            project,
            undoKind: history.getUndoOperation()?.kind ?? null,
            redoKind: history.getRedoOperation()?.kind ?? null,
        };
    }

    function publishProject() {
        project = { ...project, updatedAt: new Date().toISOString() };
        snapshot = createSnapshot();
        commitEmitter.emitEvent();
    }

    function replayChanges(cellChanges, fields) {
        cellChanges.forEach((change) => applyCellChange(project, change));
        project = { ...project, ...fields };
        cellChanges.forEach(cellEmitter.emitEvent);
    }

    function revertOperation(operation) {
        replayChanges(getInverseChanges(operation), operation.fromFields);
    }

    function recordCellChange(change) {
        if (change.indices.length > 0) {
            openOperation.cellChanges.push(change);
            cellEmitter.emitEvent(change);
        }
    }

    function setFields(fields) {
        for (const [name, value] of Object.entries(fields)) {
            if (value !== project[name]) {
                openOperation.fromFields = { [name]: project[name], ...openOperation.fromFields };
                openOperation.toFields[name] = value;
            }
        }
        project = { ...project, ...fields };
    }

    /** Opens an operation. `kind` is `'edit'` (a manual change), `'conversion'` or `'marking'`. */
    function beginOperation(kind) {
        commitOperation();
        openOperation = { kind, cellChanges: [], fromFields: {}, toFields: {} };
    }

    /** Reverts and closes the open operation, if there is one. */
    function cancelOperation() {
        if (openOperation) {
            revertOperation(openOperation);
            openOperation = null;
        }
    }

    /** Adds the open operation to the history, and returns whether it changed anything. */
    function commitOperation() {
        if (!openOperation) {
            return false;
        }
        const hasChangedCells = openOperation.cellChanges.length > 0;
        if (!hasChangedCells && Object.keys(openOperation.toFields).every((name) => name === 'palette')) {
            cancelOperation();
            return false;
        }
        if (hasChangedCells && openOperation.kind === 'edit') {
            setFields({ hasManualEdits: true });
        }
        history.recordOperation(openOperation);
        openOperation = null;
        publishProject();
        return true;
    }

    return {
        /** Returns the live project, including the changes of the open operation. */
        getProject: () => project,
        /** Returns the project without the changes of the open operation. */
        getCommittedProject: () => (openOperation ? copyWithoutOperation(project, openOperation) : project),
        /** Returns `{ project, undoKind, redoKind }` as of the last committed change. */
        getSnapshot: () => snapshot,
        subscribe: commitEmitter.subscribe,
        /** Calls the listener with every cell change (see cellChange.js), also in an open operation. */
        subscribeToCells: cellEmitter.subscribe,

        beginOperation,
        commitOperation,
        cancelOperation,
        hasOpenOperation: () => openOperation !== null,

        // These four require an open operation.
        setFields,
        setCells: (cellIndices, cellValues) => recordCellChange(writeCells(project, cellIndices, cellValues)),
        setMarks: (cellIndices, isMarked) => recordCellChange(writeMarks(project, cellIndices, isMarked)),
        /** Returns the cell value of `color` (`null` means empty), appending it to the palette when it is new. */
        resolveCellValue(color) {
            if (color && findCellValue(project.palette, color.code) === EMPTY_CELL) {
                setFields({ palette: [...project.palette, color] });
            }
            return color ? findCellValue(project.palette, color.code) : EMPTY_CELL;
        },

        // Undo and redo do nothing while an operation is open, so a second finger cannot interrupt a stroke.
        undoOperation() {
            const operation = history.getUndoOperation();
            if (operation && !openOperation) {
                revertOperation(operation);
                history.recordUndo();
                publishProject();
            }
        },

        redoOperation() {
            const operation = history.getRedoOperation();
            if (operation && !openOperation) {
                replayChanges(operation.cellChanges, operation.toFields);
                history.recordRedo();
                publishProject();
            }
        },

        /** Changes fields that the history does not cover, such as `name`, `boardW` and `buildPosition`. */
        updateProject(fields) {
            project = { ...project, ...fields };
            publishProject();
        },

        /** Replaces the pattern after a change of its size or source image. Clears the marks and the history. */
        resetPattern(fields) {
            cancelOperation();
            history.clearOperations();
            const progress = new Uint8Array(fields.cells.length);
            project = {
                ...project,
                progress,
                hasManualEdits: false,
                buildPosition: null,
                hasDeductedInventory: false,
                ...fields,
            };
            publishProject();
        },
    };
}
