import { createContext, use, useEffect, useEffectEvent, useMemo, useState, useSyncExternalStore } from 'react';
import ErrorState from '../components/ErrorState.js';
import LoadingState from '../components/LoadingState.js';
import Screen from '../components/Screen.js';
import { useSampleFactory } from '../hooks/useSampleFactory.js';
import { useLocalization } from './LocalizationContext.js';
import { useProjects } from './ProjectsContext.js';

const OpenProjectContext = createContext(null);

/** Keeps the project open while the caller is mounted. Returns `{ session, error }`, both missing during the load. */
function useProjectSession(projectId) {
    const library = useProjects();
    const createSample = useSampleFactory();
    const [outcome, setOutcome] = useState(() => ({ session: library.findSession(projectId) }));
    const openProject = useEffectEvent(() => library.openProject(projectId, createSample));

    useEffect(() => {
        const pendingOutcome = openProject().catch((error) => ({ error }));
        pendingOutcome.then(setOutcome);
        return () => {
            // This runs after the effect of a route that replaces this one, so a tab switch keeps the history.
            pendingOutcome.then(({ releaseSession }) => releaseSession?.());
        };
    }, []);

    return outcome;
}

function SessionProvider({ session, children }) {
    const { saveSession } = useProjects();
    const snapshot = useSyncExternalStore(session.subscribe, session.getSnapshot);
    const actions = useMemo(() => ({ session, saveProject: () => saveSession(session) }), [session, saveSession]);
    const context = useMemo(() => ({ ...snapshot, ...actions }), [snapshot, actions]);
    return <OpenProjectContext value={context}>{children}</OpenProjectContext>;
}

function ProjectLoader({ projectId, onRetry, children }) {
    const { getText } = useLocalization();
    const { findSummary } = useProjects();
    const { session, error } = useProjectSession(projectId);

    if (session) {
        return <SessionProvider session={session}>{children}</SessionProvider>;
    }
    return (
        <Screen title={findSummary(projectId)?.name || getText('common.appName')}>
            {error ? (
                <ErrorState
                    title={getText('projects.openFailed.title')}
                    message={getText('projects.openFailed.message')}
                    onAction={onRetry}
                />
            ) : (
                <LoadingState />
            )}
        </Screen>
    );
}

/** Opens `projectId` for `children`, and shows a loading or error screen until it is open. */
export function OpenProjectProvider({ projectId, children }) {
    const [attemptCount, setAttemptCount] = useState(0);

    if (!projectId) {
        return children;
    }
    return (
        <ProjectLoader
            key={`${projectId}/${attemptCount}`}
            projectId={projectId}
            onRetry={() => setAttemptCount(attemptCount + 1)}
        >
            {children}
        </ProjectLoader>
    );
}

/**
 * Returns `{ project, undoKind, redoKind, session, saveProject }`, or `null` on a route without a project.
 * Changes save themselves; `saveProject()` saves now and rejects on failure.
 */
export function useOpenProject() {
    return use(OpenProjectContext);
}
