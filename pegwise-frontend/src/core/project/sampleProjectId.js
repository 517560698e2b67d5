const SAMPLE_ID_PREFIX = 'sample-';

export function getSampleProjectId(designId) {
    return SAMPLE_ID_PREFIX + designId;
}

/** Returns the id of the gallery design that a sample shows, or `null` for a regular project. */
export function getSampleDesignId(projectId) {
    return projectId.startsWith(SAMPLE_ID_PREFIX) ? projectId.slice(SAMPLE_ID_PREFIX.length) : null;
}
