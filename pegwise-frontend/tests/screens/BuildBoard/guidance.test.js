import { screen, within } from '@testing-library/react-native';
import { getBrandColors } from '../../../src/core/catalog/getBrandColors.js';
import { pressButton } from '../../support/interactions.js';
import { pressControl } from '../../support/pressControl.js';
import { renderBoardView } from '../../support/renderBuild.js';

// The row number, then each run.
function readRowGuide() {
    return within(screen.getByRole('summary'))
        .getAllByText(/./)
        .map(({ children }) => children.join(''));
}

function renderPerlerBead() {
    const palette = getBrandColors('perler-midi').filter(({ code }) => code === '80-19001');
    return renderBoardView({ projectFields: { rows: ['1'], brandId: 'perler-midi', palette } });
}

test('the legend counts what is left on this board', async () => {
    const { canvas } = await renderBoardView();

    await canvas.tapCell([1, 0]);

    expect(screen.getByRole('radio', { name: 'A10, 5 left' })).toBeOnTheScreen();
});

test('a legend card shows the name and the cell label of a named color', async () => {
    await renderPerlerBead();

    expect(screen.getByRole('radio', { name: '80-19001, 1 left' })).toHaveTextContent('01White1 left');
});

test('finishing a color selects the next', async () => {
    await renderBoardView();

    await pressControl('radio', 'A10, 6 left');
    await pressButton('Complete A10');

    expect(screen.getByRole('radio', { name: 'H7, 3 left' })).toBeChecked();
});

test('a new build shows the runs and the pegs to skip of its first row', async () => {
    await renderBoardView();

    expect(readRowGuide()).toEqual(['Row 1', 'skip 1', 'A10 ×2', 'H7']);
});

test('the row guide adds a count to a single bead with a numeric label', async () => {
    await renderPerlerBead();

    expect(readRowGuide()).toEqual(['Row 1', '01 ×1']);
});

test('the row guide steps over a row without the isolated color', async () => {
    await renderBoardView();
    await pressControl('radio', 'A10, 6 left');

    await pressButton('Next row');

    expect(readRowGuide()).toEqual(['Row 3 · A10', '4']);
});

test('one tap completes the isolated color of a row', async () => {
    const { loadMarkRows } = await renderBoardView();
    await pressControl('radio', 'A10, 6 left');

    await pressButton('Complete row 1');

    expect(await loadMarkRows()).toEqual(['.xx......', '.........', '.........']);
});

test('finishing a board offers the next one that has beads', async () => {
    await renderBoardView();

    await pressButton('Complete board');
    await pressButton('Next: board 3');

    expect(screen.getByText('Board 3 of 3')).toBeOnTheScreen();
});

test('the row guide stays off on the next board', async () => {
    await renderBoardView();
    await pressButton('Row guide');

    await pressButton('Complete board');
    await pressButton('Next: board 3');

    expect(screen.queryByRole('summary')).toBeNull();
});

test('a restart restores the board, the color and the row', async () => {
    const { restartApp } = await renderBoardView();
    await pressButton('Complete board');
    await pressButton('Next: board 3');
    await pressControl('radio', 'A10, 3 left');
    await pressButton('Next row');

    await restartApp();
    await pressButton('Autumn fox');
    await pressButton('Start board 3');

    expect(await screen.findByRole('radio', { name: 'A10, 3 left' })).toBeChecked();
    expect(readRowGuide()).toEqual(['Row 2 · A10', '1']);
});
