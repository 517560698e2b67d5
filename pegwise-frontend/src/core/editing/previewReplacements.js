import { createProjectSession } from './createProjectSession.js';
import { replaceColors } from './replaceColors.js';

/** Returns the pattern that `replaceColors` would produce, and leaves `project` unchanged. */
export function previewReplacements(project, replacements, options) {
    const session = createProjectSession({
        ...project,
        cells: project.cells.slice(),
        progress: project.progress.slice(),
    });
    replaceColors(session, replacements, options);
    return session.getProject();
}
