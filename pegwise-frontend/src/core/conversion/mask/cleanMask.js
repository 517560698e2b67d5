import { findMaskComponents } from './findMaskComponents.js';
import { BACKGROUND, SUBJECT } from './maskValue.js';

// A piece of the subject smaller than this fraction of the largest piece is a speck.
const MIN_AREA_FRACTION = 0.1;

function getArea(runs) {
    return runs.reduce((area, { startX, endX }) => area + endX - startX, 0);
}

function fillRuns({ width, data }, runs, value) {
    runs.forEach(({ y, startX, endX }) => data.fill(value, y * width + startX, y * width + endX));
}

/** Returns a function that tells whether a component contains a point of a stroke with `mode`. */
function createStrokeTest({ width, height }, maskStrokes, mode) {
    const columnsByRow = Array.from({ length: height }, () => []);
    for (const { x, y } of maskStrokes.flatMap((stroke) => (stroke.mode === mode ? stroke.points : []))) {
        columnsByRow[Math.round(y * (height - 1))].push(Math.round(x * (width - 1)));
    }
    return (runs) => runs.some(({ y, startX, endX }) => columnsByRow[y].some((x) => startX <= x && x < endX));
}

/** Adds each enclosed area to the subject, whatever its color, unless a Remove stroke is in it. */
export function fillHoles(mask, maskStrokes) {
    const hasRemoveStroke = createStrokeTest(mask, maskStrokes, 'remove');
    const isOnBorder = ({ y, startX, endX }) => y === 0 || y === mask.height - 1 || startX === 0 || endX === mask.width;
    findMaskComponents(mask, BACKGROUND)
        .filter((runs) => !runs.some(isOnBorder) && !hasRemoveStroke(runs))
        .forEach((runs) => fillRuns(mask, runs, SUBJECT));
}

/** Removes each small detached piece of the subject, unless a Keep stroke is in it. */
export function removeDetachedComponents(mask, maskStrokes) {
    const hasKeepStroke = createStrokeTest(mask, maskStrokes, 'keep');
    const components = findMaskComponents(mask, SUBJECT);
    const minArea = MIN_AREA_FRACTION * Math.max(...components.map(getArea));
    components
        .filter((runs) => getArea(runs) < minArea && !hasKeepStroke(runs))
        .forEach((runs) => fillRuns(mask, runs, BACKGROUND));
}
