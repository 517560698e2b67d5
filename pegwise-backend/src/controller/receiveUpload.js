import multer from 'multer';
import { MAX_IMAGE_BYTES } from '../config/limits.js';
import { RequestError } from '../service/RequestError.js';

const MAX_FIELD_COUNT = 10;
const MAX_FIELD_BYTES = 100;

// Without a destination, multer keeps the file in memory, so an interrupted request leaves nothing on disk.
const parseMultipartBody = multer({
    limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES },
}).single('image');

function convertUploadError({ code, field = 'body', message }) {
    return code === 'LIMIT_FILE_SIZE'
        ? new RequestError(413, 'image', `image must have at most ${MAX_IMAGE_BYTES} bytes`)
        : new RequestError(400, field, `${field}: ${message}`);
}

/** Middleware that sets `request.body` and `request.file` from a multipart body. */
export function receiveUpload(request, response, next) {
    parseMultipartBody(request, response, (error) => next(error && convertUploadError(error)));
}
