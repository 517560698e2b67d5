import { screen } from '@testing-library/react-native';
import { renderBoardSelector } from '../support/renderBuild.js';

beforeEach(() =>
    renderBoardSelector({ projectFields: { rows: Array(100).fill('1'.repeat(100)), boardW: 29, boardH: 29 } }),
);

test('a 100 × 100 pattern on 29 × 29 boards lists 16 boards', () => {
    expect(screen.getAllByRole('button', { name: /^Board \d+,/ })).toHaveLength(16);
});

test('its last board is 13 × 13', () => {
    expect(screen.getByRole('button', { name: 'Board 16, 13 × 13, 0%' })).toBeOnTheScreen();
});
