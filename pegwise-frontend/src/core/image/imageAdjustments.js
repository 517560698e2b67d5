import { clampNumber } from '../math/clampNumber.js';

export const DEGREES_PER_QUARTER_TURN = 90;
const QUARTER_TURNS_PER_TURN = 4;

/** Adjustments apply in this order: clockwise rotation, flips, crop. `cropRect` is in fractions of the image. */
export const DEFAULT_ADJUSTMENTS = {
    quarterTurnCount: 0,
    isFlippedHorizontally: false,
    isFlippedVertically: false,
    cropRect: { x: 0, y: 0, width: 1, height: 1 },
};

export function getRotatedSize({ width, height }, quarterTurnCount) {
    return quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
}

function getMirroredStart(start, length) {
    return Math.max(0, 1 - start - length);
}

/** Turns the visible result a quarter turn clockwise. The crop keeps its content. */
export function rotateClockwise({ quarterTurnCount, isFlippedHorizontally, isFlippedVertically, cropRect }) {
    const { x, y, width, height } = cropRect;
    return {
        quarterTurnCount: (quarterTurnCount + 1) % QUARTER_TURNS_PER_TURN,
        isFlippedHorizontally: isFlippedVertically,
        isFlippedVertically: isFlippedHorizontally,
        cropRect: { x: getMirroredStart(y, height), y: x, width: height, height: width },
    };
}

export function flipHorizontally({ isFlippedHorizontally, cropRect, ...adjustments }) {
    return {
        ...adjustments,
        isFlippedHorizontally: !isFlippedHorizontally,
        cropRect: { ...cropRect, x: getMirroredStart(cropRect.x, cropRect.width) },
    };
}

export function flipVertically({ isFlippedVertically, cropRect, ...adjustments }) {
    return {
        ...adjustments,
        isFlippedVertically: !isFlippedVertically,
        cropRect: { ...cropRect, y: getMirroredStart(cropRect.y, cropRect.height) },
    };
}

/** Returns the crop in whole pixels of the rotated image. It is at least 1 x 1 and lies inside the image. */
export function getPixelCrop(imageSize, { quarterTurnCount, cropRect }) {
    const rotatedSize = getRotatedSize(imageSize, quarterTurnCount);
    const width = clampNumber(Math.round(cropRect.width * rotatedSize.width), 1, rotatedSize.width);
    const height = clampNumber(Math.round(cropRect.height * rotatedSize.height), 1, rotatedSize.height);
    return {
        originX: clampNumber(Math.round(cropRect.x * rotatedSize.width), 0, rotatedSize.width - width),
        originY: clampNumber(Math.round(cropRect.y * rotatedSize.height), 0, rotatedSize.height - height),
        width,
        height,
    };
}

/** Returns whether two adjustments give the same pixels from an image of `imageSize`. */
export function areAdjustmentsEquivalent(imageSize, a, b) {
    const cropA = getPixelCrop(imageSize, a);
    const cropB = getPixelCrop(imageSize, b);
    return (
        a.quarterTurnCount === b.quarterTurnCount &&
        a.isFlippedHorizontally === b.isFlippedHorizontally &&
        a.isFlippedVertically === b.isFlippedVertically &&
        Object.keys(cropA).every((name) => cropA[name] === cropB[name])
    );
}
