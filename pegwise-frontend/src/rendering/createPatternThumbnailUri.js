import { resolveAppearance } from './appearance.js';
import { drawPattern } from './drawPattern.js';
import { renderImage } from './renderImage.js';

/** Returns `pattern` on a transparent background, as a PNG data URI. `size` is the longer side in points. */
export function createPatternThumbnailUri(pattern, { size, pixelRatio, ...appearanceOptions }) {
    const { region } = resolveAppearance(pattern, appearanceOptions);
    const cellSize = size / Math.max(region.width, region.height);
    const width = Math.max(1, Math.round(region.width * cellSize * pixelRatio));
    const height = Math.max(1, Math.round(region.height * cellSize * pixelRatio));

    const image = renderImage({ width, height }, (canvas) => {
        canvas.scale(width / (region.width * cellSize), height / (region.height * cellSize));
        drawPattern(canvas, pattern, { ...appearanceOptions, cellSize, pixelRatio });
    });
    const uri = `data:image/png;base64,${image.encodeToBase64()}`;
    image.dispose();
    return uri;
}
