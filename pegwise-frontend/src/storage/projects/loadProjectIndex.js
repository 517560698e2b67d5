import { z } from 'zod';
import { createEmitter } from '../../core/scheduling/createEmitter.js';
import { createValueRepository } from '../createValueRepository.js';
import { projectSummarySchema } from './projectSummary.js';
import { reconcileSummaries } from './reconcileSummaries.js';

const indexCache = createValueRepository({
    key: 'projectIndex',
    version: 1,
    schema: z.array(projectSummarySchema),
    createDefaultValue: () => [],
});

// ISO timestamps sort as text. The id breaks a tie, so that the order is the same at every launch.
function compareNewestFirst(a, b) {
    const field = a.updatedAt === b.updatedAt ? 'id' : 'updatedAt';
    return a[field] < b[field] ? 1 : -1;
}

/** Resolves to the observable list of project summaries, most recently changed first. */
export async function loadProjectIndex(repository, onProgress) {
    const emitter = createEmitter();
    let summaries;

    function replaceSummaries(nextSummaries) {
        summaries = nextSummaries.sort(compareNewestFirst);
        emitter.emitEvent();
        indexCache.saveValue(summaries).catch(() => {
            // Nothing is lost: the next launch rebuilds each stale summary from its project's directory.
        });
    }

    const getOtherSummaries = (projectId) => summaries.filter(({ id }) => id !== projectId);

    replaceSummaries(await reconcileSummaries(repository, await indexCache.loadValue(), onProgress));
    return {
        subscribe: emitter.subscribe,
        getSummaries: () => summaries,
        findSummary: (projectId) => summaries.find(({ id }) => id === projectId),
        setSummary: (summary) => replaceSummaries([summary, ...getOtherSummaries(summary.id)]),
        removeSummary: (projectId) => replaceSummaries(getOtherSummaries(projectId)),
    };
}
