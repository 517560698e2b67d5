import { getPackedPixels } from '../sampling/getPackedPixels.js';
import { filterLines } from './filterLines.js';

const PASS_COUNT = 2;
// The sum of the differences of four 8-bit channels.
const MAX_DISTANCE = 4 * 255;

async function splitChannels(image, scheduler) {
    const { width, height } = image;
    const pixels = getPackedPixels(image);
    const [reds, greens, blues, alphas] = Array.from({ length: 4 }, () => new Float32Array(width * height));
    await scheduler.runSteps(height, (y) => {
        for (let index = y * width, endIndex = index + width; index < endIndex; index++) {
            const pixel = pixels[index];
            reds[index] = pixel & 0xff;
            greens[index] = (pixel >> 8) & 0xff;
            blues[index] = (pixel >> 16) & 0xff;
            alphas[index] = pixel >>> 24;
        }
    });
    return { width, height, reds, greens, blues, alphas };
}

/** Blends each pixel of a line into a running color. `weights` gives that color's share for each distance to it. */
function smoothLine({ reds, greens, blues, alphas }, weights, startIndex, step, pixelCount) {
    let red = reds[startIndex];
    let green = greens[startIndex];
    let blue = blues[startIndex];
    for (let index = startIndex + step, endIndex = startIndex + pixelCount * step; index !== endIndex; index += step) {
        const redOffset = red - reds[index];
        const greenOffset = green - greens[index];
        const blueOffset = blue - blues[index];
        const alphaOffset = alphas[index - step] - alphas[index];
        // Hermes does not inline Math.abs.
        const distance =
            (redOffset < 0 ? -redOffset : redOffset) +
            (greenOffset < 0 ? -greenOffset : greenOffset) +
            (blueOffset < 0 ? -blueOffset : blueOffset) +
            (alphaOffset < 0 ? -alphaOffset : alphaOffset);
        const pixelShare = 1 - weights[distance | 0];
        red -= pixelShare * redOffset;
        green -= pixelShare * greenOffset;
        blue -= pixelShare * blueOffset;
        reds[index] = red;
        greens[index] = green;
        blues[index] = blue;
    }
}

/**
 * Returns `{ width, height, reds, greens, blues, alphas }`: `image` smoothed over about `radius` pixels, but not across
 * edges stronger than `edgeDistance`. This is a recursive bilateral filter, so its cost does not depend on `radius`.
 */
export async function smoothColors(image, { radius, edgeDistance }, scheduler) {
    const channels = await splitChannels(image, scheduler.createStage(0, 0));
    const weights = Float32Array.from({ length: MAX_DISTANCE + 1 }, (_, distance) =>
        Math.exp(-1 / radius - (distance / edgeDistance) ** 2),
    );
    for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
        await filterLines(
            image,
            (startIndex, step, pixelCount) => smoothLine(channels, weights, startIndex, step, pixelCount),
            scheduler.createStage(passIndex / PASS_COUNT, (passIndex + 1) / PASS_COUNT),
        );
    }
    return channels;
}
