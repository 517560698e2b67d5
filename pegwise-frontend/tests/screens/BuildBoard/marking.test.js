import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { pressButton, selectMenuItem } from '../../support/interactions.js';
import { layOutPatternCanvas } from '../../support/patternCanvas.js';
import { pressControl } from '../../support/pressControl.js';
import { renderBoardView } from '../../support/renderBuild.js';

jest.mock('expo-haptics');

const UNMARKED_ROWS = ['.........', '.........', '.........'];
const BOTTOM_ROW_DRAG = [
    [0, 2],
    [3, 2],
];

beforeEach(() => Haptics.selectionAsync.mockClear());

test('a tap marks one bead', async () => {
    const { canvas, loadMarkRows } = await renderBoardView();

    await canvas.tapCell([1, 0]);

    expect(await loadMarkRows()).toEqual(['.x.......', '.........', '.........']);
});

test('a drag marks every bead that it crosses', async () => {
    const { canvas, loadMarkRows } = await renderBoardView();

    await canvas.dragAcrossCells(BOTTOM_ROW_DRAG);

    expect(await loadMarkRows()).toEqual(['.........', '.........', 'xxxx.....']);
});

test('a drag that starts on a marked bead unmarks', async () => {
    const { canvas, loadMarkRows } = await renderBoardView({ markRows: ['.........', '.........', 'x.xx.....'] });

    await canvas.dragAcrossCells(BOTTOM_ROW_DRAG);

    expect(await loadMarkRows()).toEqual(UNMARKED_ROWS);
});

test('a drag marks only the isolated color', async () => {
    const { canvas, loadMarkRows } = await renderBoardView();

    await pressControl('radio', 'H7, 3 left');
    await canvas.dragAcrossCells([
        [0, 0],
        [3, 0],
    ]);

    expect(await loadMarkRows()).toEqual(['...x.....', '.........', '.........']);
});

test('with marking off, no touch changes a mark', async () => {
    const { canvas, loadMarkRows } = await renderBoardView();

    await pressControl('switch', 'Marking');
    await canvas.tapCell([1, 0]);
    await canvas.dragAcrossCells(BOTTOM_ROW_DRAG);

    expect(await loadMarkRows()).toEqual(UNMARKED_ROWS);
    expect(screen.getByRole('button', { name: 'Complete board' })).toBeDisabled();
});

test('the beads of a mirrored partial board are on its last pegs', async () => {
    const buildPosition = { boardIndex: 2, colorCode: null, rowIndex: null };
    const { canvas, loadMarkRows } = await renderBoardView({ projectFields: { isMirrored: true, buildPosition } });

    await canvas.tapCell([0, 0]);
    await canvas.tapCell([3, 1]);

    expect(await loadMarkRows()).toEqual(['.........', '........x', '.........']);
});

test('Undo reverts a whole drag', async () => {
    const { canvas, loadMarkRows } = await renderBoardView();
    await canvas.dragAcrossCells(BOTTOM_ROW_DRAG);

    await pressButton('Undo');

    expect(await loadMarkRows()).toEqual(UNMARKED_ROWS);
});

test('Undo does not revert an edit', async () => {
    const { openRoute } = await renderBoardView();
    await openRoute('Editor', { projectId: 'test-project' });
    const editorCanvas = await layOutPatternCanvas({ width: 9, height: 3 });
    await editorCanvas.tapCell([0, 0]);

    await pressControl('tab', 'Build');
    await pressButton('Start board 1');

    expect(await screen.findByRole('radio', { name: 'All, 11 left' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('resetting a board leaves the other boards', async () => {
    const { loadMarkRows } = await renderBoardView({ markRows: ['.xx.....x', '.........', '.........'] });

    await pressButton('Project menu');
    await selectMenuItem('Reset this board');
    await pressButton('Reset');

    expect(await loadMarkRows()).toEqual(['........x', '.........', '.........']);
});

test.each([
    [true, 1],
    [false, 0],
])('with isHapticsEnabled %s, a mark plays %i haptic effects', async (isHapticsEnabled, expectedCount) => {
    const { canvas } = await renderBoardView({ settings: { isHapticsEnabled } });

    await canvas.tapCell([1, 0]);

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(expectedCount);
});

test('marks survive backgrounding followed by a restart', async () => {
    const { canvas, restartApp } = await renderBoardView();
    await canvas.dragAcrossCells(BOTTOM_ROW_DRAG);

    await restartApp();
    await pressButton('Autumn fox');

    expect(await screen.findByText('4 of 13 beads placed')).toBeOnTheScreen();
});
