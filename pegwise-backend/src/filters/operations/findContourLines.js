import { cv, transformRaster } from '../raster/openCv.js';
import { mapColors, resizeRaster } from '../raster/raster.js';
import { computeFlow, smoothAlongFlow } from './flow.js';
import { widenLines } from './lines.js';

// OpenCV's median and Canny filters take bytes. These factors and offsets fit each CIELAB channel into one.
const BYTE_SCALES = [2.5, 1.7, 1.2];
const BYTE_OFFSETS = [0, 96, 112];
const MEDIAN_SIZE = 9;
const EDGE_SIGMA = 1.8;
const CANNY = { lowGradient: 52, highGradient: 120, apertureSize: 3 };
const MIN_SPAN = 55;
const FLOW_SIGMA = 5;
const STROKE_SIGMA = 2.5;

/** Writes 1 to `edges` on each Canny edge that spans at least `MIN_SPAN` pixels, and 0 elsewhere. */
function detectLongEdges(source, edges, createMat) {
    const [shapes, components, stats] = [createMat(), createMat(), createMat()];
    cv.medianBlur(source, shapes, MEDIAN_SIZE);
    cv.GaussianBlur(shapes, shapes, new cv.Size(0, 0), EDGE_SIGMA);
    cv.Canny(shapes, edges, CANNY.lowGradient, CANNY.highGradient, CANNY.apertureSize, true);
    const componentCount = cv.connectedComponentsWithStats(edges, components, stats, createMat());
    const spans = Array.from({ length: componentCount }, (_, index) =>
        Math.hypot(stats.intAt(index, cv.CC_STAT_WIDTH), stats.intAt(index, cv.CC_STAT_HEIGHT)),
    );
    edges.data.set(components.data32S.map((index) => Number(index > 0 && spans[index] >= MIN_SPAN)));
}

/** Returns the line field (see lines.js) of the contours around the large shapes of `canvas`. */
export function findContourLines(scene, canvas, lineWidth) {
    const image = resizeRaster(canvas, scene.image);
    const byteImage = mapColors(image, (color) =>
        color.map((value, channelIndex) => value * BYTE_SCALES[channelIndex] + BYTE_OFFSETS[channelIndex]),
    );
    const edges = transformRaster(byteImage, detectLongEdges, cv.CV_8U);
    const lines = widenLines(edges, lineWidth * scene.outlineWeight);
    return smoothAlongFlow(lines, computeFlow(image, FLOW_SIGMA), STROKE_SIGMA);
}
