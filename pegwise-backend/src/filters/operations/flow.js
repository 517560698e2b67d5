/*
 * Filters that follow the direction of edges, after Kyprianidis and Kang, "Image and Video Abstraction by
 * Coherence-Enhancing Filtering" (2011).
 */
import { getGaussianWeight } from '../raster/math.js';
import { blurRaster, createField, createImage, getColor, getLightnessField, getPixelIndex } from '../raster/raster.js';

const TENSOR_SIGMA = 2.5;
const SHOCK_SIGMA = 1;
const SHOCK_RADIUS = 1.4;
// Differences of lightness under this value are noise, which the shock filter must not turn into edges.
const MIN_SHOCK_CONTRAST = 0.12;

function computeStructureTensor(image) {
    const { width, height, data } = image;
    return createImage(image, (pixelIndex, x, y) => {
        const leftOffset = (x > 0 ? pixelIndex - 1 : pixelIndex) * 3;
        const rightOffset = (x < width - 1 ? pixelIndex + 1 : pixelIndex) * 3;
        const topOffset = (y > 0 ? pixelIndex - width : pixelIndex) * 3;
        const bottomOffset = (y < height - 1 ? pixelIndex + width : pixelIndex) * 3;
        let sumXX = 0;
        let sumXY = 0;
        let sumYY = 0;
        for (let channelIndex = 0; channelIndex < 3; channelIndex++) {
            const gradientX = data[rightOffset + channelIndex] - data[leftOffset + channelIndex];
            const gradientY = data[bottomOffset + channelIndex] - data[topOffset + channelIndex];
            sumXX += gradientX * gradientX;
            sumXY += gradientX * gradientY;
            sumYY += gradientY * gradientY;
        }
        return [sumXX, sumXY, sumYY];
    });
}

/** Returns the field of the squared color gradient. */
export function computeEdgeStrength(image) {
    const { data } = computeStructureTensor(image);
    return createField(image, (pixelIndex) => data[pixelIndex * 3] + data[pixelIndex * 3 + 2]);
}

/** Returns `{ tangentX, tangentY }`: for each pixel, the unit vector along which the color changes least. */
export function computeFlow(image, sigma = TENSOR_SIGMA) {
    const tensor = blurRaster(computeStructureTensor(image), sigma);
    const pixelCount = image.width * image.height;
    const tangentX = new Float32Array(pixelCount);
    const tangentY = new Float32Array(pixelCount);
    for (let pixelIndex = 0; pixelIndex < pixelCount; pixelIndex++) {
        const [sumXX, sumXY, sumYY] = getColor(tensor, pixelIndex);
        const gradientAngle = Math.atan2(2 * sumXY, sumXX - sumYY) / 2;
        tangentX[pixelIndex] = -Math.sin(gradientAngle);
        tangentY[pixelIndex] = Math.cos(gradientAngle);
    }
    return { tangentX, tangentY };
}

/** Writes to `path` the pixel indices of the streamline from `startIndex`, and returns how many lie in the raster. */
function traceStreamline({ width, height }, { tangentX, tangentY }, startIndex, direction, path) {
    let x = (startIndex % width) + 0.5;
    let y = Math.floor(startIndex / width) + 0.5;
    let stepX = direction * tangentX[startIndex];
    let stepY = direction * tangentY[startIndex];
    for (let stepIndex = 0; stepIndex < path.length; stepIndex++) {
        x += stepX;
        y += stepY;
        if (x < 0 || y < 0 || x >= width || y >= height) {
            return stepIndex;
        }
        const pixelIndex = Math.floor(y) * width + Math.floor(x);
        // A tangent has no sign, so take the one that continues the previous step.
        const sign = stepX * tangentX[pixelIndex] + stepY * tangentY[pixelIndex] < 0 ? -1 : 1;
        stepX = sign * tangentX[pixelIndex];
        stepY = sign * tangentY[pixelIndex];
        path[stepIndex] = pixelIndex;
    }
    return path.length;
}

/** Blurs `raster` along the streamlines of `flow` (line integral convolution). */
export function smoothAlongFlow(raster, flow, sigma) {
    const { width, height, channelCount, data: source } = raster;
    const path = new Int32Array(Math.ceil(2 * sigma));
    const weights = Float32Array.from(path, (_, stepIndex) => getGaussianWeight(stepIndex + 1, sigma));
    const data = source.slice();
    for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
        const offset = pixelIndex * channelCount;
        let weightSum = 1;
        for (let direction = -1; direction <= 1; direction += 2) {
            const stepCount = traceStreamline(raster, flow, pixelIndex, direction, path);
            for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
                const weight = weights[stepIndex];
                weightSum += weight;
                for (let channelIndex = 0; channelIndex < channelCount; channelIndex++) {
                    data[offset + channelIndex] += weight * source[path[stepIndex] * channelCount + channelIndex];
                }
            }
        }
        for (let channelIndex = 0; channelIndex < channelCount; channelIndex++) {
            data[offset + channelIndex] /= weightSum;
        }
    }
    return { width, height, channelCount, data };
}

/** Makes soft edges sharp: a pixel takes the color of its neighbor on the side that faces away from the edge. */
function applyShockFilter(image, { tangentX, tangentY }) {
    const lightness = getLightnessField(image);
    const center = blurRaster(lightness, SHOCK_SIGMA).data;
    const surround = blurRaster(lightness, 2 * SHOCK_SIGMA).data;
    return createImage(image, (pixelIndex, x, y) => {
        const contrast = center[pixelIndex] - surround[pixelIndex];
        let sourceIndex = pixelIndex;
        if (Math.abs(contrast) > MIN_SHOCK_CONTRAST) {
            for (const distance of [-SHOCK_RADIUS, SHOCK_RADIUS]) {
                const neighborX = x + distance * tangentY[pixelIndex];
                const neighborY = y - distance * tangentX[pixelIndex];
                const neighborIndex = getPixelIndex(image, neighborX, neighborY);
                if ((lightness.data[neighborIndex] - lightness.data[sourceIndex]) * contrast > 0) {
                    sourceIndex = neighborIndex;
                }
            }
        }
        return getColor(image, sourceIndex);
    });
}

/** Turns texture such as fur and hair into strokes with sharp sides. `strokeSigma` sets their length. */
export function enhanceCoherence(image, { iterationCount, strokeSigma }) {
    const flow = computeFlow(image);
    let result = image;
    for (let iterationIndex = 0; iterationIndex < iterationCount; iterationIndex++) {
        result = applyShockFilter(smoothAlongFlow(result, flow, strokeSigma), flow);
    }
    return smoothAlongFlow(result, flow, SHOCK_SIGMA);
}
