import { fireEventAsync, screen } from '@testing-library/react-native';
import { createTestProject, formatPatternRows } from '../support/createTestProject.js';
import { pressButton, selectMenuItem } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

async function enterGridWidth(text, projectFields) {
    const project = createTestProject({ rows: ['12'], ...projectFields });
    const app = await renderApp({ projects: [project], route: { name: 'Editor', params: { projectId: project.id } } });
    await pressButton('Project menu');
    await selectMenuItem('Resize grid');
    await fireEventAsync.changeText(await screen.findByLabelText('Grid width'), text);
    const loadProject = () => app.loadStoredProject(project.id);
    return { loadProject, loadRows: async () => formatPatternRows(await loadProject()) };
}

test('a wider grid keeps the beads at the selected position', async () => {
    const { loadRows } = await enterGridWidth('4');

    await fireEventAsync.press(screen.getByRole('radio', { name: 'Right' }));
    await pressButton('Apply');

    expect(await loadRows()).toEqual(['..12']);
});

test.each([
    ['Remove', ['1']],
    ['Cancel', ['12']],
])('a resize that drops beads asks first, and %s leaves %j', async (buttonName, expectedRows) => {
    const { loadRows } = await enterGridWidth('1');
    await pressButton('Apply');
    await screen.findByText('Remove 1 bead?');

    await pressButton(buttonName);

    expect(await loadRows()).toEqual(expectedRows);
});

test('a width of 601 disables Apply', async () => {
    await enterGridWidth('601');

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('a resized piece stays deducted from the inventory', async () => {
    const { loadProject } = await enterGridWidth('4', { progress: Uint8Array.of(1, 1), hasDeductedInventory: true });

    await pressButton('Apply');

    expect(await loadProject()).toMatchObject({ widthCells: 4, hasDeductedInventory: true });
});
