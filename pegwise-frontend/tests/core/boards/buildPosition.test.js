import { selectBoard, updateBoardSettings } from '../../../src/core/boards/buildPosition.js';
import { countBoardProgress } from '../../../src/core/boards/countProgress.js';
import { getBoardState } from '../../../src/core/boards/getBoardState.js';
import { createProjectSession } from '../../../src/core/editing/createProjectSession.js';
import { createTestProject } from '../../support/createTestProject.js';

function createThreeBoardProject(buildPosition) {
    return createTestProject({ rows: ['..1233', '..2231'], boardW: 2, buildPosition });
}

function resolveBoardState(buildPosition) {
    const project = createThreeBoardProject(buildPosition);
    return getBoardState(project, countBoardProgress(project));
}

function getPositionAfterSelection(buildPosition, boardIndex) {
    const session = createProjectSession(createThreeBoardProject(buildPosition));
    selectBoard(session, boardIndex);
    return session.getProject().buildPosition;
}

test('a new build starts with the row guide on the first board that has beads', () => {
    expect(resolveBoardState(null).position).toEqual({ boardIndex: 1, colorCode: null, rowIndex: 0 });
});

test('a stored color and row that no longer exist are corrected', () => {
    const { position } = resolveBoardState({ boardIndex: 1, colorCode: 'C8', rowIndex: 40 });

    expect(position).toEqual({ boardIndex: 1, colorCode: null, rowIndex: 1 });
});

test('the board that replaces an erased one opens at its first row', () => {
    const { position } = resolveBoardState({ boardIndex: 0, colorCode: null, rowIndex: 1 });

    expect(position).toEqual({ boardIndex: 1, colorCode: null, rowIndex: 0 });
});

test('the guided cell is the first bead of the isolated color in the row', () => {
    expect(resolveBoardState({ boardIndex: 2, colorCode: 'A10', rowIndex: 1 }).guidedCell).toEqual({ x: 1, y: 1 });
});

test('the legend starts with the most used color of the board', () => {
    expect(resolveBoardState(null).legend.map(({ color }) => color.code)).toEqual(['H7', 'A10']);
});

test('selecting the stored board keeps its color and row', () => {
    const position = getPositionAfterSelection({ boardIndex: 1, colorCode: 'H7', rowIndex: 1 }, 1);

    expect(position).toEqual({ boardIndex: 1, colorCode: 'H7', rowIndex: 1 });
});

test('another board opens at its first row of the isolated color', () => {
    const position = getPositionAfterSelection({ boardIndex: 1, colorCode: 'A10', rowIndex: 0 }, 2);

    expect(position).toEqual({ boardIndex: 2, colorCode: 'A10', rowIndex: 1 });
});

test('a board without the isolated color opens with all colors', () => {
    const position = getPositionAfterSelection({ boardIndex: 1, colorCode: 'H7', rowIndex: null }, 2);

    expect(position).toEqual({ boardIndex: 2, colorCode: null, rowIndex: null });
});

test.each([
    ['the same board size keeps', 2, { boardIndex: 2, colorCode: null, rowIndex: 1 }],
    ['a new board size clears', 3, null],
])('%s the position', (_, boardW, expectedPosition) => {
    const project = createThreeBoardProject({ boardIndex: 2, colorCode: null, rowIndex: 1 });
    const session = createProjectSession(project);

    updateBoardSettings(session, { boardW, boardH: project.boardH });

    expect(session.getProject().buildPosition).toEqual(expectedPosition);
});
