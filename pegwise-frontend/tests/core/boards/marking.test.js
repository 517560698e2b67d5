import { getBoard } from '../../../src/core/boards/boardLayout.js';
import {
    beginMarkingStroke,
    markRectangle,
    resetBoardProgress,
    resetProjectProgress,
} from '../../../src/core/boards/marking.js';
import { createProjectSession } from '../../../src/core/editing/createProjectSession.js';
import { createTestProject } from '../../support/createTestProject.js';
import { formatMarkRows, parseMarkRows } from '../../support/markRows.js';

const FIRST_BOARD = { x: 0, y: 0, width: 3, height: 3 };
const ALL_COLORS = { position: { boardIndex: 0, colorCode: null, rowIndex: null }, isolatedCellValue: null };
const ORANGE_ONLY = { position: { boardIndex: 0, colorCode: 'A10', rowIndex: 0 }, isolatedCellValue: 1 };

function createSession(markRows = ['....', '....', '....']) {
    const rows = ['1211', '22.1', '1131'];
    const fields = { rows, progress: parseMarkRows(markRows), boardW: 3, buildPosition: ORANGE_ONLY.position };
    return createProjectSession(createTestProject(fields));
}

function drawStroke(session, selection, ...segments) {
    const stroke = beginMarkingStroke(session, selection);
    segments.forEach(stroke.extendStroke);
    stroke.commitStroke();
    return formatMarkRows(session.getProject());
}

describe('a stroke', () => {
    test('marks when it starts on an unmarked bead, also across a marked one', () => {
        expect(drawStroke(createSession(['.x..', '....', '....']), ALL_COLORS, [0], [1, 2])[0]).toBe('xxx.');
    });

    test('unmarks when it starts on a marked bead', () => {
        expect(drawStroke(createSession(['x.xx', '....', '....']), ALL_COLORS, [0], [1, 2])[0]).toBe('...x');
    });

    test('marks only the isolated color', () => {
        expect(drawStroke(createSession(), ORANGE_ONLY, [0, 1, 2])[0]).toBe('x.x.');
    });

    test('marks when it starts on a marked bead of a faded color', () => {
        expect(drawStroke(createSession(['.x..', '....', '....']), ORANGE_ONLY, [1, 2])[0]).toBe('.xx.');
    });

    test('is undone as one operation', () => {
        const session = createSession();
        drawStroke(session, ALL_COLORS, [0], [1], [2]);

        session.undoOperation();

        expect(formatMarkRows(session.getProject())[0]).toBe('....');
    });

    test('that changes nothing leaves nothing to undo', () => {
        const session = createSession();

        drawStroke(session, ALL_COLORS, [], [6]);

        expect(session.getSnapshot().undoKind).toBeNull();
    });
});

describe('markRectangle', () => {
    test('completes a partly marked color on one board only', () => {
        const session = createSession(['x...', '....', '....']);

        markRectangle(session, FIRST_BOARD, ORANGE_ONLY);

        expect(formatMarkRows(session.getProject())).toEqual(['x.x.', '....', 'xx..']);
    });

    test('moves from a finished row to the next row of the color', () => {
        const session = createSession();

        markRectangle(session, { ...FIRST_BOARD, height: 1 }, ORANGE_ONLY);

        expect(session.getProject().buildPosition).toEqual({ boardIndex: 0, colorCode: 'A10', rowIndex: 2 });
    });

    test('moves from a finished color to the first row of the next unfinished color', () => {
        const session = createSession(['.x..', 'xx..', '....']);

        markRectangle(session, FIRST_BOARD, ORANGE_ONLY);

        expect(session.getProject().buildPosition).toEqual({ boardIndex: 0, colorCode: 'H2', rowIndex: 2 });
    });

    test('is undone together with its change of position', () => {
        const session = createSession();
        markRectangle(session, FIRST_BOARD, ORANGE_ONLY);

        session.undoOperation();

        expect(session.getProject().buildPosition).toEqual({ boardIndex: 0, colorCode: 'A10', rowIndex: 0 });
    });
});

describe('a reset', () => {
    function createSessionAtLastRow() {
        const session = createSession(['xxxx', 'xx.x', 'xx.x']);
        session.updateProject({ buildPosition: { boardIndex: 0, colorCode: 'H2', rowIndex: 2 } });
        return session;
    }

    test('of a board leaves the marks of the other boards', () => {
        const session = createSessionAtLastRow();

        resetBoardProgress(session, getBoard(session.getProject(), 0));

        expect(formatMarkRows(session.getProject())).toEqual(['...x', '...x', '...x']);
    });

    test('of a board returns to its first row, with all colors', () => {
        const session = createSessionAtLastRow();

        resetBoardProgress(session, getBoard(session.getProject(), 0));

        expect(session.getProject().buildPosition).toEqual({ boardIndex: 0, colorCode: null, rowIndex: 0 });
    });

    test('of the project clears the position', () => {
        const session = createSessionAtLastRow();

        resetProjectProgress(session);

        expect(session.getProject().buildPosition).toBeNull();
    });
});
