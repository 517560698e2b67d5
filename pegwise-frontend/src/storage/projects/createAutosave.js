import { createImageName } from './createImageName.js';

const AUTOSAVE_DELAY_MS = 800;

/**
 * Saves the committed changes of `session` within `AUTOSAVE_DELAY_MS`, or at once while `canDelaySave()` is false.
 * `storedRevision` is the revision that the session was loaded from, or `null` for a sample that is not stored.
 * `onSaveSettled` runs after every attempt. After a failure, the changes stay in the session for the next attempt.
 */
export function createAutosave({ repository, session, storedRevision, canDelaySave, onSaveSettled }) {
    let revision = storedRevision;
    let hasUnsavedChanges = false;
    let saveError = null;
    let timer = null;
    // Images that were copied in and that no revision names yet. A save in the meantime must not delete them.
    let pendingImageNames = [];

    /** Saves the unsaved changes now. A failure is reported by `getSaveError`, not thrown. */
    function flushChanges() {
        clearTimeout(timer);
        timer = null;
        if (!hasUnsavedChanges) {
            return;
        }
        try {
            // The previous revision stays as the fallback for a newest revision that becomes unreadable.
            const retainedFileNames = [...(revision?.fileNames ?? []), ...pendingImageNames];
            revision = repository.saveProject(session.getCommittedProject(), retainedFileNames);
            pendingImageNames = pendingImageNames.filter((fileName) => !revision.fileNames.includes(fileName));
            hasUnsavedChanges = false;
            saveError = null;
        } catch (error) {
            saveError = error;
        }
        onSaveSettled();
    }

    const unsubscribe = session.subscribe(() => {
        hasUnsavedChanges = true;
        if (canDelaySave()) {
            timer ??= setTimeout(flushChanges, AUTOSAVE_DELAY_MS);
        } else {
            flushChanges();
        }
    });

    return {
        flushChanges,
        getSaveError: () => saveError,
        getRevisionNumber: () => revision?.number ?? null,

        async storeImage(imageUri) {
            const fileName = createImageName(imageUri);
            pendingImageNames.push(fileName);
            await repository.copyImage(session.getProject().id, fileName, imageUri);
            return fileName;
        },

        stopSaving() {
            unsubscribe();
            clearTimeout(timer);
            hasUnsavedChanges = false;
        },
    };
}
