import { fireEvent, screen, within } from '@testing-library/react-native';
import { createTestProject } from '../../support/createTestProject.js';
import { createTestProjects } from '../../support/createTestProjects.js';
import { pressButton, selectMenuItem } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';
import { fillDisk, truncateFiles } from '../../support/storageFaults.js';
import { encodeTestImage } from '../../support/testImages.js';

async function selectCardAction(projectName, label) {
    await pressButton(`Options for ${projectName}`);
    await selectMenuItem(label);
}

async function renameProject(name, newName) {
    await selectCardAction(name, 'Rename');
    fireEvent.changeText(await screen.findByLabelText('Project name'), newName);
    await pressButton('Save');
}

test('a card shows the size, color count and progress', async () => {
    await renderApp({ projects: [createTestProject({ progress: Uint8Array.of(1, 0, 0, 0) })] });

    const card = within(screen.getByRole('button', { name: 'Autumn fox' }));

    expect(card.getByText('2 × 2 · 2 colors')).toBeOnTheScreen();
    expect(card.getByText('33%')).toBeOnTheScreen();
});

test.each([
    ['without marks', [0, 0, 0, 0], 'Colors'],
    ['with marks', [1, 0, 0, 0], 'Build'],
])('a project %s opens on its next step', async (_, marks, expectedTab) => {
    await renderApp({ projects: [createTestProject({ progress: Uint8Array.from(marks) })] });

    await pressButton('Autumn fox');

    expect(await screen.findByRole('tab', { selected: true })).toHaveTextContent(expectedTab);
});

test('Unlimited Canvas hides the counter', async () => {
    await renderApp({ entitlement: { unlimited: true } });

    expect(screen.queryByText('0/10 projects')).not.toBeOnTheScreen();
});

test('a launch with 200 projects loads only the patterns of the first cards', async () => {
    const { services, restartApp } = await renderApp({ projects: createTestProjects(200) });
    const readText = jest.spyOn(services.fileStore, 'readText');

    await restartApp();

    expect(readText).toHaveBeenCalledTimes(8);
});

test('a new name survives a restart', async () => {
    const { restartApp } = await renderApp({ projects: [createTestProject()] });

    await renameProject('Autumn fox', 'Winter fox');
    await restartApp();

    expect(screen.getByRole('button', { name: 'Winter fox' })).toBeOnTheScreen();
});

test('the long-press menu duplicates a project', async () => {
    await renderApp({ projects: [createTestProject()] });

    fireEvent(screen.getByRole('button', { name: 'Autumn fox' }), 'longPress');
    await selectMenuItem('Duplicate');

    expect(await screen.findByRole('button', { name: 'Autumn fox copy' })).toBeOnTheScreen();
});

test('a duplicate that the limit blocked is made after the purchase', async () => {
    await renderApp({ projects: createTestProjects(10) });

    await selectCardAction('Project 1', 'Duplicate');
    await pressButton('Unlock for $4.99');

    expect(await screen.findByRole('button', { name: 'Project 1 copy' })).toBeOnTheScreen();
});

test('leaving the Store without a purchase drops the blocked action', async () => {
    const { getCurrentRoute } = await renderApp({ projects: createTestProjects(10) });
    await pressButton('New pattern');
    await pressButton('Back');

    await pressButton('10 points');
    await pressButton('Unlock for $4.99');
    await pressButton('Back');

    expect(getCurrentRoute().name).toBe('Projects');
});

test('a confirmed deletion leaves no file', async () => {
    const images = { sourceUri: encodeTestImage({ width: 2, height: 2 }) };
    const { services } = await renderApp({ projects: [{ ...createTestProject(), images }] });

    await selectCardAction('Autumn fox', 'Delete');
    await pressButton('Delete');

    expect(await screen.findByText('0/10 projects')).toBeOnTheScreen();
    expect([...services.fileStore.files.keys()]).toEqual([]);
});

test('a cancelled deletion keeps the project', async () => {
    await renderApp({ projects: [createTestProject()] });

    await selectCardAction('Autumn fox', 'Delete');
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Autumn fox' })).toBeOnTheScreen();
});

describe('with one damaged project', () => {
    async function renderWithDamagedProject() {
        const { services, restartApp } = await renderApp({ projects: createTestProjects(2) });
        truncateFiles(services.fileStore, 'file:///documents/projects/project-1/');
        await restartApp();
        await screen.findByText("Damaged, can't be opened");
    }

    test('the other project opens', async () => {
        await renderWithDamagedProject();

        await pressButton('Project 2');

        expect(await screen.findByRole('heading', { name: 'Project 2' })).toBeOnTheScreen();
    });

    test('deleting it frees its slot', async () => {
        await renderWithDamagedProject();

        await selectCardAction('Project 1', 'Delete');
        await pressButton('Delete');

        expect(await screen.findByText('1/10 projects')).toBeOnTheScreen();
    });
});

describe('on a full disk', () => {
    test('a duplicate fails with a message', async () => {
        const { services } = await renderApp({ projects: [createTestProject()] });
        fillDisk(services.fileStore);

        await selectCardAction('Autumn fox', 'Duplicate');

        expect(await screen.findByText("Couldn't make a copy")).toBeOnTheScreen();
    });

    test('Try again saves the changes of a closed project', async () => {
        const { services } = await renderApp({ projects: [createTestProject()] });
        const freeDisk = fillDisk(services.fileStore);
        await renameProject('Autumn fox', 'Winter fox');
        await screen.findByText(/Your changes aren't saved yet/);

        freeDisk();
        await pressButton('Try again');

        expect(await services.fileStore.readText('file:///documents/projects/test-project/manifest-2.json')).toContain(
            'Winter fox',
        );
        expect(screen.queryByText(/Your changes aren't saved yet/)).not.toBeOnTheScreen();
    });
});
