import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, selectMenuItem } from '../../support/interactions.js';
import { pressControl } from '../../support/pressControl.js';
import { renderBoardSelector } from '../../support/renderBuild.js';

const MARK_ROWS = ['.xx.....x', '.........', '.........'];
const SINGLE_PEG_BOARDS = { rows: Array(600).fill('1'.repeat(600)), boardW: 1, boardH: 1 };

async function requestReset() {
    await pressButton('Project menu');
    await selectMenuItem('Reset all progress');
    await screen.findByText('All 3 placed beads will be unmarked. Your pattern stays as it is.');
}

test('the time left covers the unmarked beads', async () => {
    await renderBoardSelector({ markRows: MARK_ROWS, projectFields: { secondsPerBead: 30 } });

    expect(screen.getByText('5 min left')).toBeOnTheScreen();
});

test('a board without beads is shown as empty and is not counted', async () => {
    await renderBoardSelector();

    expect(screen.getByLabelText('Board 2, empty')).toBeOnTheScreen();
    expect(screen.getByText('0 of 2 boards finished')).toBeOnTheScreen();
});

test('a pattern without beads leads to the editor', async () => {
    const { getCurrentRoute } = await renderBoardSelector({ projectFields: { rows: ['..'] } });

    await pressButton('Open the editor');

    expect(getCurrentRoute().name).toBe('Editor');
});

test('a tile opens its board', async () => {
    await renderBoardSelector();

    await pressButton('Board 3, 1 × 3, 0%');

    expect(await screen.findByText('Board 3 of 3')).toBeOnTheScreen();
});

test('only the tiles near the viewport are rendered among 360,000 boards', async () => {
    await renderBoardSelector({ projectFields: SINGLE_PEG_BOARDS });

    expect(screen.getAllByLabelText(/^Board [\d,]+, 1 × 1/)).toHaveLength(70);
});

test('a distant board opens by its number', async () => {
    await renderBoardSelector({ projectFields: SINGLE_PEG_BOARDS });

    await pressButton('Go to board');
    fireEvent.changeText(await screen.findByLabelText('Board number'), '250000');
    await pressButton('Open');

    expect(await screen.findByText('Board 250,000 of 360,000')).toBeOnTheScreen();
});

test('changing the board size keeps the progress', async () => {
    await renderBoardSelector({ markRows: MARK_ROWS });

    await pressButton('4 × 3 pegs');
    fireEvent.changeText(await screen.findByLabelText(/^Board width/), '9');
    await pressButton('Apply');

    expect(screen.getByRole('button', { name: 'Board 1, 9 × 3, 23%' })).toBeOnTheScreen();
});

test('a confirmed reset unmarks every bead', async () => {
    const { loadMarkRows } = await renderBoardSelector({ markRows: MARK_ROWS });

    await requestReset();
    await pressButton('Reset');

    expect(await loadMarkRows()).toEqual(['.........', '.........', '.........']);
});

test('a cancelled reset keeps the marks', async () => {
    const { loadMarkRows } = await renderBoardSelector({ markRows: MARK_ROWS });

    await requestReset();
    await pressButton('Cancel');

    expect(await loadMarkRows()).toEqual(MARK_ROWS);
});

test('mirroring applies at once before any bead is placed', async () => {
    await renderBoardSelector();

    await pressButton('4 × 3 pegs');
    await pressControl('switch', 'Mirror');

    expect(screen.getByRole('switch', { name: 'Mirror' })).toBeChecked();
});

test('mirroring placed beads asks first and keeps their marks', async () => {
    await renderBoardSelector({ markRows: MARK_ROWS });

    await pressButton('4 × 3 pegs');
    await pressControl('switch', 'Mirror');
    await pressButton('Mirror');
    await pressButton('Apply');

    expect(screen.getByText('Boards, mirrored')).toBeOnTheScreen();
    expect(screen.getByText('3 of 13 beads placed')).toBeOnTheScreen();
});
