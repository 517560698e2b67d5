/** Calls `filterLine(startIndex, step, pixelCount)` for each row and then each column, once in each direction. */
export function filterLines({ width, height }, filterLine, scheduler) {
    return scheduler.runSteps(height + width, (lineIndex) => {
        const [firstIndex, step, pixelCount] =
            lineIndex < height ? [lineIndex * width, 1, width] : [lineIndex - height, width, height];
        filterLine(firstIndex, step, pixelCount);
        filterLine(firstIndex + (pixelCount - 1) * step, -step, pixelCount);
    });
}
