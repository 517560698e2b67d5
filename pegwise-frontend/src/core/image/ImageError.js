export const IMAGE_ERROR_CODES = {
    fileTooLarge: 'fileTooLarge',
    tooManyPixels: 'tooManyPixels',
    truncated: 'truncated',
    undecodable: 'undecodable',
};

/** A file cannot be used as an image. `code` is one of `IMAGE_ERROR_CODES`. */
export class ImageError extends Error {
    constructor(code, message, options) {
        super(message, options);
        this.name = 'ImageError';
        this.code = code;
    }
}
