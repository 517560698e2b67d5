import { clampNumber } from '../../math/clampNumber.js';
import { runStages } from '../runStages.js';
import { averageBlocks } from './averageBlocks.js';
import { estimateBleed, removeBleed } from './colorBleed.js';
import { estimateDeviation, removeNoise } from './colorNoise.js';

const REFINEMENT_COUNT = 3;
// With more colors, as in a pixelated photo, there is no palette to recover.
const MAX_SPRITE_COLOR_COUNT = 128;
// A wrong merge raises the estimated deviation, which without these limits would cause more merges.
const MIN_DEVIATION_FRACTION = 0.8;
const MAX_ESTIMATED_DEVIATION = 2.5;

/** The JPEG values fit sprites that were saved at qualities of 60 to 90. */
function getTypicalDistortion({ columns: { size }, isInterpolated }) {
    return isInterpolated
        ? { deviation: 2, bleed: { luma: 0, chroma: 0 } }
        : { deviation: 0.35 + 6.5 / size, bleed: { luma: 0, chroma: 0.3 / size } };
}

/**
 * Returns the color grid of a sprite from the `blocks` of its enlarged image. Lossy storage mixes adjacent blocks and
 * adds noise, so the sprite and that distortion are then estimated in turn, each from the other.
 */
export async function sampleBlockColors(image, blocks, scheduler) {
    const observedGrid = await averageBlocks(image, blocks, scheduler.createStage(0, 0.4));
    if (blocks.isLossless) {
        return observedGrid;
    }
    const distortion = getTypicalDistortion(blocks);
    const minDeviation = MIN_DEVIATION_FRACTION * distortion.deviation;
    const maxDeviation = Math.max(distortion.deviation, MAX_ESTIMATED_DEVIATION);

    async function refineEstimate(estimate, stage) {
        const unmixedGrid = await removeBleed(
            observedGrid,
            estimate.spriteGrid,
            estimate.bleed,
            stage.createStage(0, 0.3),
        );
        const spriteGrid = await removeNoise(unmixedGrid, estimate.deviation, stage.createStage(0.3, 0.6));
        const bleed = await estimateBleed(observedGrid, spriteGrid, stage.createStage(0.6, 0.9));
        const deviation = await estimateDeviation(unmixedGrid, spriteGrid, stage.createStage(0.9, 1));
        return { spriteGrid, bleed, deviation: clampNumber(deviation, minDeviation, maxDeviation) };
    }

    const firstEstimate = await refineEstimate(
        { spriteGrid: observedGrid, ...distortion },
        scheduler.createStage(0.4, 0.6),
    );
    if (new Set(firstEstimate.spriteGrid.colors).size > MAX_SPRITE_COLOR_COUNT) {
        return observedGrid;
    }
    const refinements = Array(REFINEMENT_COUNT).fill(refineEstimate);
    const { spriteGrid } = await runStages(firstEstimate, scheduler.createStage(0.6, 1), refinements);
    return spriteGrid;
}
