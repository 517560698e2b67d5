import { decodeProjectFile } from './decodeProjectFile.js';
import { ProjectFileError } from './ProjectFileError.js';

function parseJson(text) {
    try {
        // trimStart also removes a byte order mark, which JSON.parse rejects.
        return JSON.parse(text.trimStart());
    } catch (error) {
        throw new ProjectFileError('unrecognized', 'text must be JSON', { cause: error });
    }
}

/** Returns `{ project, images }` (see `decodeProjectFile`) from a file's `text`, or throws a `ProjectFileError`. */
export function parseProjectFile(text, projectId) {
    return decodeProjectFile(parseJson(text), projectId);
}
