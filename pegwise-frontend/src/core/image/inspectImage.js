import { imageDimensionsFromData } from 'image-dimensions';
import { IMAGE_ERROR_CODES, ImageError } from './ImageError.js';
import { MAX_INPUT_MEGAPIXELS, PIXELS_PER_MEGAPIXEL } from './imageLimits.js';
import { isImageComplete } from './isImageComplete.js';

// A HEIC file with transparency, such as a subject lifted from an iPhone photo, names one of these auxiliary types.
const HEIC_ALPHA_TYPE_PATTERN = /urn:mpeg:(hevc:2015:auxid:1|mpegB:cicp:systems:auxiliary:alpha)/;
const HEIC_METADATA_BYTE_COUNT = 16_384;

function hasHeicAlpha(bytes) {
    return HEIC_ALPHA_TYPE_PATTERN.test(String.fromCharCode(...bytes.subarray(0, HEIC_METADATA_BYTE_COUNT)));
}

/**
 * Returns `{ width, height, format, isOpaquePhoto }` from the header of an image, before EXIF orientation.
 * Throws an `ImageError` when `bytes` must not be passed to a decoder.
 */
export function inspectImage(bytes) {
    const { width, height, type: format } = imageDimensionsFromData(bytes) ?? {};
    if (!width || !height) {
        throw new ImageError(IMAGE_ERROR_CODES.undecodable, 'bytes have no PNG, JPEG, GIF, WebP, HEIC or AVIF header');
    }
    if (width * height > MAX_INPUT_MEGAPIXELS * PIXELS_PER_MEGAPIXEL) {
        throw new ImageError(
            IMAGE_ERROR_CODES.tooManyPixels,
            `image must have at most ${MAX_INPUT_MEGAPIXELS} megapixels, received ${width} x ${height}`,
        );
    }
    if (!isImageComplete(bytes, format)) {
        throw new ImageError(IMAGE_ERROR_CODES.truncated, `${format} data is truncated at ${bytes.length} bytes`);
    }
    const isOpaquePhoto = format === 'jpeg' || (format === 'heic' && !hasHeicAlpha(bytes));
    return { width, height, format, isOpaquePhoto };
}
