import { readdirSync, readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { createMemoryFileStore } from '../../../dev/fakes/createMemoryFileStore.js';
import { entitlementRepository } from '../../src/storage/entitlementRepository.js';
import { inventoryRepository } from '../../src/storage/inventoryRepository.js';
import { createProjectRepository } from '../../src/storage/projects/createProjectRepository.js';
import { settingsRepository } from '../../src/storage/settingsRepository.js';
import { walletRepository } from '../../src/storage/walletRepository.js';
import { pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import storedValues from './fixtures/formatVersion1/asyncStorage.json';

// The fixture is data as users have it on their devices. Never edit it: when a test here fails, add a migration.
const FIXTURE_DIRECTORY = `${__dirname}/fixtures/formatVersion1/`;
const PROJECT_PATH = 'documents/projects/autumn-fox/';

function createFixtureFileStore() {
    const fileStore = createMemoryFileStore();
    for (const fileName of readdirSync(FIXTURE_DIRECTORY + PROJECT_PATH)) {
        fileStore.writeBytes(
            `file:///${PROJECT_PATH}${fileName}`,
            readFileSync(FIXTURE_DIRECTORY + PROJECT_PATH + fileName),
        );
    }
    return fileStore;
}

beforeEach(() =>
    AsyncStorage.multiSet(Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)])),
);

test('the app opens the project', async () => {
    await renderApp({ services: { fileStore: createFixtureFileStore() } });

    await pressButton('秋日 fox');

    expect(await screen.findByRole('heading', { name: '秋日 fox' })).toBeOnTheScreen();
});

test('the project keeps its cells, marks, colors, mask and images', async () => {
    const { project } = await createProjectRepository(createFixtureFileStore()).loadProject('autumn-fox');

    expect(project).toMatchObject({
        cells: Uint16Array.of(1, 2, 1, 0, 3, 0),
        progress: Uint8Array.of(1, 1, 0, 0, 0, 0),
        palette: [{ code: 'A10' }, { code: 'H7' }, { code: 'H2' }],
        conversionOptions: { colorLimit: 20, subjectMask: { data: Uint8Array.of(255, 255, 0, 255) } },
        sourceUri: 'image-source.png',
        finishedPhotoUri: 'image-finished.png',
    });
});

test.each([
    ['settings', settingsRepository, { brandId: 'hama-midi', pegPitchMm: 2.69, bagSize: 500 }],
    ['inventory', inventoryRepository, { mard: { A10: 50, H7: 1000 } }],
    ['wallet', walletRepository, { points: 16, holds: [{ jobId: 'job-1', cost: 3 }] }],
    ['entitlement', entitlementRepository, { unlimited: true }],
])('the %s value loads', async (_, repository, expectedValue) => {
    expect(await repository.loadValue()).toMatchObject(expectedValue);
});
