import { BACKGROUND, SUBJECT } from './maskValue.js';

function findRowRuns({ width, data }, y, value) {
    const row = data.subarray(y * width, (y + 1) * width);
    const otherValue = value === SUBJECT ? BACKGROUND : SUBJECT;
    const runs = [];
    let startX = row.indexOf(value);
    while (startX !== -1) {
        const otherX = row.indexOf(otherValue, startX);
        const endX = otherX === -1 ? width : otherX;
        runs.push({ y, startX, endX });
        startX = row.indexOf(value, endX);
    }
    return runs;
}

/**
 * Returns the 4-connected components of the pixels that equal `value`, each as its `{ y, startX, endX }` runs.
 * A mask has two values, so the native `indexOf` finds each run, where `createFloodSearch` would read every pixel.
 */
export function findMaskComponents(mask, value) {
    const componentByRun = new Map();

    function mergeComponents(first, second) {
        if (first !== second) {
            const [smaller, larger] = first.length < second.length ? [first, second] : [second, first];
            for (const run of smaller) {
                larger.push(run);
                componentByRun.set(run, larger);
            }
        }
    }

    let previousRuns = [];
    for (let y = 0; y < mask.height; y++) {
        const runs = findRowRuns(mask, y, value);
        for (const run of runs) {
            componentByRun.set(run, [run]);
            previousRuns
                .filter(({ startX, endX }) => startX < run.endX && run.startX < endX)
                .forEach((previousRun) => mergeComponents(componentByRun.get(run), componentByRun.get(previousRun)));
        }
        previousRuns = runs;
    }
    return [...new Set(componentByRun.values())];
}
