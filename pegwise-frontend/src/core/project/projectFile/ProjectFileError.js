/** A project file that the app refuses. `code` is `'unrecognized'`, `'newerVersion'` or `'tooLarge'`. */
export class ProjectFileError extends Error {
    constructor(code, message, options) {
        super(message, options);
        this.name = 'ProjectFileError';
        this.code = code;
    }
}
