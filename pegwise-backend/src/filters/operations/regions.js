import { getSquaredDistance } from '../raster/color.js';
import { findMinimumIndex } from '../raster/math.js';
import { cv } from '../raster/openCv.js';
import { blurRaster, createField, createImage, mapValues, resizeRaster } from '../raster/raster.js';

const ANTIALIAS_SIGMA = 0.6;

/** Returns the indices of the pixels that share a side with `pixelIndex`. */
export function getNeighborIndices({ width, height }, pixelIndex) {
    const neighborIndices = [];
    const x = pixelIndex % width;
    if (x > 0) {
        neighborIndices.push(pixelIndex - 1);
    }
    if (x < width - 1) {
        neighborIndices.push(pixelIndex + 1);
    }
    if (pixelIndex >= width) {
        neighborIndices.push(pixelIndex - width);
    }
    if (pixelIndex < width * (height - 1)) {
        neighborIndices.push(pixelIndex + width);
    }
    return neighborIndices;
}

/** Returns each connected region of equal labels as `{ pixelIndices, borderIndices }`. The border lies outside it. */
export function findRegions(labels) {
    const isVisited = new Uint8Array(labels.data.length);

    function fillRegion(startIndex) {
        const pixelIndices = [startIndex];
        const borderIndices = [];
        isVisited[startIndex] = 1;
        for (const pixelIndex of pixelIndices) {
            for (const neighborIndex of getNeighborIndices(labels, pixelIndex)) {
                if (labels.data[neighborIndex] !== labels.data[startIndex]) {
                    borderIndices.push(neighborIndex);
                } else if (!isVisited[neighborIndex]) {
                    isVisited[neighborIndex] = 1;
                    pixelIndices.push(neighborIndex);
                }
            }
        }
        return { pixelIndices, borderIndices };
    }

    const regions = [];
    for (let pixelIndex = 0; pixelIndex < isVisited.length; pixelIndex++) {
        if (!isVisited[pixelIndex]) {
            regions.push(fillRegion(pixelIndex));
        }
    }
    return regions;
}

/**
 * Gives a region the label of its most similar neighbor when the cost is under `maxCost`, smallest region first.
 * The cost is the region's total importance times the squared color distance, so a large faint region is merged
 * before a small dark one, such as an eye.
 */
export function mergeRegions({ palette, labels }, importance, maxCost) {
    const data = labels.data.slice();
    const regions = findRegions(labels).filter(({ borderIndices }) => borderIndices.length > 0);
    regions.sort((regionA, regionB) => regionA.pixelIndices.length - regionB.pixelIndices.length);
    for (const { pixelIndices, borderIndices } of regions) {
        const label = data[pixelIndices[0]];
        const neighborLabels = [...new Set(borderIndices.map((index) => data[index]))].filter(
            (other) => other !== label,
        );
        const getDistance = (neighborLabel) => getSquaredDistance(palette[label], palette[neighborLabel]);
        const nearestLabel = neighborLabels[findMinimumIndex(neighborLabels, getDistance)] ?? label;
        const totalImportance = pixelIndices.reduce((sum, pixelIndex) => sum + importance.data[pixelIndex], 0);
        if (totalImportance * getDistance(nearestLabel) < maxCost) {
            for (const pixelIndex of pixelIndices) {
                data[pixelIndex] = nearestLabel;
            }
        }
    }
    return { palette, labels: { ...labels, data } };
}

/** Returns the antialiased image in which each pixel has the `palette` color of its label. */
export function paintLabels(palette, labels) {
    const image = createImage(labels, (pixelIndex) => palette[labels.data[pixelIndex]]);
    return blurRaster(image, ANTIALIAS_SIGMA);
}

/** Draws the regions at `size` with smooth borders: a pixel takes the color whose blurred mask is highest there. */
export function paintRegions({ palette, labels }, size, roundingSigma) {
    const bestCoverage = new Float32Array(size.width * size.height);
    const bestLabels = new Uint8Array(bestCoverage.length);
    for (let label = 0; label < palette.length; label++) {
        const mask = mapValues(labels, (value) => Number(value === label));
        const coverage = resizeRaster(blurRaster(mask, roundingSigma), size, cv.INTER_LINEAR).data;
        for (let pixelIndex = 0; pixelIndex < coverage.length; pixelIndex++) {
            if (coverage[pixelIndex] > bestCoverage[pixelIndex]) {
                bestCoverage[pixelIndex] = coverage[pixelIndex];
                bestLabels[pixelIndex] = label;
            }
        }
    }
    return paintLabels(palette, { width: size.width, height: size.height, data: bestLabels });
}

/** Returns the field that is 1 on a line of one pixel between different labels, and 0 elsewhere. */
export function findRegionBorders(labels) {
    const { width, data } = labels;
    return createField(labels, (index, x, y) =>
        Number((x > 0 && data[index] !== data[index - 1]) || (y > 0 && data[index] !== data[index - width])),
    );
}

/** Returns, for each label, the mean of each channel of `raster`. A label with no pixel gets zeros. */
export function averageByLabel({ channelCount, data }, labels, labelCount) {
    const means = Array.from({ length: labelCount }, () => new Array(channelCount).fill(0));
    const pixelCounts = new Uint32Array(labelCount);
    labels.data.forEach((label, pixelIndex) => {
        const mean = means[label];
        pixelCounts[label]++;
        for (let channelIndex = 0; channelIndex < channelCount; channelIndex++) {
            mean[channelIndex] +=
                (data[pixelIndex * channelCount + channelIndex] - mean[channelIndex]) / pixelCounts[label];
        }
    });
    return means;
}
