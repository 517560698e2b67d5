export const BYTES_PER_MEGABYTE = 1_000_000;
export const PIXELS_PER_MEGAPIXEL = 1_000_000;

/** The largest file that the app opens. */
export const MAX_INPUT_MEGABYTES = 100;
export const MAX_INPUT_MEGAPIXELS = 250;

/** The stored size of a source or finished photo. With both limits, every project fits a 40 MB project file. */
export const SOURCE_IMAGE_LIMITS = { maxDimension: 4096, maxByteCount: 8 * BYTES_PER_MEGABYTE };

/** The stored size of a cropped or cartoon image. */
export const CROPPED_IMAGE_LIMITS = { maxDimension: 2048, maxByteCount: 5 * BYTES_PER_MEGABYTE };

/** Every conversion decodes its image at this size, so the same options always give the same pattern. */
export const PATTERN_SOURCE_MAX_DIMENSION = 1024;
