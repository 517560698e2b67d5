import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { BYTES_PER_MEGABYTE } from '../../image/imageLimits.js';
import { ProjectFileError } from './ProjectFileError.js';

export const PROJECT_FILE_FORMAT = 'pegwise-project';
export const PROJECT_FILE_VERSION = 1;
export const PROJECT_FILE_SUFFIX = '.pegwise.json';
export const MAX_PROJECT_FILE_MEGABYTES = 40;

const MAX_BYTE_COUNT = MAX_PROJECT_FILE_MEGABYTES * BYTES_PER_MEGABYTE;

/** For each image field of a project, its key in the file's `images`. */
export const IMAGE_KEYS_BY_FIELD = {
    sourceUri: 'source',
    croppedUri: 'cropped',
    cartoonUri: 'cartoon',
    finishedPhotoUri: 'finishedPhoto',
};

/** The fields besides `id` that belong to one installation. A file omits them, and an import gives them these values. */
export const LOCAL_FIELD_DEFAULTS = {
    isSample: false,
    cartoonJobId: null,
    sourceUri: null,
    croppedUri: null,
    cartoonUri: null,
    finishedPhotoUri: null,
};

const IS_LATIN1 = true;

const bytesCodec = z.codec(z.base64(), z.instanceof(Uint8Array), {
    decode: (base64) => strToU8(atob(base64), IS_LATIN1),
    encode: (bytes) => btoa(strFromU8(bytes, IS_LATIN1)),
});

// The format is little-endian, as is every iOS and Android device.
const cellsCodec = z.codec(
    bytesCodec.refine((bytes) => bytes.length % Uint16Array.BYTES_PER_ELEMENT === 0, 'byte count must be even'),
    z.instanceof(Uint16Array),
    {
        decode: (bytes) => new Uint16Array(bytes.buffer),
        encode: (cells) => new Uint8Array(cells.buffer, cells.byteOffset, cells.byteLength),
    },
);

/** Converts a project's typed arrays to and from base64, and passes every other field through. */
export const binaryFieldsCodec = z.looseObject({
    cells: cellsCodec,
    progress: bytesCodec,
    conversionOptions: z.looseObject({ subjectMask: z.looseObject({ data: bytesCodec }).optional() }),
});

export function assertProjectFileSize(byteCount) {
    if (byteCount > MAX_BYTE_COUNT) {
        throw new ProjectFileError('tooLarge', `byteCount must be at most ${MAX_BYTE_COUNT}, received ${byteCount}`);
    }
}
