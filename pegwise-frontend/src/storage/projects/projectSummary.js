import { z } from 'zod';
import { countBeads } from '../../core/inventory/countBeads.js';
import { getSampleDesignId } from '../../core/project/sampleProjectId.js';

/** What the app needs to know about a project without loading it. */
export const projectSummarySchema = z.object({
    id: z.string(),
    // `null` when the project is damaged, or when the summary includes changes that are not saved.
    revisionNumber: z.int().nullable(),
    isSample: z.boolean(),
    isDamaged: z.boolean(),
    name: z.string(),
    updatedAt: z.string(),
    widthCells: z.int(),
    heightCells: z.int(),
    colorCount: z.int(),
    beadCount: z.int(),
    markedCount: z.int(),
    cartoonJobId: z.string().nullable(),
});

export function summarizeProject(project, revisionNumber) {
    const { id, isSample, name, updatedAt, widthCells, heightCells, cartoonJobId } = project;
    const colorCounts = countBeads(project);
    return {
        id,
        revisionNumber,
        isSample,
        isDamaged: false,
        name,
        updatedAt,
        widthCells,
        heightCells,
        colorCount: colorCounts.length,
        beadCount: colorCounts.reduce((total, { beadCount }) => total + beadCount, 0),
        markedCount: colorCounts.reduce((total, { markedCount }) => total + markedCount, 0),
        cartoonJobId,
    };
}

/** Returns the summary of a project that has no valid revision. It keeps what `lastSummary` knew, if there is one. */
export function summarizeDamagedProject(projectId, lastSummary) {
    return {
        id: projectId,
        isSample: getSampleDesignId(projectId) !== null,
        name: '',
        updatedAt: '',
        widthCells: 0,
        heightCells: 0,
        colorCount: 0,
        beadCount: 0,
        markedCount: 0,
        cartoonJobId: null,
        ...lastSummary,
        revisionNumber: null,
        isDamaged: true,
    };
}
