import { createMemoryFileStore } from '../../../../dev/fakes/createMemoryFileStore.js';
import { createProjectRepository } from '../../../src/storage/projects/createProjectRepository.js';
import { createTestProject } from '../../support/createTestProject.js';
import { runUntilCrash, truncateFiles } from '../../support/storageFaults.js';

const DIRECTORY_URI = 'file:///documents/projects/test-project/';

function createRepository(...revisionNames) {
    const fileStore = createMemoryFileStore();
    const repository = createProjectRepository(fileStore);
    let revision = null;
    for (const name of revisionNames) {
        revision = repository.saveProject(createTestProject({ name }), revision?.fileNames);
    }
    const loadName = async () => (await repository.loadProject('test-project')).project.name;
    return { fileStore, repository, loadName };
}

test('a saved project loads with all its fields', async () => {
    const { repository } = createRepository();
    const project = createTestProject({
        name: '秋天的狐狸 🦊',
        progress: Uint8Array.of(1, 0, 1, 0),
        conversionOptions: { colorLimit: 8, subjectMask: { width: 2, height: 1, data: Uint8Array.of(255, 0) } },
    });

    repository.saveProject(project);

    expect((await repository.loadProject(project.id)).project).toEqual(project);
});

test('cells that are a view into a larger buffer are saved alone', async () => {
    const { repository } = createRepository();

    repository.saveProject(createTestProject({ cells: Uint16Array.of(4, 1, 2, 3, 0, 4).subarray(1, 5) }));

    expect((await repository.loadProject('test-project')).project.cells).toEqual(Uint16Array.of(1, 2, 3, 0));
});

test('an invalid project is rejected before any file is written', () => {
    const { fileStore, repository } = createRepository();

    expect(() => repository.saveProject(createTestProject({ boardW: 0 }))).toThrow('boardW');
    expect(fileStore.files.size).toBe(0);
});

test.each(['manifest-2.json', 'cells-2.bin', 'progress-2.bin'])(
    'a truncated %s loads the previous revision',
    async (fileName) => {
        const { fileStore, loadName } = createRepository('First', 'Second');

        truncateFiles(fileStore, DIRECTORY_URI + fileName);

        expect(await loadName()).toBe('First');
    },
);

test('revision 10 is newer than revision 9', async () => {
    const { loadName } = createRepository(...'ABCDEFGHIJ');

    expect(await loadName()).toBe('J');
});

test('an interrupted deletion keeps the current revision when a newer manifest is truncated', async () => {
    const { fileStore, repository, loadName } = createRepository('First', 'Second');
    truncateFiles(fileStore, `${DIRECTORY_URI}manifest-2.json`);

    await runUntilCrash(fileStore, { crashIndex: 1 }, async () => repository.deleteProject('test-project', 1));

    expect(await loadName()).toBe('First');
});
