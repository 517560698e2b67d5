import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.js';

test('a fresh install shows the empty state, 0/10 projects and a balance of 10', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Create your first pattern' })).toBeOnTheScreen();
    expect(screen.getByText('0/10 projects')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '10 points' })).toHaveTextContent('10');
});
