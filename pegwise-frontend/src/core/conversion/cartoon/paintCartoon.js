import { getLuma, packRgb } from '../../color/packedRgb.js';
import { getPackedPixels } from '../sampling/getPackedPixels.js';
import { createRowSampler } from './createRowSampler.js';
import { findNearestFillIndex } from './findFillColors.js';

// A fill is cached for each color with its channels reduced to 6 bits.
const FILL_CACHE_SIZE = 2 ** 18;
const UNKNOWN_FILL = -1;
// An outline reaches its full opacity at this multiple of the darkness where it starts.
const FULL_OUTLINE_RATIO = 1.6;
const OUTLINE_OPACITY = 0.72;
const WHITE_LUMA = 255;
const FULL_SHADE_DEPTH = 100;
const ALPHA_MASK = 0xff000000;

/** Turns a shaded yellow, which would match an olive bead, toward brown. */
function warmShadedYellow([red, green, blue]) {
    const yellowness = Math.max(Math.min(green - (red + blue) / 2, red - green), 0);
    const shift = yellowness * Math.min((WHITE_LUMA - red) / FULL_SHADE_DEPTH, 1);
    return [red + shift / 2, green - shift / 2, blue];
}

/** `exposure` is the gain on black, and falls to 1 on white. */
function gradeColor(color, { saturation, exposure }) {
    const luma = getLuma(packRgb(...color));
    const gain = exposure - ((exposure - 1) * luma) / WHITE_LUMA;
    return packRgb(...color.map((channel) => gain * luma + saturation * (channel - luma)));
}

function createFillLookup(fillColors, settings) {
    const fills = fillColors.map((color) => gradeColor(warmShadedYellow(color), settings));
    const cache = new Int32Array(FILL_CACHE_SIZE).fill(UNKNOWN_FILL);
    return function getFill(red, green, blue) {
        const key = ((red >> 2) << 12) | ((green >> 2) << 6) | (blue >> 2);
        if (cache[key] === UNKNOWN_FILL) {
            cache[key] = fills[findNearestFillIndex(fillColors, red, green, blue)];
        }
        return cache[key];
    };
}

/** Paints the flat colors and outlines of `analysis` over `image` with `opacity`. The alpha channel is unchanged. */
export async function paintCartoon(image, analysis, settings, scheduler) {
    const { minDarkness, opacity } = settings;
    const { width, height } = image;
    const { channels, darkness, fillColors } = analysis;
    const getFill = createFillLookup(fillColors, settings);
    const sampleRow = createRowSampler(channels, image);
    const cartoon = { width, height, data: new Uint8Array(image.data) };
    const pixels = getPackedPixels(cartoon);
    const outlineSlope = 1 / (minDarkness * (FULL_OUTLINE_RATIO - 1));
    const imageShare = 1 - opacity;

    await scheduler.runSteps(height, (y) => {
        const [reds, greens, blues, darknessRow] = [channels.reds, channels.greens, channels.blues, darkness].map(
            (values) => sampleRow(values, y),
        );
        for (let x = 0, index = y * width; x < width; x++, index++) {
            const fill = getFill(reds[x], greens[x], blues[x]);
            const outline = (darknessRow[x] - minDarkness) * outlineSlope;
            const fillShare = outline > 0 ? opacity * (1 - OUTLINE_OPACITY * Math.min(outline, 1)) : opacity;
            const pixel = pixels[index];
            const red = imageShare * (pixel & 0xff) + fillShare * (fill >> 16);
            const green = imageShare * ((pixel >> 8) & 0xff) + fillShare * ((fill >> 8) & 0xff);
            const blue = imageShare * ((pixel >> 16) & 0xff) + fillShare * (fill & 0xff);
            pixels[index] = (pixel & ALPHA_MASK) | (blue << 16) | (green << 8) | red;
        }
    });
    return cartoon;
}
