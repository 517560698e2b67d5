export function hasMarks(project) {
    return project.progress.includes(1);
}

/** Returns whether regenerating the pattern from its image loses nothing: it has an image, no edits and no marks. */
export function canRegeneratePattern(project) {
    return project.origin === 'image' && !project.hasManualEdits && !hasMarks(project);
}
