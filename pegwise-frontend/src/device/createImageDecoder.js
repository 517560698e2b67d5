import { getAdjustmentActions, getDecodeDimension, getReductionActions } from '../core/image/imageActions.js';
import { DEFAULT_ADJUSTMENTS, getPixelCrop } from '../core/image/imageAdjustments.js';
import { IMAGE_ERROR_CODES, ImageError } from '../core/image/ImageError.js';
import {
    BYTES_PER_MEGABYTE,
    CROPPED_IMAGE_LIMITS,
    MAX_INPUT_MEGABYTES,
    PATTERN_SOURCE_MAX_DIMENSION,
    SOURCE_IMAGE_LIMITS,
} from '../core/image/imageLimits.js';
import { inspectImage } from '../core/image/inspectImage.js';
import { createTemporaryUri } from '../utilities/createTemporaryUri.js';
import { decodePixels, encodePixels } from './pixelCodec.js';

function getLongerSide({ width, height }) {
    return Math.max(width, height);
}

// JPEG drops transparency and blurs pixel art, so it is used only for large photos.
function getOutputFormat({ isOpaquePhoto }, outputSize) {
    return isOpaquePhoto && getLongerSide(outputSize) > PATTERN_SOURCE_MAX_DIMENSION ? 'jpeg' : 'png';
}

/**
 * Returns the image service. `manipulateImage` is the platform's part (see manipulateImage.js). An image file is
 * `{ uri, width, height }` of a temporary, upright PNG or JPEG without EXIF data, which the caller deletes.
 */
export function createImageDecoder({ fileStore, manipulateImage }) {
    async function readImageBytes(uri) {
        const byteCount = fileStore.getFileSize(uri);
        if (byteCount > MAX_INPUT_MEGABYTES * BYTES_PER_MEGABYTE) {
            throw new ImageError(
                IMAGE_ERROR_CODES.fileTooLarge,
                `file must have at most ${MAX_INPUT_MEGABYTES} MB, received ${byteCount} bytes`,
            );
        }
        return fileStore.readBytes(uri);
    }

    async function renderFile(uri, options) {
        try {
            return await manipulateImage(uri, options);
        } catch (cause) {
            throw new ImageError(IMAGE_ERROR_CODES.undecodable, `manipulateImage failed for ${uri}`, { cause });
        }
    }

    async function reduceToLimits(imageFile, format, limits) {
        const longerSide = getLongerSide(imageFile);
        if (longerSide <= limits.maxDimension && fileStore.getFileSize(imageFile.uri) <= limits.maxByteCount) {
            return imageFile;
        }
        try {
            const actions = getReductionActions(imageFile, Math.ceil(longerSide / 2));
            return await reduceToLimits(await renderFile(imageFile.uri, { actions, format }), format, limits);
        } finally {
            fileStore.deleteFile(imageFile.uri);
        }
    }

    return {
        /** Checks a file from outside the app, and returns it as an image file within `SOURCE_IMAGE_LIMITS`. */
        async importImage(uri) {
            const header = inspectImage(await readImageBytes(uri));
            const format = getOutputFormat(header, header);
            const maxDecodeDimension = getDecodeDimension(header, SOURCE_IMAGE_LIMITS.maxDimension);
            return reduceToLimits(await renderFile(uri, { maxDecodeDimension, format }), format, SOURCE_IMAGE_LIMITS);
        },

        /** Returns a new image file: the upright image at `uri` with `adjustments` applied, within `limits`. */
        async transformImage(uri, { adjustments = DEFAULT_ADJUSTMENTS, limits = CROPPED_IMAGE_LIMITS } = {}) {
            const header = inspectImage(await readImageBytes(uri));
            const cropSize = getPixelCrop(header, adjustments);
            const format = getOutputFormat(header, cropSize);
            const actions = [
                ...getAdjustmentActions(header, adjustments),
                ...getReductionActions(cropSize, limits.maxDimension),
            ];
            return reduceToLimits(await renderFile(uri, { actions, format }), format, limits);
        },

        /** Returns `{ width, height }` of the upright image at `uri`. */
        async getImageSize(uri) {
            const { width, height } = inspectImage(await readImageBytes(uri));
            return { width, height };
        },

        /** Returns `{ width, height, data }` in unpremultiplied sRGB, reduced to `maxDimension` and never enlarged. */
        async decodeImage(uri, { maxDimension }) {
            const bytes = await readImageBytes(uri);
            const actions = getReductionActions(inspectImage(bytes), maxDimension);
            if (actions.length === 0) {
                return decodePixels(bytes);
            }
            const reducedFile = await renderFile(uri, { actions, format: 'png' });
            try {
                return decodePixels(await fileStore.readBytes(reducedFile.uri));
            } finally {
                fileStore.deleteFile(reducedFile.uri);
            }
        },

        /** Returns the pixels of `image` as an image file within `CROPPED_IMAGE_LIMITS`. */
        async encodeImage(image) {
            const uri = createTemporaryUri(fileStore, 'png');
            fileStore.writeBytes(uri, encodePixels(image));
            return reduceToLimits({ uri, width: image.width, height: image.height }, 'png', CROPPED_IMAGE_LIMITS);
        },
    };
}
