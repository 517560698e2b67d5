import { screen } from '@testing-library/react-native';
import { createTestProjects } from '../support/createTestProjects.js';
import { pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

test('with 10 projects and no Unlimited Canvas, New opens the Store', async () => {
    await renderApp({ projects: createTestProjects(10) });

    await pressButton('New pattern');

    expect(screen.getByRole('heading', { name: 'Store' })).toBeOnTheScreen();
    expect(screen.getByText(/You've used all 10 free projects/)).toBeOnTheScreen();
});

test('with 10 projects and no Unlimited Canvas, a sample opens', async () => {
    await renderApp({ projects: createTestProjects(10) });

    await pressButton('Strawberry');

    expect(await screen.findByRole('heading', { name: 'Strawberry' })).toBeOnTheScreen();
});
