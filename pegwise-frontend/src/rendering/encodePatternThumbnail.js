import { resolveAppearance } from './appearance.js';
import { drawPattern } from './drawPattern.js';
import { renderImage } from './renderImage.js';

const DEFAULT_SIZE = 180;
const DEFAULT_PIXEL_RATIO = 2;

function renderThumbnail(
    pattern,
    { size = DEFAULT_SIZE, pixelRatio = DEFAULT_PIXEL_RATIO, ...appearanceOptions } = {},
) {
    const { region } = resolveAppearance(pattern, appearanceOptions);
    const cellSize = size / Math.max(region.width, region.height);
    const width = Math.max(1, Math.round(region.width * cellSize * pixelRatio));
    const height = Math.max(1, Math.round(region.height * cellSize * pixelRatio));

    return renderImage({ width, height }, (canvas) => {
        canvas.scale(width / (region.width * cellSize), height / (region.height * cellSize));
        drawPattern(canvas, pattern, { ...appearanceOptions, cellSize, pixelRatio });
    });
}

/**
 * Returns the PNG bytes of `pattern` on a transparent background. `options` has `size` (the longer side, in points),
 * `pixelRatio` and the options of `resolveAppearance`.
 */
export function encodePatternThumbnail(pattern, options) {
    const image = renderThumbnail(pattern, options);
    const bytes = image.encodeToBytes();
    image.dispose();
    return bytes;
}

/** Returns the PNG of `encodePatternThumbnail` as a data URI. */
export function createPatternThumbnailUri(pattern, options) {
    const image = renderThumbnail(pattern, options);
    const uri = `data:image/png;base64,${image.encodeToBase64()}`;
    image.dispose();
    return uri;
}
