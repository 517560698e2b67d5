import { getGoldenFraction, getQuantile, listIndices } from '../statistics.js';

// A limited count makes the cost grow with the width of the image instead of its area. A dense chart needs fewer.
const MAX_SCANLINE_COUNT = 160;
const MIN_SCANLINE_COUNT = 40;
const SUFFICIENT_EDGE_COUNT = 30_000;

// An edge changes luma by at least this much, and by this multiple of the noise. The noise is a low quantile of the
// change between adjacent pixels, because lines and codes cover half of a dense chart.
const MIN_EDGE_CONTRAST = 8;
const NOISE_MULTIPLE = 7;
const NOISE_QUANTILE = 0.3;
const NOISE_SAMPLES_PER_AXIS = 40;

function measureNoise({ sampleLuma, width, height }) {
    const columns = listIndices(1, width, NOISE_SAMPLES_PER_AXIS).map((column) => column - width / 2);
    const differences = listIndices(0, height, NOISE_SAMPLES_PER_AXIS).flatMap((y) =>
        columns.map((x) => Math.abs(sampleLuma(x + 0.5, y - height / 2) - sampleLuma(x - 0.5, y - height / 2))),
    );
    return getQuantile(differences, NOISE_QUANTILE);
}

/** An edge is a run of rising or falling luma, so a blurred edge has the same contrast as a sharp one. */
function findScanlineEdges({ sampleLuma, width }, y, minContrast) {
    const edges = [];
    const halfWidth = width / 2;
    let previousLuma = sampleLuma(0.5 - halfWidth, y);
    let runChange = 0;
    let runMoment = 0;
    for (let x = 1 - halfWidth; x < halfWidth; x++) {
        const luma = sampleLuma(x + 0.5, y);
        const change = luma - previousLuma;
        if (runChange !== 0 && change * runChange <= 0) {
            const contrast = runChange > 0 ? runChange : -runChange;
            if (contrast > minContrast) {
                edges.push({
                    x: runMoment / runChange,
                    polarity: runChange > 0 ? 1 : 0,
                    contrast,
                    // The logarithm keeps bold lines and text from outweighing faint lines.
                    weight: Math.log(contrast / minContrast),
                });
            }
            runChange = 0;
            runMoment = 0;
        }
        runChange += change;
        runMoment += change * x;
        previousLuma = luma;
    }
    return edges;
}

/**
 * Finds the edges that horizontal scanlines cross in `view`, which is `{ sampleLuma, width, height }`.
 * Returns the scan `{ width, height, scanlines: [{ y, edges }] }`, with coordinates from the center of the view.
 */
export async function scanEdges(view, scheduler) {
    const { width, height } = view;
    const minContrast = Math.max(MIN_EDGE_CONTRAST, NOISE_MULTIPLE * measureNoise(view));
    const scanlines = [];
    let edgeCount = 0;
    await scheduler.runSteps(MAX_SCANLINE_COUNT, (index) => {
        if (index < MIN_SCANLINE_COUNT || edgeCount < SUFFICIENT_EDGE_COUNT) {
            const y = Math.floor(getGoldenFraction(index) * height) + 0.5 - height / 2;
            const edges = findScanlineEdges(view, y, minContrast);
            scanlines.push({ y, edges });
            edgeCount += edges.length;
        }
    });
    return { width, height, scanlines: scanlines.sort((a, b) => a.y - b.y) };
}
