import { findMaskComponents } from './findMaskComponents.js';
import { BACKGROUND, SUBJECT } from './maskValue.js';

// A component of the subject smaller than this fraction of the largest one is noise.
const MIN_AREA_FRACTION = 0.1;
// A hole smaller than this fraction of the subject is a detail, such as an eye, even in the background's color.
const MIN_HOLE_FRACTION = 0.04;
// The width of the thickest drawn outline, as a fraction of the mask's longer side.
const MAX_OUTLINE_FRACTION = 0.04;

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

/**
 * Returns a function that tells whether only a thin line separates most rows of a component from `outerComponents`.
 * That is true of the inside of a drawn outline, also where the image border cuts it open.
 */
function createOutlineTest({ width, height }, outerComponents) {
    const outerMask = { width, data: new Uint8Array(width * height) };
    outerComponents.forEach((runs) => fillRuns(outerMask, runs, 1));
    const distance = Math.round(MAX_OUTLINE_FRACTION * Math.max(width, height));
    const isOuter = (x, y) => x >= 0 && x < width && outerMask.data[y * width + x] === 1;
    const isNearOuter = (x, y) => [-distance, distance].some((step) => isOuter(x + step, y) || isOuter(x, y + step));
    const isOutlinedRun = ({ y, startX, endX }) => isNearOuter(startX, y) || isNearOuter(endX - 1, y);
    return (runs) => runs.filter(isOutlinedRun).length > runs.length / 2;
}

/**
 * Adds each enclosed or outlined area to the subject, unless a Remove stroke is in it. With `hasChromaKey`,
 * color alone is reliable, so a large hole such as the inside of a handle stays open.
 */
export function fillHoles(mask, { maskStrokes, hasChromaKey }) {
    const { width, height } = mask;
    const isOnBorder = ({ y, startX, endX }) => y === 0 || y === height - 1 || startX === 0 || endX === width;
    const isInTopCorner = ({ y, startX, endX }) => y === 0 && (startX === 0 || endX === width);
    const components = findMaskComponents(mask, BACKGROUND);
    const outerComponents = components.filter((runs) => runs.some(isInTopCorner));
    const subjectArea = width * height - getArea(components.flat());
    const maxHoleArea = hasChromaKey ? MIN_HOLE_FRACTION * subjectArea : Infinity;
    const isFillableHole = (runs) => !runs.some(isOnBorder) && getArea(runs) < maxHoleArea;
    const isOutlined = createOutlineTest(mask, outerComponents);
    const hasRemoveStroke = createStrokeTest(mask, maskStrokes, 'remove');
    components
        .filter((runs) => !outerComponents.includes(runs) && !hasRemoveStroke(runs))
        .filter((runs) => isFillableHole(runs) || isOutlined(runs))
        .forEach((runs) => fillRuns(mask, runs, SUBJECT));
}

/** Removes each small detached component of the subject, unless a Keep stroke is in it. */
export function removeDetachedComponents(mask, maskStrokes) {
    const hasKeepStroke = createStrokeTest(mask, maskStrokes, 'keep');
    const components = findMaskComponents(mask, SUBJECT);
    const minArea = MIN_AREA_FRACTION * Math.max(...components.map(getArea));
    components
        .filter((runs) => getArea(runs) < minArea && !hasKeepStroke(runs))
        .forEach((runs) => fillRuns(mask, runs, BACKGROUND));
}
