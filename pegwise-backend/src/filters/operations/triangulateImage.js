/* A point is `[x, y]` in fractions of the image size, and a triangle is three points. */
import Delaunator from 'delaunator';
import { getSquaredDistance } from '../raster/color.js';
import { createField, getColor } from '../raster/raster.js';
import { computeEdgeStrength } from './flow.js';
import { averageByLabel } from './regions.js';

const BORDER_FRACTIONS = [0, 0.25, 0.5, 0.75];
// The share of the triangles that each round of refinement splits.
const SPLIT_FRACTION = 0.15;
const MIN_POINT_DISTANCE = 0.016;
// Keeps a pixel center that lies on a shared side inside both triangles, despite rounding.
const SIDE_TOLERANCE = 1e-6;

function getDistance([x1, y1], [x2, y2]) {
    return Math.sqrt((x2 - x1) ** 2 + (y2 - y1) ** 2);
}

function isInsideSide(start, end, x, y) {
    return (end[0] - start[0]) * (y - start[1]) - (end[1] - start[1]) * (x - start[0]) <= SIDE_TOLERANCE;
}

function connectPoints(points) {
    const { triangles: pointIndices } = Delaunator.from(points);
    return Array.from({ length: pointIndices.length / 3 }, (_, triangleIndex) =>
        [0, 1, 2].map((cornerIndex) => points[pointIndices[triangleIndex * 3 + cornerIndex]]),
    );
}

/** Returns the field of `size` that holds the index of each pixel's triangle. */
export function rasterizeTriangles(triangles, size) {
    const labels = createField(size, () => 0);
    triangles.forEach((triangle, triangleIndex) => {
        const [pointA, pointB, pointC] = triangle.map(([x, y]) => [x * size.width - 0.5, y * size.height - 0.5]);
        const [left, top] = [0, 1].map((axis) => Math.ceil(Math.min(pointA[axis], pointB[axis], pointC[axis])));
        const [right, bottom] = [0, 1].map((axis) => Math.max(pointA[axis], pointB[axis], pointC[axis]));
        for (let y = top; y <= bottom; y++) {
            for (let x = left; x <= right; x++) {
                if (
                    isInsideSide(pointA, pointB, x, y) &&
                    isInsideSide(pointB, pointC, x, y) &&
                    isInsideSide(pointC, pointA, x, y)
                ) {
                    labels.data[y * size.width + x] = triangleIndex;
                }
            }
        }
    });
    return labels;
}

/** Returns a point on an edge inside each triangle, starting with the triangle that one flat color fits worst. */
function findSplitPoints(triangles, { image, importance, edgeStrength }) {
    const labels = rasterizeTriangles(triangles, image);
    const meanColors = averageByLabel(image, labels, triangles.length);
    const splits = triangles.map(() => ({ error: 0, score: 0, point: null }));
    labels.data.forEach((label, pixelIndex) => {
        const split = splits[label];
        split.error += importance.data[pixelIndex] * getSquaredDistance(meanColors[label], getColor(image, pixelIndex));
        const point = [
            ((pixelIndex % image.width) + 0.5) / image.width,
            (Math.floor(pixelIndex / image.width) + 0.5) / image.height,
        ];
        const cornerDistance = triangles[label].reduce((min, corner) => Math.min(min, getDistance(corner, point)), 1);
        const score = edgeStrength.data[pixelIndex] * cornerDistance ** 2;
        if (cornerDistance > MIN_POINT_DISTANCE && score > split.score) {
            Object.assign(split, { score, point });
        }
    });
    return splits
        .filter(({ point }) => point)
        .sort((splitA, splitB) => splitB.error - splitA.error)
        .map(({ point }) => point);
}

/** Returns the Delaunay triangles of about `pointCount` points, which lie on edges and are densest on detail. */
export function triangulateImage(image, importance, pointCount) {
    const rasters = { image, importance, edgeStrength: computeEdgeStrength(image) };
    const points = BORDER_FRACTIONS.flatMap((fraction) => [
        [fraction, 0],
        [1, fraction],
        [1 - fraction, 1],
        [0, 1 - fraction],
    ]);
    let previousCount = 0;
    while (points.length < pointCount && points.length > previousCount) {
        previousCount = points.length;
        const triangles = connectPoints(points);
        for (const point of findSplitPoints(triangles, rasters).slice(
            0,
            Math.ceil(triangles.length * SPLIT_FRACTION),
        )) {
            if (points.every((otherPoint) => getDistance(point, otherPoint) > MIN_POINT_DISTANCE)) {
                points.push(point);
            }
        }
    }
    return connectPoints(points);
}
