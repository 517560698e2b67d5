import { createScheduler } from '../../scheduling/createScheduler.js';
import { computeDarkness } from './computeDarkness.js';
import { findFillColors } from './findFillColors.js';
import { paintCartoon } from './paintCartoon.js';
import { smoothColors } from './smoothColors.js';

/** The longer side, in pixels, of the image that the filter's settings are made for. */
export const CARTOON_ANALYSIS_SIZE = 256;

// Below this strength the cartoon is translucent, so the slider leaves the original gradually.
const OPAQUE_STRENGTH = 0.3;

function getSettings(strength) {
    const interpolateSetting = (weakValue, strongValue) => weakValue + strength * (strongValue - weakValue);
    return {
        radius: interpolateSetting(1, 6),
        edgeDistance: interpolateSetting(30, 85),
        colorCount: Math.round(interpolateSetting(28, 11)),
        saturation: interpolateSetting(1.05, 1.5),
        exposure: interpolateSetting(1.1, 1.45),
        minDarkness: interpolateSetting(0.08, 0.027),
        opacity: Math.min(strength / OPAQUE_STRENGTH, 1),
    };
}

/**
 * Returns `image` as flat colors with outlines. `strength` is from 0, which returns `image` itself, to 1.
 * Shapes and colors come from `analysisImage`, a copy of at most `CARTOON_ANALYSIS_SIZE` pixels, so a preview of that
 * copy and the result at full size look alike.
 */
export async function applyCartoonFilter(image, { strength, analysisImage = image, signal, onProgress }) {
    if (!(strength >= 0 && strength <= 1)) {
        throw new RangeError(`strength must be from 0 to 1, received ${strength}`);
    }
    if (strength === 0) {
        return image;
    }
    const scheduler = createScheduler({ signal, onProgress });
    const settings = getSettings(strength);
    const channels = await smoothColors(analysisImage, settings, scheduler.createStage(0, 0.25));
    const darkness = await computeDarkness(channels, scheduler.createStage(0.25, 0.35));
    const fillColors = await findFillColors(channels, settings.colorCount, scheduler.createStage(0.35, 0.45));
    return paintCartoon(image, { channels, darkness, fillColors }, settings, scheduler.createStage(0.45, 1));
}
