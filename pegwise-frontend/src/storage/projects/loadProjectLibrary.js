import uuid from 'react-native-uuid';
import { PROJECT_IMAGE_FIELDS, projectSchema } from '../../core/project/projectSchema.js';
import { getSampleDesignId } from '../../core/project/sampleProjectId.js';
import { createImageName } from './createImageName.js';
import { createProjectRepository } from './createProjectRepository.js';
import { createSessionPool } from './createSessionPool.js';
import { loadProjectIndex } from './loadProjectIndex.js';
import { summarizeDamagedProject, summarizeProject } from './projectSummary.js';

/** Copies each distinct URI of `imageUris` into the project's directory, and resolves to the project's image fields. */
async function copyImages(repository, projectId, imageUris) {
    const fileNamesByUri = new Map();
    for (const imageUri of new Set(Object.values(imageUris).filter(Boolean))) {
        fileNamesByUri.set(imageUri, createImageName(imageUri));
        await repository.copyImage(projectId, fileNamesByUri.get(imageUri), imageUri);
    }
    return Object.fromEntries(
        PROJECT_IMAGE_FIELDS.map((field) => [field, fileNamesByUri.get(imageUris[field]) ?? null]),
    );
}

/** Resolves to the library of all projects: their summaries, their sessions and the operations on whole projects. */
export async function loadProjectLibrary(fileStore, { onProgress } = {}) {
    const repository = createProjectRepository(fileStore);
    const index = await loadProjectIndex(repository, onProgress);
    const { acquireSession, discardSession, ...sessionPool } = createSessionPool({ repository, index });

    const getProjectImageUri = (project, fileName) => repository.getFileUri(project.id, fileName);

    /** Returns the absolute URI for each image field that `project` fills. */
    function getProjectImageUris(project) {
        const filledFields = PROJECT_IMAGE_FIELDS.filter((field) => project[field]);
        return Object.fromEntries(filledFields.map((field) => [field, getProjectImageUri(project, project[field])]));
    }

    async function loadProject(projectId) {
        const summary = index.findSummary(projectId);
        try {
            return await repository.loadProject(projectId);
        } catch (error) {
            // A changed summary means that the project was saved or deleted during the load, and is not damaged.
            if (summary && summary === index.findSummary(projectId)) {
                index.setSummary(summarizeDamagedProject(projectId, summary));
            }
            throw error;
        }
    }

    /** Stores a new project with copies of `imageUris` (`{ sourceUri, … }`, absolute). A failure leaves no file. */
    async function addProject(fields, imageUris = {}) {
        const projectId = projectSchema.shape.id.parse(fields.id);
        if (index.findSummary(projectId)) {
            throw new Error(`id must not be that of a stored project, received ${projectId}`);
        }
        try {
            const project = projectSchema.parse({ ...fields, ...(await copyImages(repository, projectId, imageUris)) });
            const revision = repository.saveProject(project);
            index.setSummary(summarizeProject(project, revision.number));
            return project;
        } catch (error) {
            repository.deleteProject(projectId);
            throw error;
        }
    }

    /** Resolves to the project's current state, unsaved changes included, without opening it. */
    async function readProject(projectId) {
        return sessionPool.findSession(projectId)?.getCommittedProject() ?? (await loadProject(projectId)).project;
    }

    /**
     * Resolves to `{ session, releaseSession }`. A sample that is not stored comes from `createSample(designId)`,
     * which resolves to `{ project, imageBytes }`. The sample's first change stores it.
     */
    function openProject(projectId, createSample) {
        const designId = getSampleDesignId(projectId);
        if (designId === null || index.findSummary(projectId)) {
            return acquireSession(projectId, loadProject);
        }
        return acquireSession(projectId, async () => {
            const { project, imageBytes } = await createSample(designId);
            // If the sample never changes, its directory has no manifest, and the next launch deletes it.
            repository.writeImage(projectId, project.sourceUri, imageBytes);
            return { project, revision: null };
        });
    }

    return {
        ...sessionPool,
        getSummaries: index.getSummaries,
        findSummary: index.findSummary,
        subscribeToSummaries: index.subscribe,
        getProjectImageUri,
        getProjectImageUris,
        addProject,
        readProject,
        openProject,

        async renameProject(projectId, name) {
            const { session, releaseSession } = await acquireSession(projectId, loadProject);
            session.updateProject({ name });
            releaseSession();
        },

        /** Stores a copy with a new id. The copy of a sample is a regular project. */
        async duplicateProject(projectId, name, createSample) {
            const { session, releaseSession } = await openProject(projectId, createSample);
            const project = session.getCommittedProject();
            releaseSession();
            const timestamp = new Date().toISOString();
            return addProject(
                { ...project, id: uuid.v4(), name, isSample: false, createdAt: timestamp, updatedAt: timestamp },
                getProjectImageUris(project),
            );
        },

        /** Deletes the project with its unsaved changes. For a sample, this is a reset. */
        deleteProject(projectId) {
            const revisionNumber = discardSession(projectId) ?? index.findSummary(projectId)?.revisionNumber;
            repository.deleteProject(projectId, revisionNumber);
            index.removeSummary(projectId);
        },
    };
}
