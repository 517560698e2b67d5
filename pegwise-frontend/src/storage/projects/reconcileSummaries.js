import { summarizeDamagedProject, summarizeProject } from './projectSummary.js';

/** Resolves to the summary of a project directory, or to `null` when the directory holds no committed project. */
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
        return isFirstManifestTruncated && !cachedSummary ? null : summarizeDamagedProject(projectId, cachedSummary);
    }
}

/**
 * Resolves to the summaries of all stored projects, loading only those whose entry in `cachedSummaries` is missing or
 * stale. Deletes the directories that an interrupted creation or deletion left behind.
 */
export async function reconcileSummaries(repository, cachedSummaries) {
    const cachedSummariesById = new Map(cachedSummaries.map((summary) => [summary.id, summary]));
    const summaries = [];
    for (const projectId of repository.listProjectIds()) {
        const summary = await resolveSummary(repository, projectId, cachedSummariesById.get(projectId));
        if (summary) {
            summaries.push(summary);
        } else {
            repository.deleteProject(projectId);
        }
    }
    return summaries;
}
