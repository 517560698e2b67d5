import { fireEventAsync, screen } from '@testing-library/react-native';
import { createTestProject } from '../support/createTestProject.js';
import { pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

async function openAfterReadFailure() {
    const { services } = await renderApp({ projects: [createTestProject()] });
    jest.spyOn(services.fileStore, 'readText').mockRejectedValueOnce(new Error('EIO'));
    await pressButton('Autumn fox');
    await screen.findByText("Couldn't open this project");
    await pressButton('Try again');
}

test('a tab switch keeps the project open instead of loading it again', async () => {
    const { services } = await renderApp({ projects: [createTestProject()] });
    await pressButton('Autumn fox');
    const readText = jest.spyOn(services.fileStore, 'readText');

    await fireEventAsync.press(await screen.findByRole('tab', { name: 'Build' }));

    expect(screen.getByRole('tab', { name: 'Build' })).toBeSelected();
    expect(readText).not.toHaveBeenCalled();
});

test('a project that failed to load opens on a retry', async () => {
    await openAfterReadFailure();

    expect(await screen.findByRole('heading', { name: 'Autumn fox' })).toBeOnTheScreen();
});

test('a project that opened on a retry is not listed as damaged', async () => {
    await openAfterReadFailure();

    await pressButton('Back');

    expect(await screen.findByText('2 × 2 · 2 colors')).toBeOnTheScreen();
});
