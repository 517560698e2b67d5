import { createProjectSession } from '../../core/editing/createProjectSession.js';
import { createEmitter } from '../../core/scheduling/createEmitter.js';
import { createAutosave } from './createAutosave.js';
import { summarizeProject } from './projectSummary.js';

/**
 * Returns the pool of open projects, each with one reference-counted session and one autosave. An entry is removed when
 * it has no references and no unsaved changes, so a failed save can be retried after its screen unmounts.
 */
export function createSessionPool({ repository, index }) {
    const entries = new Map();
    const saveEmitter = createEmitter();
    let isInForeground = true;

    function updateSummary({ projectId, session, autosave }) {
        const revisionNumber = autosave.getRevisionNumber();
        if (autosave.getSaveError()) {
            index.setSummary(summarizeProject(session.getCommittedProject(), null));
        } else if (revisionNumber !== null && revisionNumber !== index.findSummary(projectId)?.revisionNumber) {
            index.setSummary(summarizeProject(session.getCommittedProject(), revisionNumber));
        }
    }

    function removeEntry(entry) {
        entry.autosave.stopSaving();
        entries.delete(entry.projectId);
    }

    const isOpen = (entry) => entries.get(entry.projectId) === entry;

    function closeIfUnused(entry) {
        if (entry.referenceCount > 0 || !isOpen(entry)) {
            return;
        }
        entry.autosave.flushChanges();
        updateSummary(entry);
        if (!entry.autosave.getSaveError()) {
            removeEntry(entry);
        }
    }

    function addEntry({ project, revision }) {
        const session = createProjectSession(project);
        const autosave = createAutosave({
            repository,
            session,
            storedRevision: revision,
            // Android suspends timers in the background.
            canDelaySave: () => isInForeground,
            onSaveSettled: saveEmitter.emitEvent,
        });
        entries.set(project.id, { projectId: project.id, session, autosave, referenceCount: 0 });
    }

    function getEntry(projectId) {
        if (!entries.has(projectId)) {
            throw new Error(`projectId must be the id of an open project, received ${projectId}`);
        }
        return entries.get(projectId);
    }

    function flushAllChanges() {
        entries.forEach((entry) => (entry.referenceCount > 0 ? entry.autosave.flushChanges() : closeIfUnused(entry)));
    }

    return {
        flushAllChanges,
        findSession: (projectId) => entries.get(projectId)?.session ?? null,
        subscribeToSaves: saveEmitter.subscribe,
        hasSaveError: () => Array.from(entries.values()).some(({ autosave }) => autosave.getSaveError()),
        storeProjectImage: async (projectId, imageUri) => getEntry(projectId).autosave.storeImage(imageUri),

        /**
         * Resolves to `{ session, releaseSession }`. A project that is not open comes from `loadProject(projectId)`,
         * which resolves to `{ project, revision }`, with a `null` revision when the project is not stored.
         */
        async acquireSession(projectId, loadProject) {
            if (!entries.has(projectId)) {
                const loadResult = await loadProject(projectId);
                // A concurrent call may have opened the project during the load.
                if (!entries.has(projectId)) {
                    addEntry(loadResult);
                }
            }
            const entry = entries.get(projectId);
            entry.referenceCount++;

            function releaseSession() {
                entry.referenceCount--;
                closeIfUnused(entry);
            }
            return { session: entry.session, releaseSession };
        },

        /** Saves now. Rejects when the save fails, or when `session` has been closed. */
        async saveSession(session) {
            const projectId = session.getProject().id;
            const entry = entries.get(projectId);
            if (entry?.session !== session) {
                throw new Error(`session of project ${projectId} is closed`);
            }
            entry.autosave.flushChanges();
            if (entry.autosave.getSaveError()) {
                throw entry.autosave.getSaveError();
            }
        },

        /** Closes the project without saving, and returns the number of its last saved revision, if it was open. */
        discardSession(projectId) {
            const entry = entries.get(projectId);
            if (entry) {
                removeEntry(entry);
                saveEmitter.emitEvent();
            }
            return entry?.autosave.getRevisionNumber();
        },

        setIsInForeground(value) {
            isInForeground = value;
            // On return to the foreground, this retries a failed save: the user may have just freed some storage.
            flushAllChanges();
        },
    };
}
