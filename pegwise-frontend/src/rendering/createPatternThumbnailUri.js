import { shouldShadeCells } from './detailLevel.js';
import { drawPatternInSteps } from './drawPatternInSteps.js';
import { renderImageAsync } from './renderImage.js';

// Encoding is one call on the JavaScript thread, so the longer side is limited to about this.
const MAX_SIDE_PIXELS = 560;

/** Resolves to `pattern` on a transparent background as a PNG data URI, for display at `cellSize` points per cell. */
export async function createPatternThumbnailUri(pattern, { appearance, cellSize, pixelRatio, signal }) {
    const { region } = appearance;
    const cellPixels = Math.min(cellSize * pixelRatio, MAX_SIDE_PIXELS / Math.max(region.width, region.height));
    const options = shouldShadeCells({ appearance, cellSize })
        ? { ...appearance, cellSize: Math.ceil(cellPixels) }
        : { ...appearance, cellSize: cellPixels, view: 'flat' };
    const width = Math.max(1, Math.round(region.width * options.cellSize));
    const height = Math.max(1, Math.round(region.height * options.cellSize));

    const image = await renderImageAsync({ width, height }, (canvas) => {
        canvas.scale(width / (region.width * options.cellSize), height / (region.height * options.cellSize));
        return drawPatternInSteps(canvas, pattern, options, { signal });
    });
    const uri = `data:image/png;base64,${image.encodeToBase64()}`;
    image.dispose();
    return uri;
}
