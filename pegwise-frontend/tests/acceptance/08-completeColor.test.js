import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions.js';
import { pressControl } from '../support/pressControl.js';
import { renderBoardSelector } from '../support/renderBuild.js';

async function completeColorOnFirstBoard() {
    const app = await renderBoardSelector();
    await pressButton('Start board 1');
    await pressControl('radio', 'A10, 6 left');
    await pressButton('Complete A10');
    await pressButton('Back');
    return app;
}

test('completing a color marks its cells on that board', async () => {
    const { loadMarkRows } = await completeColorOnFirstBoard();

    expect(await loadMarkRows()).toEqual(['.xx......', '.........', 'xxxx.....']);
});

test('completing a color raises the board progress and the overall progress', async () => {
    await completeColorOnFirstBoard();

    expect(screen.getByRole('button', { name: 'Board 1, 4 × 3, 60%' })).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Overall progress' })).toHaveTextContent('46%');
});
