import { renderAsync, screen } from '@testing-library/react-native';
import { seedStorage } from '../../../dev/fakes/seedStorage.js';
import AppProviders from '../../src/contexts/AppProviders.js';
import { createTestProjects } from '../support/createTestProjects.js';
import { createTestServices } from '../support/createTestServices.js';

test('a slow rebuild of the index shows its progress', async () => {
    const services = createTestServices();
    const { fileStore } = services;
    const { readText } = fileStore;
    await seedStorage(fileStore, { projects: createTestProjects(2) });
    fileStore.readText = (uri) => (uri.includes('project-2') ? new Promise(() => {}) : readText(uri));

    await renderAsync(<AppProviders services={services} />);

    const progressBar = await screen.findByRole('progressbar', {}, { timeout: 15_000 });
    expect(progressBar).toHaveAccessibilityValue({ now: 50 });
});
