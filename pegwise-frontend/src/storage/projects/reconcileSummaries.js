import { summarizeDamagedProject, summarizeProject } from './projectSummary.js';

/** Resolves to the summary of a project directory, or to `null` when it holds no committed project. */
async function resolveSummary(repository, projectId, cachedSummary) {
    const [newestNumber] = repository.listRevisionNumbers(projectId);
    if (newestNumber === undefined) {
        return null;
    }
    if (newestNumber === cachedSummary?.revisionNumber) {
        return cachedSummary;
    }
    try {
        const { project, revision } = await repository.loadProject(projectId);
        return summarizeProject(project, revision.number);
    } catch (error) {
        const isFirstManifestTruncated = newestNumber === 1 && error.cause instanceof SyntaxError;
        if (isFirstManifestTruncated && !cachedSummary) {
            return null;
        }
        throw error;
    }
}

/**
 * Resolves to the summaries of all stored projects, loading only those whose entry in `cachedSummaries` is missing or
 * stale. Deletes the directories that an interrupted creation or deletion left behind.
 */
export async function reconcileSummaries(repository, cachedSummaries, onProgress) {
    const cachedSummariesById = new Map(cachedSummaries.map((summary) => [summary.id, summary]));
    const projectIds = repository.listProjectIds();
    const summaries = [];
    for (const [projectIndex, projectId] of projectIds.entries()) {
        onProgress?.(projectIndex / projectIds.length);
        const cachedSummary = cachedSummariesById.get(projectId);
        try {
            const summary = await resolveSummary(repository, projectId, cachedSummary);
            if (summary) {
                summaries.push(summary);
            } else {
                repository.deleteProject(projectId);
            }
        } catch {
            summaries.push(summarizeDamagedProject(projectId, cachedSummary));
        }
    }
    return summaries;
}
