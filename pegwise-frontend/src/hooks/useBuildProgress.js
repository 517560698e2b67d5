import { useSyncExternalStore } from 'react';
import { useOpenProject } from '../contexts/OpenProjectContext.js';
import { createProgressCounter } from '../core/boards/createProgressCounter.js';

// The board selector and the board view share one counter, so opening a board does not count the pattern again.
const countersBySession = new WeakMap();

function getProgressCounter(session) {
    if (!countersBySession.has(session)) {
        countersBySession.set(session, createProgressCounter(session));
    }
    return countersBySession.get(session);
}

/** Returns the `buildProgress` of the open project: see createProgressCounter.js. */
export function useBuildProgress() {
    const { session } = useOpenProject();
    return useSyncExternalStore(session.subscribe, getProgressCounter(session).getBuildProgress);
}
