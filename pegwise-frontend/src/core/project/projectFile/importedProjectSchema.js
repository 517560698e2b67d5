import { isCatalogKit } from '../../catalog/kits.js';
import { convertHexToLab } from '../../color/convertHexToLab.js';
import { SOURCE_IMAGE_LIMITS } from '../../image/imageLimits.js';
import { projectSchema } from '../projectSchema.js';

// The largest brand has 291 colors.
const MAX_PALETTE_LENGTH = 1000;
const MAX_LAB_ERROR = 1;

// A code is not looked up in the catalog, so that a file with a later release's colors still opens.
const CODE_PATTERN = /^[A-Z\d-]+$/;

// Half a pixel of the largest image, as a fraction of it.
const CROP_TOLERANCE = 0.5 / SOURCE_IMAGE_LIMITS.maxDimension;

function isConsistentColor({ code, label, hex, lab }) {
    const hasMatchingLab = convertHexToLab(hex).every((value, index) => Math.abs(value - lab[index]) <= MAX_LAB_ERROR);
    return hasMatchingLab && CODE_PATTERN.test(code) && CODE_PATTERN.test(label);
}

function hasConsistentPalette({ brandId, palette }) {
    return (
        palette.length <= MAX_PALETTE_LENGTH &&
        new Set(palette.map(({ code }) => code)).size === palette.length &&
        palette.every((color) => color.brandId === brandId && isConsistentColor(color))
    );
}

function isSpanInsideImage(start, length) {
    return length >= CROP_TOLERANCE && start + length <= 1 + CROP_TOLERANCE;
}

function hasCropInsideImage({ imageAdjustments }) {
    if (!imageAdjustments) {
        return true;
    }
    const { x, y, width, height } = imageAdjustments.cropRect;
    return isSpanInsideImage(x, width) && isSpanInsideImage(y, height);
}

/** `projectSchema`, plus the relations between fields that the app maintains and a hand-edited file can break. */
export const importedProjectSchema = projectSchema
    .refine(isCatalogKit, 'brandId and kitId must name a kit in the catalog')
    .refine(
        hasConsistentPalette,
        `palette must have at most ${MAX_PALETTE_LENGTH} colors of brandId, each with a distinct code and the lab of its hex`,
    )
    .refine(hasCropInsideImage, 'imageAdjustments.cropRect must have an area and lie inside the image');
