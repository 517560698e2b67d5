import { createScheduler } from '../../scheduling/createScheduler.js';
import { analyzeImage } from './analyzeImage.js';
import { fillHoles, removeDetachedComponents } from './cleanMask.js';
import { correctLabels, labelRegions } from './labelRegions.js';
import { paintStrokes } from './paintStrokes.js';
import { upsampleLabels } from './upsampleLabels.js';

const firstPassCache = new WeakMap();

async function runFirstPass(image, scheduler) {
    const analysis = await analyzeImage(image, scheduler.createStage(0, 0.8));
    return { analysis, automaticLabels: await labelRegions(analysis, scheduler.createStage(0.8, 1)) };
}

/**
 * Returns the `subjectMask` of `image`, guided by the Keep and Remove strokes in `maskStrokes`. The same arguments
 * always give the same mask. The work that no stroke affects is cached per `image` object.
 */
export async function segmentSubject(image, { maskStrokes = [], signal, onProgress } = {}) {
    const scheduler = createScheduler({ signal, onProgress });
    if (!firstPassCache.has(image)) {
        firstPassCache.set(image, await runFirstPass(image, scheduler.createStage(0, 0.7)));
    }
    const { analysis, automaticLabels } = firstPassCache.get(image);
    const regionLabels = await correctLabels(
        analysis,
        { automaticLabels, maskStrokes },
        scheduler.createStage(0.7, 0.8),
    );
    const mask = await upsampleLabels(image, analysis, regionLabels, scheduler.createStage(0.8, 0.95));
    const cleanupSteps = [
        () => paintStrokes(mask, maskStrokes),
        () => fillHoles(mask, { maskStrokes, hasChromaKey: analysis.chromaKeyIndices.length > 0 }),
        () => removeDetachedComponents(mask, maskStrokes),
    ];
    await scheduler.createStage(0.95, 1).runSteps(cleanupSteps.length, (stepIndex) => cleanupSteps[stepIndex]());
    return mask;
}
