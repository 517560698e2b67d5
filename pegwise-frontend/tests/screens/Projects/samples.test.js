import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, selectMenuItem } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';

async function changeSample() {
    await pressButton('Strawberry');
    await pressButton('Project menu');
    await selectMenuItem('Rename');
    fireEvent.changeText(await screen.findByLabelText('Project name'), 'My berry');
    await pressButton('Save');
    await pressButton('Back');
    await screen.findByRole('button', { name: 'My berry' });
}

test('a sample that was only viewed is not stored', async () => {
    const { services, restartApp } = await renderApp();
    await pressButton('Strawberry');
    await screen.findByRole('heading', { name: 'Strawberry' });

    await restartApp();

    expect(services.fileStore.files.size).toBe(0);
});

test('a sample is stored on its first change, in the default brand', async () => {
    const { loadStoredProject } = await renderApp({ settings: { brandId: 'hama-midi' } });

    await changeSample();

    const { palette } = await loadStoredProject('sample-strawberry');
    expect(palette.map((color) => color.brandId)).toEqual(Array(5).fill('hama-midi'));
});

test('a changed sample does not count as a project', async () => {
    await renderApp();

    await changeSample();

    expect(screen.getByText('0/10 projects')).toBeOnTheScreen();
});

test('Reset sample restores the original', async () => {
    await renderApp();
    await changeSample();

    await pressButton('Options for My berry');
    await selectMenuItem('Reset sample');
    await pressButton('Reset');

    expect(await screen.findByRole('button', { name: 'Strawberry' })).toBeOnTheScreen();
});

test('the copy of a sample is a regular project', async () => {
    await renderApp();

    fireEvent(screen.getByRole('button', { name: 'Strawberry' }), 'longPress');
    await selectMenuItem('Copy to my projects');

    expect(await screen.findByText('1/10 projects')).toBeOnTheScreen();
});
