import { createNavigationContainerRef } from '@react-navigation/native';
import { act, configure, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS } from 'react-native';
import { clearStorage, seedStorage } from '../../../dev/fakes/seedStorage.js';
import App from '../../App.js';
import { createProjectRepository } from '../../src/storage/projects/createProjectRepository.js';
import { createTestServices } from './createTestServices.js';
import { resizeWindow, setAppState } from './interactions.js';

const PHONE_WINDOW_SIZE = { width: 390, height: 844 };

// A screen test waits for real image conversions, which are slow on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

/**
 * Launches the whole app on test services, and opens `route` (`{ name, params }`) above Projects.
 * The other options are the stored data: see dev/fakes/seedStorage.js.
 */
export async function renderApp({ route, services: serviceOverrides, windowSize = PHONE_WINDOW_SIZE, ...seed } = {}) {
    const services = createTestServices(serviceOverrides);
    const navigationRef = createNavigationContainerRef();

    async function launchApp() {
        await setAppState('active');
        await renderAsync(<App services={services} navigationRef={navigationRef} />);
        await waitFor(() => expect(navigationRef.isReady()).toBe(true));
    }

    async function openRoute(name, params) {
        await act(async () => navigationRef.navigate(name, params));
    }

    async function restartApp({ isReinstall = false } = {}) {
        await setAppState('background');
        await screen.unmountAsync();
        if (isReinstall) {
            await clearStorage(services.fileStore);
        }
        await launchApp();
    }

    /** Returns the project as the next launch would load it. */
    async function loadStoredProject(projectId) {
        await setAppState('background');
        await setAppState('active');
        const { project } = await act(() => createProjectRepository(services.fileStore).loadProject(projectId));
        return project;
    }

    ActionSheetIOS.showActionSheetWithOptions = jest.fn();
    await resizeWindow(windowSize);
    await seedStorage(services.fileStore, seed);
    await launchApp();
    if (route) {
        await openRoute(route.name, route.params);
    }
    return {
        services,
        openRoute,
        restartApp,
        loadStoredProject,
        getCurrentRoute: () => navigationRef.getCurrentRoute(),
    };
}
