import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestProject, formatPatternRows } from '../support/createTestProject.js';
import { fireLayout, pressButton, selectMenuItem } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { encodeTestImage } from '../support/testImages.js';

async function exportProjectFile({ services: { sharing } }) {
    fireEvent.press(await screen.findByRole('radio', { name: 'Project file' }));
    await pressButton('Share project file');
    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    await pressButton('Back');
    return sharing.sharedFiles[0].bytes;
}

async function deleteProject(name) {
    await fireLayout();
    await pressButton(`Options for ${name}`);
    await selectMenuItem('Delete');
    await pressButton('Delete');
}

async function importProjectFile({ services, getCurrentRoute, loadStoredProject }, fileBytes) {
    services.pickers.queueFile(fileBytes);
    await pressButton('Create your first pattern');
    await pressButton(/Open a project file/);
    await waitFor(() => expect(getCurrentRoute().name).toBe('Colors'));
    return loadStoredProject(getCurrentRoute().params.projectId);
}

test('after export, delete and import, the cells, progress and photos all match', async () => {
    const images = {
        sourceUri: encodeTestImage({ width: 40, height: 30, format: 'jpeg' }),
        croppedUri: encodeTestImage({ width: 30, height: 20 }),
        cartoonUri: encodeTestImage({ width: 15, height: 10 }),
        finishedPhotoUri: encodeTestImage({ width: 16, height: 16, format: 'jpeg' }),
    };
    const project = createTestProject({
        origin: 'image',
        rows: ['12.', '344'],
        progress: Uint8Array.of(1, 0, 0, 0, 1, 1),
    });
    const app = await renderApp({
        projects: [{ ...project, images }],
        route: { name: 'Export', params: { projectId: project.id } },
    });
    const { fileStore } = app.services;

    const fileBytes = await exportProjectFile(app);
    await deleteProject('Autumn fox');
    const importedProject = await importProjectFile(app, fileBytes);

    expect(formatPatternRows(importedProject)).toEqual(['12.', '344']);
    expect([...importedProject.progress]).toEqual([1, 0, 0, 0, 1, 1]);
    for (const [field, expectedBytes] of Object.entries(images)) {
        const uri = `${fileStore.documentDirectoryUri}projects/${importedProject.id}/${importedProject[field]}`;
        expect([...(await fileStore.readBytes(uri))]).toEqual([...expectedBytes]);
    }
});
