import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMemoryFileStore } from '../../../../dev/fakes/createMemoryFileStore.js';
import { loadProjectLibrary } from '../../../src/storage/projects/loadProjectLibrary.js';
import { createTestProject, formatPatternRows, parsePatternRows } from '../../support/createTestProject.js';
import { runUntilCrash } from '../../support/storageFaults.js';

const PROJECT_ID = 'test-project';
const OLD_STATE = 'Autumn fox: 22/2., second photo';

async function changeProject(library, row, photoUri) {
    const { session, releaseSession } = await library.openProject(PROJECT_ID);
    const sourceUri = await library.storeProjectImage(PROJECT_ID, photoUri);
    session.resetPattern({ ...parsePatternRows([row, '2.']), sourceUri });
    releaseSession();
}

/** Resolves to a library whose one project has two revisions, each with a photo and a mask. */
async function createLibrary() {
    await AsyncStorage.clear();
    const fileStore = createMemoryFileStore();
    ['first', 'second', 'third'].forEach((name) => fileStore.writeText(`file:///${name}.jpg`, `${name} photo`));
    const library = await loadProjectLibrary(fileStore);
    const conversionOptions = { subjectMask: { width: 2, height: 1, data: Uint8Array.of(255, 0) } };
    await library.addProject(createTestProject({ conversionOptions }), { sourceUri: 'file:///first.jpg' });
    await changeProject(library, '22', 'file:///second.jpg');
    return { fileStore, library };
}

/** Relaunches, and describes each project directory by its listed name, its cells and its photo's content. */
async function describeStoredState(fileStore) {
    const library = await loadProjectLibrary(fileStore);
    const descriptions = [];
    for (const projectId of fileStore.listDirectory('file:///documents/projects/')) {
        const { name } = library.getSummaries().find(({ id }) => id === projectId);
        const project = await library.readProject(projectId);
        const photoText = await fileStore.readText(library.getProjectImageUri(project, project.sourceUri));
        descriptions.push(`${name}: ${formatPatternRows(project).join('/')}, ${photoText}`);
    }
    return descriptions.sort().join(' | ');
}

/** Interrupts `operation` at each of its storage calls in turn, and resolves to the distinct states that result. */
async function collectStates(operation, isPartial) {
    const states = new Set();
    for (let crashIndex = 0, hasCrashed = true; hasCrashed; crashIndex++) {
        const { fileStore, library } = await createLibrary();
        hasCrashed = await runUntilCrash(fileStore, { crashIndex, isPartial }, async () => operation(library));
        states.add(await describeStoredState(fileStore));
    }
    return [...states];
}

describe.each([
    ['before a storage call', false],
    ['halfway through a storage call', true],
])('a crash %s', (_, isPartial) => {
    test('leaves a save in its old or new state', async () => {
        const states = await collectStates((library) => changeProject(library, '33', 'file:///third.jpg'), isPartial);

        expect(states).toEqual([OLD_STATE, 'Autumn fox: 33/2., third photo']);
    });

    test('leaves an import absent or whole', async () => {
        const project = createTestProject({ id: 'imported', name: 'Imported' });

        const states = await collectStates(
            (library) => library.addProject(project, { sourceUri: 'file:///third.jpg' }),
            isPartial,
        );

        expect(states).toEqual([OLD_STATE, `${OLD_STATE} | Imported: 12/1., third photo`]);
    });

    test('leaves a duplicate absent or whole', async () => {
        const states = await collectStates((library) => library.duplicateProject(PROJECT_ID, 'Copy'), isPartial);

        expect(states).toEqual([OLD_STATE, `${OLD_STATE} | Copy: 22/2., second photo`]);
    });

    test('leaves a deleted project whole or without any file', async () => {
        const states = await collectStates((library) => library.deleteProject(PROJECT_ID), isPartial);

        expect(states).toEqual([OLD_STATE, '']);
    });
});
