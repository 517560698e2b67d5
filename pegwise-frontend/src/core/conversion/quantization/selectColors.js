const MAX_PASS_COUNT = 6;
// Rounding errors must not count as an improvement.
const MIN_COST_REDUCTION = 1e-6;

/** Records the nearest selected color of a sample, its cost, and the cost of the second nearest. */
function assignSample({ colorIndices, nearestSlots, nearestCosts, secondCosts }, costs, sampleIndex) {
    let nearestCost = Infinity;
    let secondCost = Infinity;
    for (let slot = 0; slot < colorIndices.length; slot++) {
        const cost = costs[colorIndices[slot]][sampleIndex];
        if (cost < nearestCost) {
            secondCost = nearestCost;
            nearestCost = cost;
            nearestSlots[sampleIndex] = slot;
        } else if (cost < secondCost) {
            secondCost = cost;
        }
    }
    nearestCosts[sampleIndex] = nearestCost;
    secondCosts[sampleIndex] = secondCost;
}

function createSelection(colorIndices, costs) {
    const sampleCount = costs[0].length;
    const selection = {
        colorIndices,
        nearestSlots: new Uint16Array(sampleCount),
        nearestCosts: new Float32Array(sampleCount),
        secondCosts: new Float32Array(sampleCount),
    };
    for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
        assignSample(selection, costs, sampleIndex);
    }
    return selection;
}

/** Returns the unlocked slot in which a color with `addedCosts` lowers the total cost most, or -1 if it does in none. */
function findBestSlot({ colorIndices, nearestSlots, nearestCosts, secondCosts }, addedCosts, lockedCount) {
    const removalCosts = colorIndices.map((_, slot) => (slot < lockedCount ? Infinity : 0));
    const sampleCount = addedCosts.length;
    let costReduction = 0;
    for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
        const addedCost = addedCosts[sampleIndex];
        const nearestCost = nearestCosts[sampleIndex];
        if (addedCost < nearestCost) {
            costReduction += nearestCost - addedCost;
        } else {
            const secondCost = secondCosts[sampleIndex];
            removalCosts[nearestSlots[sampleIndex]] += (addedCost < secondCost ? addedCost : secondCost) - nearestCost;
        }
    }
    const minRemovalCost = Math.min(...removalCosts);
    return costReduction - minRemovalCost > MIN_COST_REDUCTION ? removalCosts.indexOf(minRemovalCost) : -1;
}

function swapColor(selection, costs, slot, colorIndex) {
    const { colorIndices, secondCosts } = selection;
    const removedCosts = costs[colorIndices[slot]];
    const addedCosts = costs[colorIndex];
    colorIndices[slot] = colorIndex;
    secondCosts.forEach((secondCost, sampleIndex) => {
        if (removedCosts[sampleIndex] <= secondCost || addedCosts[sampleIndex] < secondCost) {
            assignSample(selection, costs, sampleIndex);
        }
    });
}

/**
 * Returns `colorLimit` of the colors of a cost table, the locked ones first, such that no exchange of one color lowers
 * the total cost. Method: FasterPAM, by Schubert and Rousseeuw (2021).
 */
export async function selectColors({ colors, costs }, { colorLimit, lockedCodes = [] }, scheduler) {
    const allIndices = colors.map((_, colorIndex) => colorIndex);
    const lockedIndices = allIndices.filter((colorIndex) => lockedCodes.includes(colors[colorIndex].code));
    const initialIndices = [...new Set([...lockedIndices, ...allIndices])].slice(0, colorLimit);
    const selection = createSelection(initialIndices, costs);

    let stepsSinceSwap = 0;
    await scheduler.runSteps(MAX_PASS_COUNT * colors.length, (stepIndex) => {
        const colorIndex = stepIndex % colors.length;
        stepsSinceSwap++;
        const hasConverged = stepsSinceSwap > colors.length;
        if (hasConverged || selection.colorIndices.includes(colorIndex)) {
            return;
        }
        const slot = findBestSlot(selection, costs[colorIndex], lockedIndices.length);
        if (slot >= 0) {
            swapColor(selection, costs, slot, colorIndex);
            stepsSinceSwap = 0;
        }
    });
    return selection.colorIndices.map((colorIndex) => colors[colorIndex]);
}
