import * as fc from 'fast-check';
import { createProgressCounter } from '../../../src/core/boards/createProgressCounter.js';
import { createProjectSession } from '../../../src/core/editing/createProjectSession.js';
import { createTestProject, parsePatternRows } from '../../support/createTestProject.js';

function createCountedSession(rows = ['11.2', '1...', '..33']) {
    const session = createProjectSession(createTestProject({ rows, boardW: 2, boardH: 2 }));
    const { getBuildProgress } = createProgressCounter(session);
    getBuildProgress();
    return { session, getBuildProgress };
}

function markCells(session, cellIndices) {
    session.beginOperation('marking');
    session.setMarks(cellIndices, true);
    session.commitOperation();
}

function paintCells(session, cellIndices, cellValue) {
    session.beginOperation('edit');
    session.setCells(cellIndices, cellValue);
    session.commitOperation();
}

test('an empty board is neither used nor finished', () => {
    const { getBuildProgress } = createCountedSession();

    expect(getBuildProgress()).toMatchObject({ beadCount: 6, usedBoardCount: 3, finishedBoardCount: 0 });
});

test('marking the last bead of a board finishes it', () => {
    const { session, getBuildProgress } = createCountedSession();

    markCells(session, [0, 3]);

    expect(getBuildProgress()).toMatchObject({ markedCount: 2, finishedBoardCount: 1 });
});

test('a new board size regroups the same marks', () => {
    const { session, getBuildProgress } = createCountedSession();
    markCells(session, [0, 3]);

    session.updateProject({ boardW: 1, boardH: 1 });

    expect(getBuildProgress()).toMatchObject({ markedCount: 2, usedBoardCount: 6, finishedBoardCount: 2 });
});

test('a replaced pattern is counted again', () => {
    const { session, getBuildProgress } = createCountedSession();

    session.resetPattern(parsePatternRows(['12']));

    expect(getBuildProgress()).toMatchObject({ beadCount: 2, usedBoardCount: 1 });
});

test('a change larger than any board is counted', () => {
    const { session, getBuildProgress } = createCountedSession(Array(102).fill('1'.repeat(100)));

    markCells(session, [...session.getProject().cells.keys()]);

    expect(getBuildProgress()).toMatchObject({ markedCount: 10_200, finishedBoardCount: 2550 });
});

test('the running counts equal a recount after any marks, edits and undos', () => {
    const stepArbitrary = fc.record({
        runStep: fc.constantFrom(markCells, paintCells, (session) => session.undoOperation()),
        cellIndices: fc.array(fc.nat(11)),
        cellValue: fc.nat(2),
    });
    const property = fc.property(fc.array(stepArbitrary), (steps) => {
        const { session, getBuildProgress } = createCountedSession();

        steps.forEach(({ runStep, cellIndices, cellValue }) => runStep(session, cellIndices, cellValue));

        expect(getBuildProgress()).toEqual(createProgressCounter(session).getBuildProgress());
    });
    fc.assert(property, { seed: 1 });
});
