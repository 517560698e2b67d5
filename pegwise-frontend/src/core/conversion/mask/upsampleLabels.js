import { getSampleIndices } from '../../math/getSampleIndices.js';
import { readPixelLab } from './createLabImage.js';
import { BACKGROUND, SUBJECT } from './maskValue.js';

const SCALE = 2;
const WINDOW_RADIUS = 2;
// The squared color difference at which a neighbor's vote counts half.
const COLOR_VARIANCE = 100;

/** Returns the label that wins a vote among the pixels around `centerX` and `centerY`, weighted by color similarity. */
function findMajorityValue({ width, height, lab }, pixelLabels, centerX, centerY, color) {
    const lightness = color[0];
    const a = color[1];
    const b = color[2];
    const startX = Math.max(0, centerX - WINDOW_RADIUS);
    const endX = Math.min(width - 1, centerX + WINDOW_RADIUS);
    const endY = Math.min(height - 1, centerY + WINDOW_RADIUS);
    let voteSum = 0;
    for (let y = Math.max(0, centerY - WINDOW_RADIUS); y <= endY; y++) {
        for (let pixelIndex = y * width + startX; pixelIndex <= y * width + endX; pixelIndex++) {
            const deltaL = lab[pixelIndex * 3] - lightness;
            const deltaA = lab[pixelIndex * 3 + 1] - a;
            const deltaB = lab[pixelIndex * 3 + 2] - b;
            const weight = 1 / (COLOR_VARIANCE + deltaL * deltaL + deltaA * deltaA + deltaB * deltaB);
            voteSum += pixelLabels[pixelIndex] ? weight : -weight;
        }
    }
    return voteSum > 0 ? SUBJECT : BACKGROUND;
}

/**
 * Returns the mask of `regionLabels` at twice the analysis resolution. Pixels on the outline are decided again from the
 * source image (Kopf et al., "Joint Bilateral Upsampling", 2007).
 */
export async function upsampleLabels(image, { labImage, regionIndices }, regionLabels, scheduler) {
    const { width, height } = labImage;
    const mask = { width: width * SCALE, height: height * SCALE, data: new Uint8Array(width * height * SCALE ** 2) };
    const sourceColumns = getSampleIndices(image.width, mask.width);
    const sourceRows = getSampleIndices(image.height, mask.height);
    const pixelLabels = regionIndices.map((regionIndex) => regionLabels[regionIndex]);

    function refinePixel(x, y) {
        for (let maskY = y * SCALE; maskY < (y + 1) * SCALE; maskY++) {
            for (let maskX = x * SCALE; maskX < (x + 1) * SCALE; maskX++) {
                const color = readPixelLab(image.data, (sourceRows[maskY] * image.width + sourceColumns[maskX]) * 4);
                mask.data[maskY * mask.width + maskX] = findMajorityValue(labImage, pixelLabels, x, y, color);
            }
        }
    }

    await scheduler.runSteps(height, (y) => {
        const { data, width: maskWidth } = mask;
        for (let x = 0, pixelIndex = y * width; x < width; x++, pixelIndex++) {
            const label = pixelLabels[pixelIndex];
            const isOnOutline =
                (x > 0 && pixelLabels[pixelIndex - 1] !== label) ||
                (x < width - 1 && pixelLabels[pixelIndex + 1] !== label) ||
                (y > 0 && pixelLabels[pixelIndex - width] !== label) ||
                (y < height - 1 && pixelLabels[pixelIndex + width] !== label);
            if (isOnOutline) {
                refinePixel(x, y);
            } else if (label) {
                const offset = (y * maskWidth + x) * SCALE;
                data[offset] = SUBJECT;
                data[offset + 1] = SUBJECT;
                data[offset + maskWidth] = SUBJECT;
                data[offset + maskWidth + 1] = SUBJECT;
            }
        }
    });
    return mask;
}
