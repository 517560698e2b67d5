import { createMemoryFileStore } from '../../../../dev/fakes/createMemoryFileStore.js';
import { createProjectRepository } from '../../../src/storage/projects/createProjectRepository.js';
import { loadProjectLibrary } from '../../../src/storage/projects/loadProjectLibrary.js';
import { createTestProject, formatPatternRows } from '../../support/createTestProject.js';
import { fillDisk } from '../../support/storageFaults.js';

const PROJECT_ID = 'test-project';
const DIRECTORY_URI = 'file:///documents/projects/test-project/';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openTestProject() {
    const fileStore = createMemoryFileStore();
    fileStore.writeText('file:///photo.jpg', 'photo');
    const repository = createProjectRepository(fileStore);
    repository.saveProject(createTestProject());
    const library = await loadProjectLibrary(fileStore);
    const { session, releaseSession } = await library.openProject(PROJECT_ID);
    return {
        fileStore,
        library,
        session,
        releaseSession,
        loadStoredProject: async () => (await repository.loadProject(PROJECT_ID)).project,

        async saveFields(fields) {
            session.updateProject(fields);
            await library.saveSession(session);
        },
    };
}

test('a change is saved within one second, even while more changes follow', async () => {
    const { session, loadStoredProject } = await openTestProject();

    for (const name of ['First', 'Second']) {
        session.updateProject({ name });
        jest.advanceTimersByTime(500);
    }

    expect((await loadStoredProject()).name).toBe('Second');
});

test('leaving the foreground saves without a timer', async () => {
    const { fileStore, library, session } = await openTestProject();
    session.updateProject({ name: 'Changed' });

    library.setIsInForeground(false);

    expect(fileStore.listDirectory(DIRECTORY_URI)).toContain('manifest-2.json');
});

test('a change in the background is saved at once', async () => {
    const { library, session, loadStoredProject } = await openTestProject();
    library.setIsInForeground(false);

    session.updateProject({ name: 'Changed' });

    expect((await loadStoredProject()).name).toBe('Changed');
});

test('a save during a stroke stores the earlier strokes only', async () => {
    const { session, loadStoredProject } = await openTestProject();
    session.beginOperation('edit');
    session.setCells([0], 3);
    session.commitOperation();
    session.beginOperation('edit');
    session.setCells([1], 4);

    jest.advanceTimersByTime(1000);

    expect(formatPatternRows(await loadStoredProject())).toEqual(['32', '1.']);
});

test('only the two newest revisions keep their files', async () => {
    const { fileStore, library, saveFields } = await openTestProject();
    await saveFields({ finishedPhotoUri: await library.storeProjectImage(PROJECT_ID, 'file:///photo.jpg') });

    await saveFields({ finishedPhotoUri: null });
    await saveFields({ name: 'Changed' });

    expect(fileStore.listDirectory(DIRECTORY_URI).sort()).toEqual([
        'cells-3.bin',
        'cells-4.bin',
        'manifest-3.json',
        'manifest-4.json',
        'progress-3.bin',
        'progress-4.bin',
    ]);
});

test('a save keeps a stored image that the project does not name yet', async () => {
    const { fileStore, library, saveFields } = await openTestProject();
    const fileName = await library.storeProjectImage(PROJECT_ID, 'file:///photo.jpg');

    await saveFields({ name: 'Changed' });

    expect(fileStore.listDirectory(DIRECTORY_URI)).toContain(fileName);
});

test('closing an unchanged project writes no revision', async () => {
    const { fileStore, releaseSession } = await openTestProject();

    releaseSession();

    expect(fileStore.listDirectory(DIRECTORY_URI)).toEqual(['cells-1.bin', 'progress-1.bin', 'manifest-1.json']);
});

test('concurrent openProject calls share one session', async () => {
    const { library, releaseSession } = await openTestProject();
    releaseSession();

    const [first, second] = await Promise.all([library.openProject(PROJECT_ID), library.openProject(PROJECT_ID)]);

    expect(first.session).toBe(second.session);
});

test('saving a closed session rejects', async () => {
    const { releaseSession, saveFields } = await openTestProject();

    releaseSession();

    await expect(saveFields({ name: 'Changed' })).rejects.toThrow('is closed');
});

test('a pending save does not restore a deleted project', async () => {
    const { fileStore, library, session, releaseSession } = await openTestProject();
    session.updateProject({ name: 'Changed' });

    library.deleteProject(PROJECT_ID);
    jest.advanceTimersByTime(1000);
    releaseSession();

    expect(fileStore.listDirectory(fileStore.documentDirectoryUri)).toEqual([]);
});

describe('on a full disk', () => {
    test('an explicit save rejects', async () => {
        const { fileStore, saveFields } = await openTestProject();

        fillDisk(fileStore);

        await expect(saveFields({ name: 'Unsaved' })).rejects.toThrow('ENOSPC');
    });

    test('a closed project reopens with its unsaved changes', async () => {
        const { fileStore, library, session, releaseSession } = await openTestProject();
        fillDisk(fileStore);
        session.updateProject({ name: 'Unsaved' });

        releaseSession();

        expect((await library.openProject(PROJECT_ID)).session.getProject().name).toBe('Unsaved');
    });

    test('returning to the foreground retries the save', async () => {
        const { fileStore, library, session, loadStoredProject } = await openTestProject();
        const freeDisk = fillDisk(fileStore);
        session.updateProject({ name: 'Changed' });
        library.setIsInForeground(false);

        freeDisk();
        library.setIsInForeground(true);

        expect((await loadStoredProject()).name).toBe('Changed');
    });
});
