import { EMPTY_CELL } from '../../project/cellValue.js';

/* Each repair is one operation, and takes the report of `checkConnectivity` for the session's current project. */

export function removeLooseBeads(session, { looseIndices }) {
    session.beginOperation('edit');
    session.setCells(looseIndices, EMPTY_CELL);
    session.commitOperation();
}

export function joinLooseBeads(session, { bridgeCells }) {
    session.beginOperation('edit');
    session.setCells([...bridgeCells.keys()], [...bridgeCells.values()]);
    session.commitOperation();
}
