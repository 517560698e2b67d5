import { cv, transformRaster } from '../raster/openCv.js';
import { mapColors, mapValues } from '../raster/raster.js';
import { computeFlow, smoothAlongFlow } from './flow.js';
import { widenLines } from './lines.js';

// OpenCV's median and Canny filters take bytes. These factors and offsets fit the common CIELAB values into one.
const BYTE_SCALES = [2.1, 2.2, 1.5];
const BYTE_OFFSETS = [0, 90, 112];
const MEDIAN_SIZE = 9;
const EDGE_SIGMA = 1.8;
const CANNY = { lowGradient: 33, highGradient: 100, apertureSize: 3 };
const MIN_CONTOUR_LENGTH = 90;
const MIN_CONTOUR_IMPORTANCE = 10;
const FLOW_SIGMA = 5;
const STROKE_SIGMA = 2.5;

/** Writes to `labels` a number from 1 for each connected Canny edge, and 0 elsewhere. */
function labelEdges(source, labels, createMat) {
    const [shapes, edges] = [createMat(), createMat()];
    cv.medianBlur(source, shapes, MEDIAN_SIZE);
    cv.GaussianBlur(shapes, shapes, new cv.Size(0, 0), EDGE_SIGMA);
    cv.Canny(shapes, edges, CANNY.lowGradient, CANNY.highGradient, CANNY.apertureSize, true);
    cv.connectedComponents(edges, labels);
}

/** Returns the field that is 1 on the edges that are long and whose total importance is high, and 0 elsewhere. */
function selectContours(labels, importance) {
    const edges = [];
    labels.data.forEach((label, pixelIndex) => {
        edges[label] ??= { length: 0, importance: 0 };
        edges[label].length++;
        edges[label].importance += importance.data[pixelIndex];
    });
    const isContour = (edge) => edge.length >= MIN_CONTOUR_LENGTH && edge.importance >= MIN_CONTOUR_IMPORTANCE;
    return mapValues(labels, (label) => Number(label > 0 && isContour(edges[label])));
}

/** Returns the line field (see lines.js) of the contours around the scene's large shapes. */
export function findContourLines({ image, importance, outlineWeight }, lineWidth) {
    const byteImage = mapColors(image, (color) =>
        color.map((value, channelIndex) => value * BYTE_SCALES[channelIndex] + BYTE_OFFSETS[channelIndex]),
    );
    const contours = selectContours(transformRaster(byteImage, labelEdges, cv.CV_8U), importance);
    return smoothAlongFlow(
        widenLines(contours, lineWidth * outlineWeight),
        computeFlow(image, FLOW_SIGMA),
        STROKE_SIGMA,
    );
}
