import * as fc from 'fast-check';
import { createProjectSession } from '../../../src/core/editing/createProjectSession.js';
import { replaceColors } from '../../../src/core/editing/replaceColors.js';
import { replacePattern } from '../../../src/core/editing/replacePattern.js';
import {
    createTestProject,
    formatPatternRows,
    parsePatternRows,
    TEST_PALETTE,
} from '../../support/createTestProject.js';

const [ORANGE, BLACK, WHITE] = TEST_PALETTE;

function createSession(fields) {
    return createProjectSession(createTestProject({ rows: ['12', '1.'], palette: [ORANGE, BLACK], ...fields }));
}

function paintCells(session, cellIndices, color) {
    session.beginOperation('edit');
    session.setCells(cellIndices, session.resolveCellValue(color));
    return session.commitOperation();
}

function markCells(session, cellIndices, isMarked = true) {
    session.beginOperation('marking');
    session.setMarks(cellIndices, isMarked);
    return session.commitOperation();
}

function copyState(session) {
    const { cells, progress, palette, brandId, hasManualEdits } = session.getProject();
    return { cells: [...cells], progress: [...progress], palette, brandId, hasManualEdits };
}

test('one undo reverts every segment of an operation', () => {
    const session = createSession();
    session.beginOperation('edit');
    session.setCells([0], 2);
    session.setCells([0, 3], 1);
    session.commitOperation();

    session.undoOperation();

    expect(formatPatternRows(session.getProject())).toEqual(['12', '1.']);
});

test('cancelOperation reverts the cells and the appended color', () => {
    const session = createSession();
    session.beginOperation('edit');
    session.setCells([0], session.resolveCellValue(WHITE));

    session.cancelOperation();

    expect(copyState(session)).toMatchObject({ cells: [1, 2, 1, 0], palette: [ORANGE, BLACK] });
});

test('getCommittedProject omits the open operation', () => {
    const session = createSession();
    session.beginOperation('edit');

    session.setCells([0], 2);

    expect(formatPatternRows(session.getCommittedProject())).toEqual(['12', '1.']);
});

test('an operation that changes nothing is not recorded', () => {
    const session = createSession();

    paintCells(session, [0], ORANGE);

    expect(session.getSnapshot().undoKind).toBeNull();
});

test('an edit sets hasManualEdits', () => {
    const session = createSession();

    paintCells(session, [0], BLACK);

    expect(session.getProject().hasManualEdits).toBe(true);
});

test("changing a cell's color clears its mark", () => {
    const session = createSession();
    markCells(session, [0, 1]);

    paintCells(session, [0, 1], BLACK);

    expect([...session.getProject().progress]).toEqual([0, 1, 0, 0]);
});

test('an empty cell cannot be marked', () => {
    const session = createSession();

    markCells(session, [2, 3]);

    expect([...session.getProject().progress]).toEqual([0, 0, 1, 0]);
});

test('a new operation discards the redo stack', () => {
    const session = createSession();
    paintCells(session, [0], BLACK);
    session.undoOperation();

    markCells(session, [0]);

    expect(session.getSnapshot().redoKind).toBeNull();
});

test('undo leaves the fields of updateProject unchanged', () => {
    const session = createSession();
    paintCells(session, [0], BLACK);
    session.updateProject({ name: 'Renamed' });

    session.undoOperation();

    expect(session.getProject().name).toBe('Renamed');
});

test('resetPattern clears the history', () => {
    const session = createSession();
    paintCells(session, [0], BLACK);

    session.resetPattern(parsePatternRows(['123']));

    expect(session.getSnapshot().undoKind).toBeNull();
});

test('subscribers are notified once per operation, on commit', () => {
    const session = createSession();
    const listener = jest.fn();
    session.subscribe(listener);

    session.beginOperation('edit');
    session.setCells([0], 2);
    session.setCells([2], 2);
    session.commitOperation();

    expect(listener).toHaveBeenCalledTimes(1);
});

describe('any sequence of operations', () => {
    const colorArbitrary = fc.constantFrom(...TEST_PALETTE);
    const indicesArbitrary = fc.array(fc.nat(3));
    const cellsArbitrary = fc.uint16Array({ min: 0, max: 4, minLength: 4, maxLength: 4 });
    const operationsArbitrary = fc.array(
        fc.oneof(
            fc
                .tuple(indicesArbitrary, fc.option(colorArbitrary))
                .map((values) => (session) => paintCells(session, ...values)),
            fc.tuple(indicesArbitrary, fc.boolean()).map((values) => (session) => markCells(session, ...values)),
            fc
                .record({ fromColor: colorArbitrary, toColor: fc.option(colorArbitrary) })
                .map((replacement) => (session) => replaceColors(session, [replacement])),
            fc.tuple(cellsArbitrary, fc.constantFrom('mard', 'coco')).map(
                ([cells, brandId]) =>
                    (session) =>
                        replacePattern(session, { cells, palette: TEST_PALETTE }, { brandId }),
            ),
        ),
        { maxLength: 20 },
    );

    function runOperations(session, operations) {
        const states = [copyState(session)];
        for (const runOperation of operations) {
            if (runOperation(session)) {
                states.push(copyState(session));
            }
        }
        return states;
    }

    test('is undone through each earlier state', () => {
        const property = fc.property(operationsArbitrary, (operations) => {
            const session = createSession();
            for (const expectedState of runOperations(session, operations).reverse()) {
                expect(copyState(session)).toEqual(expectedState);
                session.undoOperation();
            }
        });

        fc.assert(property, { seed: 1 });
    });

    test('is redone through each later state', () => {
        const property = fc.property(operationsArbitrary, (operations) => {
            const session = createSession();
            const states = runOperations(session, operations);
            states.forEach(() => session.undoOperation());
            for (const expectedState of states) {
                expect(copyState(session)).toEqual(expectedState);
                session.redoOperation();
            }
        });

        fc.assert(property, { seed: 2 });
    });
});
