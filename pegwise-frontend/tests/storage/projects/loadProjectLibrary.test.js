import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMemoryFileStore } from '../../../../dev/fakes/createMemoryFileStore.js';
import { loadProjectLibrary } from '../../../src/storage/projects/loadProjectLibrary.js';
import { createTestProject } from '../../support/createTestProject.js';
import { truncateFiles } from '../../support/storageFaults.js';

const PROJECTS_URI = 'file:///documents/projects/';
const PHOTO_URI = 'file:///photo.jpg';

async function createLibrary() {
    const fileStore = createMemoryFileStore();
    fileStore.writeText(PHOTO_URI, 'photo');
    const library = await loadProjectLibrary(fileStore);
    await library.addProject(createTestProject({ id: 'fox', updatedAt: '2026-02-01T00:00:00.000Z' }), {
        sourceUri: PHOTO_URI,
    });
    await library.addProject(createTestProject({ id: 'whale', updatedAt: '2026-01-01T00:00:00.000Z' }));
    const relaunchAndList = async () => (await loadProjectLibrary(fileStore)).getSummaries();
    return { fileStore, library, relaunchAndList };
}

test('summaries list the most recently changed project first', async () => {
    const { library } = await createLibrary();

    expect(library.getSummaries().map(({ id }) => id)).toEqual(['fox', 'whale']);
});

test('a launch with a current index reads no project file', async () => {
    const { fileStore, relaunchAndList } = await createLibrary();
    const readText = jest.spyOn(fileStore, 'readText');

    expect(await relaunchAndList()).toHaveLength(2);
    expect(readText).not.toHaveBeenCalled();
});

test('a launch without the index rebuilds it from the directories', async () => {
    const { library, relaunchAndList } = await createLibrary();

    await AsyncStorage.clear();

    expect(await relaunchAndList()).toEqual(library.getSummaries());
});

test('a launch drops an indexed project that has no directory', async () => {
    const { fileStore, relaunchAndList } = await createLibrary();

    fileStore.deleteDirectory(`${PROJECTS_URI}fox/`);

    expect(await relaunchAndList()).toMatchObject([{ id: 'whale' }]);
});

test('a project of an unknown format version is kept, as damaged', async () => {
    const { fileStore, relaunchAndList } = await createLibrary();

    fileStore.writeText(`${PROJECTS_URI}future/manifest-1.json`, '{"version":2,"project":{}}');

    expect(await relaunchAndList()).toMatchObject([{ id: 'fox' }, { id: 'whale' }, { id: 'future', isDamaged: true }]);
});

test('an indexed project whose only manifest is truncated keeps its files', async () => {
    const { fileStore, library, relaunchAndList } = await createLibrary();
    truncateFiles(fileStore, `${PROJECTS_URI}fox/manifest`);
    await expect(library.readProject('fox')).rejects.toThrow('project fox has no valid revision');

    await relaunchAndList();

    expect(fileStore.listDirectory(`${PROJECTS_URI}fox/`)).toHaveLength(4);
});

test('a project that failed to load once is not damaged after a relaunch', async () => {
    const { fileStore, library, relaunchAndList } = await createLibrary();
    jest.spyOn(fileStore, 'readText').mockRejectedValueOnce(new Error('EIO'));
    await expect(library.readProject('fox')).rejects.toThrow('no valid revision');

    expect(await relaunchAndList()).toMatchObject([{ id: 'fox', isDamaged: false }, { id: 'whale' }]);
});

test('addProject copies an image that two fields share once', async () => {
    const { library } = await createLibrary();

    const project = await library.addProject(createTestProject(), { sourceUri: PHOTO_URI, croppedUri: PHOTO_URI });

    expect(project.sourceUri).toMatch(/^image-[\w-]+\.jpg$/);
    expect(project.croppedUri).toBe(project.sourceUri);
});

test('a failed addProject leaves no file', async () => {
    const { fileStore, library } = await createLibrary();
    const imageUris = { sourceUri: PHOTO_URI, croppedUri: 'file:///missing.png' };

    await expect(library.addProject(createTestProject(), imageUris)).rejects.toThrow('missing.png');

    expect(fileStore.listDirectory(PROJECTS_URI)).toEqual(['fox', 'whale']);
});

test('addProject rejects the id of a stored project', async () => {
    const { library } = await createLibrary();

    await expect(library.addProject(createTestProject({ id: 'fox' }))).rejects.toThrow('received fox');
});

test('a duplicate keeps its photo when the original is deleted', async () => {
    const { fileStore, library } = await createLibrary();
    const copy = await library.duplicateProject('fox', 'Copy');

    library.deleteProject('fox');

    expect(await fileStore.readText(library.getProjectImageUri(copy, copy.sourceUri))).toBe('photo');
});
