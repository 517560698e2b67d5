import { createContext, use, useCallback, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import SaveErrorSnackbar from '../components/SaveErrorSnackbar.js';
import { useAsyncTask } from '../hooks/useAsyncTask.js';
import { loadProjectLibrary } from '../storage/projects/loadProjectLibrary.js';
import { useServices } from './ServicesContext.js';

const ProjectsContext = createContext(null);

/** Saves all open projects when the app leaves the foreground, and offers a retry while a save has failed. */
function AutosaveMonitor({ library }) {
    const hasSaveError = useSyncExternalStore(library.subscribeToSaves, library.hasSaveError);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) =>
            library.setIsInForeground(state === 'active'),
        );
        return () => {
            subscription.remove();
            library.flushAllChanges();
        };
    }, [library]);

    return hasSaveError ? <SaveErrorSnackbar onRetry={library.flushAllChanges} /> : null;
}

export function ProjectsProvider({ children }) {
    const { fileStore } = useServices();
    const { value: library, error } = useAsyncTask(useCallback(() => loadProjectLibrary(fileStore), [fileStore]));

    if (error) {
        throw error;
    }
    if (!library) {
        return null;
    }
    return (
        <ProjectsContext value={library}>
            {children}
            <AutosaveMonitor library={library} />
        </ProjectsContext>
    );
}

/** Returns the project library (see storage/projects/loadProjectLibrary.js). The object never changes. */
export function useProjects() {
    return use(ProjectsContext);
}

/** Returns the summaries of all stored projects, most recently changed first. Closing a project updates its summary. */
export function useProjectSummaries() {
    const { subscribeToSummaries, getSummaries } = useProjects();
    return useSyncExternalStore(subscribeToSummaries, getSummaries);
}
