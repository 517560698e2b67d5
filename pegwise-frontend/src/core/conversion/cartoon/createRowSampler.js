import { clampNumber } from '../../math/clampNumber.js';

function getSourcePosition(outputIndex, outputCount, sourceCount) {
    return clampNumber(((outputIndex + 0.5) * sourceCount) / outputCount - 0.5, 0, sourceCount - 1);
}

/** Returns `sampleRow(values, y)`: row `y` of `values`, enlarged from `sourceSize` to `outputSize` bilinearly. */
export function createRowSampler(sourceSize, outputSize) {
    const { width, height } = sourceSize;
    if (width === outputSize.width && height === outputSize.height) {
        return (values, y) => values.subarray(y * width, (y + 1) * width);
    }
    const sourceXs = Float32Array.from({ length: outputSize.width }, (_, x) =>
        getSourcePosition(x, outputSize.width, width),
    );
    // The extra value is read, with a weight of 0, at the last column.
    const sourceRow = new Float32Array(width + 1);

    return function sampleRow(values, y) {
        const sourceY = getSourcePosition(y, outputSize.height, height);
        const topOffset = Math.floor(sourceY) * width;
        const bottomOffset = Math.ceil(sourceY) * width;
        const bottomShare = sourceY % 1;
        for (let x = 0; x < width; x++) {
            const topValue = values[topOffset + x];
            sourceRow[x] = topValue + bottomShare * (values[bottomOffset + x] - topValue);
        }
        const row = new Float32Array(outputSize.width);
        for (let x = 0, columnCount = outputSize.width; x < columnCount; x++) {
            const sourceX = sourceXs[x];
            const leftX = sourceX | 0;
            const leftValue = sourceRow[leftX];
            row[x] = leftValue + (sourceX - leftX) * (sourceRow[leftX + 1] - leftValue);
        }
        return row;
    };
}
