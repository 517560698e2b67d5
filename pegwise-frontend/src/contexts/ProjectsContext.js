import { createContext, use, useCallback, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import LaunchProgress from '../components/LaunchProgress.js';
import { useAsyncTask } from '../hooks/useAsyncTask.js';
import { loadProjectLibrary } from '../storage/projects/loadProjectLibrary.js';
import { useSaveErrorReport } from './SaveErrorContext.js';
import { useServices } from './ServicesContext.js';

const ProjectsContext = createContext(null);

/** Saves all open projects when the app leaves the foreground, and offers a retry while a save has failed. */
function LibraryProvider({ library, children }) {
    const hasSaveError = useSyncExternalStore(library.subscribeToSaves, library.hasSaveError);
    useSaveErrorReport(hasSaveError, library.flushAllChanges);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) =>
            library.setIsInForeground(state === 'active'),
        );
        return () => {
            subscription.remove();
            library.flushAllChanges();
        };
    }, [library]);

    return <ProjectsContext value={library}>{children}</ProjectsContext>;
}

export function ProjectsProvider({ children }) {
    const { fileStore } = useServices();
    const loadLibrary = useCallback((taskOptions) => loadProjectLibrary(fileStore, taskOptions), [fileStore]);
    const { value: library, error, progress } = useAsyncTask(loadLibrary);

    if (error) {
        throw error;
    }
    if (!library) {
        return <LaunchProgress progress={progress} />;
    }
    return <LibraryProvider library={library}>{children}</LibraryProvider>;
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
