/**
 * Returns, for each cell along one axis, the first pixel that it overlaps and its overlap with each pixel from there.
 * An overlap is in units of 1 / `cellCount` pixel, so that it is an integer and sums are exact. The overlaps of a cell
 * add up to `pixelCount`.
 */
export function getCellSpans(pixelCount, cellCount) {
    return Array.from({ length: cellCount }, (_, cellIndex) => {
        const start = cellIndex * pixelCount;
        const end = start + pixelCount;
        const firstPixel = Math.floor(start / cellCount);
        const overlaps = [];
        for (let pixel = firstPixel; pixel * cellCount < end; pixel++) {
            overlaps.push(Math.min(end, (pixel + 1) * cellCount) - Math.max(start, pixel * cellCount));
        }
        return { firstPixel, overlaps };
    });
}
