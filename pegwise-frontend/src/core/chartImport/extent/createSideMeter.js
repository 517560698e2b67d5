import { createLumaSampler } from '../pixelSamplers.js';

// Noise rarely passes even this low threshold, because every test point must change in the same direction.
const MIN_CONTRAST = 2;

// Along a line the contrast is even, unlike in text or texture: the weakest point has this share of the strongest.
const MIN_CONTRAST_RATIO = 0.2;

// The test points span the side of a cell, apart from a margin at each end, where the crossing lines are.
const TEST_POINT_COUNT = 6;
const END_MARGIN_CELLS = 0.15;
const MIN_END_MARGIN_PIXELS = 1.5;

// How far a line may lie from its ideal position.
const SEARCH_RADIUS_CELLS = 0.12;

// In larger cells, edges are blurred over more pixels, so the samples move apart.
const MAX_STEPS_PER_CELL = 24;

/**
 * Returns `(column, row) => contrast` of the straight edge along the left side of that cell, or 0 without one.
 * A grid line and a change of color both count. A third argument ends the search at the first edge above that contrast.
 */
export function createSideMeter(image, { homography, pitch }) {
    const sampleLuma = createLumaSampler(image, homography);
    const step = 1 / Math.min(pitch, MAX_STEPS_PER_CELL);
    const stepCount = Math.ceil(SEARCH_RADIUS_CELLS / step);
    const margin = Math.max(END_MARGIN_CELLS, MIN_END_MARGIN_PIXELS / pitch);
    const pointCount = Math.min(TEST_POINT_COUNT, Math.ceil((1 - 2 * margin) * pitch) + 1);
    const pointSpacing = (1 - 2 * margin) / (pointCount - 1);

    function measureEdge(x, row) {
        let direction = 0;
        let minContrast = Infinity;
        let maxContrast = 0;
        for (let index = 0; index < pointCount; index++) {
            const y = row + margin + index * pointSpacing;
            const change = sampleLuma(x + step, y) - sampleLuma(x - step, y);
            direction ||= change < 0 ? -1 : 1;
            const contrast = change * direction;
            if (contrast < MIN_CONTRAST) {
                return 0;
            }
            minContrast = contrast < minContrast ? contrast : minContrast;
            maxContrast = contrast > maxContrast ? contrast : maxContrast;
        }
        return minContrast > MIN_CONTRAST_RATIO * maxContrast ? minContrast : 0;
    }

    return (column, row, sufficientContrast = Infinity) => {
        let contrast = 0;
        for (let stepIndex = -stepCount; stepIndex <= stepCount && contrast <= sufficientContrast; stepIndex++) {
            contrast = Math.max(contrast, measureEdge(column + stepIndex * step, row));
        }
        return contrast;
    };
}
