import { screen, waitFor } from '@testing-library/react-native';
import { createTestProject, formatPatternRows } from '../support/createTestProject.js';
import { fireLayout, pressButton } from '../support/interactions.js';
import { createProjectFileText } from '../support/projectFileFixture.js';
import { renderApp } from '../support/renderApp.js';
import { encodeTestImage } from '../support/testImages.js';

const openNewSource = (options) => renderApp({ route: { name: 'NewSource' }, ...options });
const listFiles = ({ services }) => [...services.fileStore.files.keys()];

async function importFile({ services }, content) {
    services.pickers.queueFile(Buffer.from(content), 'renamed-by-a-chat-app.bin');
    await pressButton(/project file/i);
}

async function waitForProjectId({ getCurrentRoute }) {
    await waitFor(() => expect(getCurrentRoute().name).toBe('Colors'));
    return getCurrentRoute().params.projectId;
}

test('the version 1 fixture becomes a stored project, whatever its extension', async () => {
    const app = await openNewSource();

    await importFile(app, createProjectFileText());

    const project = await app.loadStoredProject(await waitForProjectId(app));
    expect(formatPatternRows(project)).toEqual(['12.', '344']);
});

test('an import is confirmed', async () => {
    const app = await openNewSource();

    await importFile(app, createProjectFileText());
    await waitForProjectId(app);

    expect(await screen.findByText('Added to your projects')).toBeOnTheScreen();
});

test('an import leaves no temporary file', async () => {
    const app = await openNewSource();

    await importFile(app, createProjectFileText());
    await waitForProjectId(app);

    expect(listFiles(app).filter((uri) => uri.includes('/temporary/'))).toEqual([]);
});

test('at the project limit, an import opens the Store', async () => {
    const projects = Array.from({ length: 10 }, (_, projectIndex) =>
        createTestProject({ id: `project-${projectIndex}` }),
    );
    const app = await openNewSource({ projects });

    await importFile(
        app,
        createProjectFileText(({ project }) => Object.assign(project, { isSample: true })),
    );

    expect(app.getCurrentRoute().name).toBe('Store');
});

test('a file with a truncated image is not recognized and changes nothing', async () => {
    const app = await openNewSource({ projects: [createTestProject()] });
    const previousFiles = listFiles(app);

    await importFile(
        app,
        createProjectFileText(({ images }) => Object.assign(images, { cartoon: images.cartoon.slice(0, 60) })),
    );

    expect(await screen.findByText('File not recognized')).toBeOnTheScreen();
    expect(listFiles(app)).toEqual(previousFiles);
});

test('a file with an image larger than the app stores is not recognized', async () => {
    const app = await openNewSource();
    const source = Buffer.from(encodeTestImage({ width: 4097, height: 1 })).toString('base64');

    await importFile(
        app,
        createProjectFileText(({ images }) => Object.assign(images, { source })),
    );

    expect(await screen.findByText('File not recognized')).toBeOnTheScreen();
});

test.each([
    ['Colors', 'Z99'],
    ['BuildBoard', 'Z99'],
    ['GridSetup', 'Easy to build'],
])('%s opens a file with an unknown color, preset and build position', async (routeName, expectedText) => {
    const app = await openNewSource();
    const text = createProjectFileText(({ project }) => {
        Object.assign(project.palette[1], { code: 'Z99', label: 'Z99' });
        project.conversionOptions.presetId = 'unknown';
        project.buildPosition = { boardIndex: 99, colorCode: 'unknown', rowIndex: 99 };
    });
    await importFile(app, text);

    await app.openRoute(routeName, { projectId: await waitForProjectId(app) });
    await fireLayout();

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test('a newer version says to update the app', async () => {
    const app = await openNewSource();

    await importFile(app, '{"format":"pegwise-project","version":2}');

    expect(await screen.findByText('Update Pegwise to open this file')).toBeOnTheScreen();
});

test('a file over 40 MB is refused before it is read', async () => {
    const app = await openNewSource();
    const readText = jest.spyOn(app.services.fileStore, 'readText');

    await importFile(app, new ArrayBuffer(40_000_001));

    expect(await screen.findByText('File too large')).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
});

test('a full disk is not blamed on the file', async () => {
    const app = await openNewSource();
    jest.spyOn(app.services.fileStore, 'copyFile').mockRejectedValue(new Error('disk is full'));

    await importFile(app, createProjectFileText());

    expect(await screen.findByText("Couldn't import the project")).toBeOnTheScreen();
});
