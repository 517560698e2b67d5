import { clampNumber } from '../math/clampNumber.js';

// A crop rectangle is in fractions of the image. `imageSize`, points and translations share any one unit.
// A handle is `{ x, y }`: -1 drags the left or top edge, 1 the right or bottom edge, and 0 neither.

const MIN_CROP_LENGTH = 32;
const HANDLE_TOUCH_RADIUS = 28;
const MOVE_HANDLE = { x: 0, y: 0 };

/**
 * Returns a crop with `aspectRatio` (width / height), as near to the center of `cropRect` as fits. It spans the same
 * fraction of the image on its larger axis, so a close crop stays close and switching ratios never shrinks it.
 */
export function fitCropRect(cropRect, aspectRatio, imageSize) {
    const fractionRatio = (aspectRatio * imageSize.height) / imageSize.width;
    const scale = Math.max(cropRect.width, cropRect.height);
    const width = scale * Math.min(1, fractionRatio);
    const height = scale * Math.min(1, 1 / fractionRatio);
    return {
        x: clampNumber(cropRect.x + (cropRect.width - width) / 2, 0, 1 - width),
        y: clampNumber(cropRect.y + (cropRect.height - height) / 2, 0, 1 - height),
        width,
        height,
    };
}

// The middle third always moves the crop, however small it is.
function findEdge(position, start, length) {
    const innerRadius = Math.min(HANDLE_TOUCH_RADIUS, length / 3);
    if (position < start - HANDLE_TOUCH_RADIUS || position > start + length + HANDLE_TOUCH_RADIUS) {
        return null;
    }
    if (position < start + innerRadius) {
        return -1;
    }
    return position > start + length - innerRadius ? 1 : 0;
}

/** Returns the handle under `point`, or `null` outside the crop. With an `aspectRatio`, only corners resize. */
export function findCropHandle(cropRect, point, { imageSize, aspectRatio }) {
    const x = findEdge(point.x, cropRect.x * imageSize.width, cropRect.width * imageSize.width);
    const y = findEdge(point.y, cropRect.y * imageSize.height, cropRect.height * imageSize.height);
    if (x === null || y === null) {
        return null;
    }
    return aspectRatio && (x === 0 || y === 0) ? MOVE_HANDLE : { x, y };
}

// One axis of a resize: the opposite edge stays fixed.
function createAxisResize(edge, start, length, offset, imageLength) {
    const end = Math.min(1, start + length);
    const maxLength = edge < 0 ? end : 1 - start;
    const minLength = Math.min(MIN_CROP_LENGTH / imageLength, length);
    return {
        maxLength,
        length: clampNumber(length + edge * offset, minLength, maxLength),
        getStart: (newLength) => (edge < 0 ? Math.max(0, end - newLength) : start),
    };
}

/** Returns `cropRect` after `handle` is dragged by `translation`. The result lies inside the image. */
export function dragCropRect(cropRect, handle, translation, { imageSize, aspectRatio }) {
    const offsetX = translation.x / imageSize.width;
    const offsetY = translation.y / imageSize.height;
    if (handle.x === 0 && handle.y === 0) {
        return {
            ...cropRect,
            x: clampNumber(cropRect.x + offsetX, 0, 1 - cropRect.width),
            y: clampNumber(cropRect.y + offsetY, 0, 1 - cropRect.height),
        };
    }

    const horizontal = createAxisResize(handle.x, cropRect.x, cropRect.width, offsetX, imageSize.width);
    const vertical = createAxisResize(handle.y, cropRect.y, cropRect.height, offsetY, imageSize.height);
    let width = horizontal.length;
    let height = vertical.length;
    if (aspectRatio) {
        const fractionRatio = (aspectRatio * imageSize.height) / imageSize.width;
        const meanWidth = (width + height * fractionRatio) / 2;
        width = Math.min(meanWidth, horizontal.maxLength, vertical.maxLength * fractionRatio);
        height = Math.min(width / fractionRatio, vertical.maxLength);
    }
    return { x: horizontal.getStart(width), y: vertical.getStart(height), width, height };
}
