import sharp from 'sharp';
import { readPixels } from '../../../../dev/benchmarks/loadImages.js';
import {
    createGridHomography,
    createScaleHomography,
    invertHomography,
    projectPoint,
} from '../../../src/core/chartImport/homography.js';
import { getRectangleCorners } from '../../../src/core/chartImport/quadrilateral.js';

// Each distortion takes a chart `{ image, grid }` and returns a copy with the distorted pixels and their true grid.

const TABLE_RGBA = [150, 128, 104, 255];
const TABLE_MARGIN = 24;

function openOpaquePixels({ width, height, data }) {
    return sharp(data, { raw: { width, height, channels: 4 } }).flatten({ background: '#FFFFFF' });
}

function projectGrid(grid, homography) {
    return { ...grid, cornerPoints: grid.cornerPoints.map(({ x, y }) => projectPoint(homography, x, y)) };
}

export async function rescaleChart(chart, scale) {
    const width = Math.round(chart.image.width * scale);
    const height = Math.round(chart.image.height * scale);
    const scaling = createScaleHomography({ scaleX: width / chart.image.width, scaleY: height / chart.image.height });
    const image = await readPixels(openOpaquePixels(chart.image).resize(width, height, { fit: 'fill' }));
    return { ...chart, image, grid: projectGrid(chart.grid, scaling) };
}

export async function compressChart(chart, quality) {
    const jpegBytes = await openOpaquePixels(chart.image).jpeg({ quality }).toBuffer();
    return { ...chart, image: await readPixels(sharp(jpegBytes)) };
}

export async function cropChart(chart, region) {
    const image = await readPixels(openOpaquePixels(chart.image).extract(region));
    const translation = createScaleHomography({ offsetX: -region.left, offsetY: -region.top });
    return { ...chart, image, grid: projectGrid(chart.grid, translation) };
}

export async function coverChart(chart, { left, top, width, height }, color) {
    const input = { create: { width, height, channels: 4, background: color } };
    return { ...chart, image: await readPixels(openOpaquePixels(chart.image).composite([{ input, left, top }])) };
}

function warpPixels(source, { width, height, homography }) {
    const inverse = invertHomography(homography);
    const data = new Uint8ClampedArray(width * height * 4);
    const interpolateRow = (offset, fraction) =>
        source.data[offset] * (1 - fraction) + source.data[offset + 4] * fraction;
    for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
        const point = projectPoint(inverse, (pixelIndex % width) + 0.5, ((pixelIndex / width) | 0) + 0.5);
        const x = point.x - 0.5;
        const y = point.y - 0.5;
        const isOnPage = x >= 0 && y >= 0 && x < source.width - 1 && y < source.height - 1;
        const offset = ((y | 0) * source.width + (x | 0)) * 4;
        for (let channel = 0; channel < 4; channel++) {
            data[pixelIndex * 4 + channel] = isOnPage
                ? interpolateRow(offset + channel, x % 1) * (1 - (y % 1)) +
                  interpolateRow(offset + source.width * 4 + channel, x % 1) * (y % 1)
                : TABLE_RGBA[channel];
        }
    }
    return { width, height, data: new Uint8Array(data.buffer) };
}

/**
 * Shows the chart as a page on a table. `taperX` shortens the top side and `taperY` the left side, each by that
 * fraction, before the rotation by `rotationDegrees`.
 */
export async function warpChart(chart, { rotationDegrees = 0, taperX = 0, taperY = 0 }) {
    const { width: pageWidth, height: pageHeight } = chart.image;
    const angle = (rotationDegrees * Math.PI) / 180;
    const points = getRectangleCorners({ left: -0.5, top: -0.5, right: 0.5, bottom: 0.5 })
        .map(({ x, y }) => ({
            x: x * pageWidth * (y < 0 ? 1 - taperX : 1),
            y: y * pageHeight * (x < 0 ? 1 - taperY : 1),
        }))
        .map(({ x, y }) => ({
            x: x * Math.cos(angle) - y * Math.sin(angle),
            y: x * Math.sin(angle) + y * Math.cos(angle),
        }));
    const getHalfSize = (axis) => Math.ceil(Math.max(...points.map((point) => Math.abs(point[axis])))) + TABLE_MARGIN;
    const center = { x: getHalfSize('x'), y: getHalfSize('y') };
    const cornerPoints = points.map(({ x, y }) => ({ x: x + center.x, y: y + center.y }));
    const homography = createGridHomography({ columnCount: pageWidth, rowCount: pageHeight, cornerPoints });
    const page = await readPixels(openOpaquePixels(chart.image));
    const image = warpPixels(page, { width: center.x * 2, height: center.y * 2, homography });
    return { ...chart, image, grid: projectGrid(chart.grid, homography) };
}

/** Darkens the chart with the distance from its top left corner, by the fraction `falloff` at the opposite corner. */
export function shadeChart(chart, falloff) {
    const { width, height } = chart.image;
    const data = chart.image.data.map((value, index) => {
        const x = ((index >> 2) % width) / width;
        const y = (index >> 2) / width / height;
        return index % 4 === 3 ? value : value * (1 - (falloff * (x * x + y * y)) / 2);
    });
    return { ...chart, image: { width, height, data } };
}

/** Adds repeatable uniform noise from `-amplitude` to `amplitude` to each color channel. */
export function addChartNoise(chart, amplitude) {
    const data = new Uint8ClampedArray(chart.image.data);
    // The Park-Miller generator.
    let state = 1;
    for (let index = 0; index < data.length; index++) {
        state = (state * 48271) % 2147483647;
        data[index] += index % 4 === 3 ? 0 : ((2 * state) / 2147483647 - 1) * amplitude;
    }
    return { ...chart, image: { ...chart.image, data: new Uint8Array(data.buffer) } };
}

/** Imitates a phone photo of a printout: perspective, uneven light, sensor noise and JPEG compression. */
export async function photographChart(chart) {
    const warpedChart = await warpChart(chart, { rotationDegrees: -3, taperX: 0.1, taperY: 0.04 });
    return compressChart(addChartNoise(shadeChart(warpedChart, 0.35), 8), 85);
}
