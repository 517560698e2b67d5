const ALPHA_OFFSET = 3;
const SUBJECT_VALUE = 255;

function getMaskIndices(pixelCount, maskPixelCount) {
    return Array.from({ length: pixelCount }, (_, pixel) => Math.floor(((pixel + 0.5) * maskPixelCount) / pixelCount));
}

/** Returns a copy of `image` whose alpha is multiplied by `subjectMask`, which may have any resolution. */
export async function applySubjectMask({ width, height, data }, subjectMask, scheduler) {
    const maskValues = subjectMask.data;
    const maskColumns = getMaskIndices(width, subjectMask.width);
    const maskRows = getMaskIndices(height, subjectMask.height);
    const maskedData = new Uint8Array(data);
    await scheduler.runSteps(height, (y) => {
        const maskRowOffset = maskRows[y] * subjectMask.width;
        for (let x = 0; x < width; x++) {
            const maskValue = maskValues[maskRowOffset + maskColumns[x]];
            if (maskValue !== SUBJECT_VALUE) {
                maskedData[(y * width + x) * 4 + ALPHA_OFFSET] *= maskValue / SUBJECT_VALUE;
            }
        }
    });
    return { width, height, data: maskedData };
}
