import { createLumaSampler } from '../pixelSamplers.js';

// The line lies within this distance of the cell boundary. The same margin excludes the crossing lines at its ends.
const MARGIN_CELLS = 0.15;
const MIN_MARGIN_PIXELS = 2;
const MAX_STEPS_PER_CELL = 40;

// Luma differences from the background: the largest beside the line, and the smallest on a dash.
const MAX_BACKGROUND_CONTRAST = 16;
const MIN_DASH_CONTRAST = 18;

// A gap has less than this share of the contrast of the strongest dash, and gaps cover at most this share of the side.
const MAX_GAP_CONTRAST_RATIO = 0.5;
const MAX_GAP_FRACTION = 0.8;

/**
 * Returns `(column, row) => boolean`: whether a dashed or dotted line runs along the left side of that cell. The
 * background must be equal on both sides of the line, which excludes text and round beads.
 */
export function createDashTest(image, { homography, pitch }) {
    const sampleLuma = createLumaSampler(image, homography);
    const margin = Math.max(MARGIN_CELLS, MIN_MARGIN_PIXELS / pitch);
    const step = 1 / Math.min(pitch, MAX_STEPS_PER_CELL);

    return (column, row) => {
        const backgroundLuma = sampleLuma(column + margin, row + 0.5);
        const getContrast = (x, y) => Math.abs(sampleLuma(column + x, row + y) - backgroundLuma);
        const lineContrasts = [];
        for (let y = margin; y <= 1 - margin; y += step) {
            if (Math.max(getContrast(-margin, y), getContrast(margin, y)) > MAX_BACKGROUND_CONTRAST) {
                return false;
            }
            let lineContrast = 0;
            for (let x = step - margin; x < margin; x += step) {
                lineContrast = Math.max(lineContrast, getContrast(x, y));
            }
            lineContrasts.push(lineContrast);
        }
        const dashContrast = Math.max(...lineContrasts);
        const gapCount = lineContrasts.filter((contrast) => contrast < MAX_GAP_CONTRAST_RATIO * dashContrast).length;
        return dashContrast >= MIN_DASH_CONTRAST && gapCount > 0 && gapCount <= MAX_GAP_FRACTION * lineContrasts.length;
    };
}
