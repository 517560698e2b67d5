import { getSmoothStep } from '../raster/math.js';
import { blurRaster, mapValues, resizeRaster } from '../raster/raster.js';
import { drawLines } from './lines.js';

const SILHOUETTE = { roundingSigma: 0.8, softness: 0.1, lineWidth: 3.5 };
// The value of a blurred step at one sigma inside its edge.
const OPACITY_AT_SIGMA = 0.84;

function findSilhouetteLine({ opacity, outlineWeight }) {
    const blurredOpacity = blurRaster(mapValues(opacity, Math.round), SILHOUETTE.lineWidth * outlineWeight);
    return mapValues(blurredOpacity, (value) => (1 - value) / (1 - OPACITY_AT_SIGMA));
}

/** Returns `{ image, opacity }`: `canvas` with its `lineFields` drawn, cut to the scene's outlined silhouette. */
export function finishArtwork(scene, canvas, lineFields, getInkColor) {
    const { roundingSigma, softness } = SILHOUETTE;
    const smoothOpacity = resizeRaster(blurRaster(scene.opacity, roundingSigma), canvas);
    return {
        image:
            scene.outlineWeight > 0
                ? drawLines(canvas, [...lineFields, findSilhouetteLine(scene)], getInkColor)
                : canvas,
        opacity: mapValues(smoothOpacity, (value) => getSmoothStep(0.5 - softness, 0.5 + softness, value)),
    };
}
