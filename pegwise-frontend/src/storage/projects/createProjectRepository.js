import {
    describeRevision,
    getManifestName,
    parseRevisionNumbers,
    readRevision,
    writeRevision,
} from './revisionFiles.js';

/**
 * Returns the repository of project directories. No file write is atomic on a phone, so a save never overwrites a
 * committed file: it adds a revision (see revisionFiles.js), and loading takes the newest one that is valid.
 */
export function createProjectRepository(fileStore) {
    const rootUri = `${fileStore.documentDirectoryUri}projects/`;
    const getDirectoryUri = (projectId) => `${rootUri}${projectId}/`;
    const getFileUri = (projectId, fileName) => getDirectoryUri(projectId) + fileName;
    const listFileNames = (projectId) => fileStore.listDirectory(getDirectoryUri(projectId));
    const listRevisionNumbers = (projectId) => parseRevisionNumbers(listFileNames(projectId));

    function deleteFiles(projectId, fileNames) {
        fileNames.forEach((fileName) => fileStore.deleteFile(getFileUri(projectId, fileName)));
    }

    return {
        getFileUri,
        listRevisionNumbers,
        listProjectIds: () => fileStore.listDirectory(rootUri),

        /** Resolves to `{ project, revision }`. Rejects when no revision is valid. */
        async loadProject(projectId) {
            const errors = [];
            for (const revisionNumber of listRevisionNumbers(projectId)) {
                try {
                    const project = await readRevision(fileStore, getDirectoryUri(projectId), revisionNumber);
                    return { project, revision: describeRevision(project, revisionNumber) };
                } catch (error) {
                    errors.push(error);
                }
            }
            throw new Error(`project ${projectId} has no valid revision`, { cause: errors[0] });
        },

        /**
         * Commits a new revision and returns it. Then deletes every file that is in neither that revision nor
         * `retainedFileNames`. The call is synchronous, so saves cannot overlap and need no timer to finish.
         */
        saveProject(project, retainedFileNames = []) {
            const existingFileNames = listFileNames(project.id);
            const [newestNumber = 0] = parseRevisionNumbers(existingFileNames);
            const revision = describeRevision(project, newestNumber + 1);
            writeRevision(fileStore, getDirectoryUri(project.id), revision.number, project);

            const usedFileNames = new Set([...revision.fileNames, ...retainedFileNames]);
            const unusedFileNames = existingFileNames.filter((fileName) => !usedFileNames.has(fileName));
            deleteFiles(project.id, unusedFileNames);
            return revision;
        },

        copyImage: (projectId, fileName, imageUri) => fileStore.copyFile(imageUri, getFileUri(projectId, fileName)),
        writeImage: (projectId, fileName, bytes) => fileStore.writeBytes(getFileUri(projectId, fileName), bytes),

        /**
         * Deletes the manifests first, and that of `currentNumber` last among them. An interruption therefore leaves
         * either the current revision or no revision, never an older one.
         */
        deleteProject(projectId, currentNumber = null) {
            const otherNumbers = listRevisionNumbers(projectId).filter((number) => number !== currentNumber);
            const orderedNumbers = currentNumber === null ? otherNumbers : [...otherNumbers, currentNumber];
            deleteFiles(projectId, orderedNumbers.map(getManifestName));
            fileStore.deleteDirectory(getDirectoryUri(projectId));
        },
    };
}
