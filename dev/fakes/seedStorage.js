import AsyncStorage from '@react-native-async-storage/async-storage';
import { inspectImage } from 'pegwise-frontend/src/core/image/inspectImage.js';
import { entitlementRepository } from 'pegwise-frontend/src/storage/entitlementRepository.js';
import { inventoryRepository } from 'pegwise-frontend/src/storage/inventoryRepository.js';
import { createProjectRepository } from 'pegwise-frontend/src/storage/projects/createProjectRepository.js';
import { settingsRepository } from 'pegwise-frontend/src/storage/settingsRepository.js';
import { walletRepository } from 'pegwise-frontend/src/storage/walletRepository.js';

function storeProject(repository, { images = {}, ...project }) {
    for (const [fieldName, bytes] of Object.entries(images)) {
        const extension = inspectImage(bytes).format === 'jpeg' ? 'jpg' : 'png';
        project[fieldName] = `${fieldName.replace(/Uri$/, '')}-${bytes.length}.${extension}`;
        repository.writeImage(project.id, project[fieldName], bytes);
    }
    repository.saveProject(project);
}

async function storeFields(repository, fields) {
    if (fields) {
        await repository.saveValue({ ...(await repository.loadValue()), ...fields });
    }
}

/** Stores data as an earlier run would have. A project's `images` maps an image field, such as `sourceUri`, to bytes. */
export async function seedStorage(fileStore, { projects = [], settings, inventory, wallet, entitlement }) {
    const projectRepository = createProjectRepository(fileStore);
    projects.forEach((project) => storeProject(projectRepository, project));
    await storeFields(settingsRepository, settings);
    await storeFields(inventoryRepository, inventory);
    await storeFields(walletRepository, wallet);
    await storeFields(entitlementRepository, entitlement);
}

/** Removes everything that deleting the app removes. */
export async function clearStorage(fileStore) {
    await AsyncStorage.clear();
    fileStore.deleteDirectory(fileStore.documentDirectoryUri);
    fileStore.deleteDirectory(fileStore.cacheDirectoryUri);
}
