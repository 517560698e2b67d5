import { createScheduler } from '../../scheduling/createScheduler.js';
import { analyzeImage } from './analyzeImage.js';
import { fillHoles, removeSmallComponents } from './cleanMask.js';
import { labelRegions } from './labelRegions.js';
import { paintStrokes } from './paintStrokes.js';
import { upsampleLabels } from './upsampleLabels.js';

const analysisCache = new WeakMap();

/**
 * Returns the `subjectMask` of `image`, guided by the Keep and Remove strokes in `maskStrokes`. The same arguments
 * always give the same mask. The work that no stroke affects is cached per `image` object.
 */
export async function segmentSubject(image, { maskStrokes = [], signal, onProgress } = {}) {
    const scheduler = createScheduler({ signal, onProgress });
    if (!analysisCache.has(image)) {
        analysisCache.set(image, await analyzeImage(image, scheduler.createStage(0, 0.6)));
    }
    const analysis = analysisCache.get(image);
    const regionLabels = await labelRegions(analysis, maskStrokes, scheduler.createStage(0.6, 0.8));
    const mask = await upsampleLabels(image, analysis, regionLabels, scheduler.createStage(0.8, 1));
    paintStrokes(mask, maskStrokes);
    fillHoles(mask, maskStrokes);
    removeSmallComponents(mask, maskStrokes);
    return mask;
}
