import { ImageError } from '../../image/ImageError.js';
import { SOURCE_IMAGE_LIMITS } from '../../image/imageLimits.js';
import { ProjectFileError } from './ProjectFileError.js';

// An image is decoded only to validate it.
const VALIDATION_MAX_DIMENSION = 16;

async function isUsableImage(uri, imageDecoder) {
    try {
        // Compare shows a stored image at full size, and Android crashes when it draws a bitmap over 100 MB.
        const { width, height } = await imageDecoder.getImageSize(uri);
        if (Math.max(width, height) > SOURCE_IMAGE_LIMITS.maxDimension) {
            return false;
        }
        await imageDecoder.decodeImage(uri, { maxDimension: VALIDATION_MAX_DIMENSION });
        return true;
    } catch (error) {
        if (error instanceof ImageError) {
            return false;
        }
        throw error;
    }
}

/** Rejects with a `ProjectFileError` unless a project file may hold the image at `uri`. Import and export both check. */
export async function assertProjectFileImage(uri, imageDecoder) {
    if (!(await isUsableImage(uri, imageDecoder))) {
        throw new ProjectFileError(
            'unrecognized',
            `uri must be a decodable image of at most ${SOURCE_IMAGE_LIMITS.maxDimension} px a side, received ${uri}`,
        );
    }
}
