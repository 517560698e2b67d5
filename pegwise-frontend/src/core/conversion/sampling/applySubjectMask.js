import { getSampleIndices } from '../../math/getSampleIndices.js';
import { SUBJECT } from '../mask/maskValue.js';

const ALPHA_OFFSET = 3;

/** Returns a copy of `image` whose alpha is multiplied by `subjectMask`, which may have any resolution. */
export async function applySubjectMask({ width, height, data }, subjectMask, scheduler) {
    const maskValues = subjectMask.data;
    const maskColumns = getSampleIndices(subjectMask.width, width);
    const maskRows = getSampleIndices(subjectMask.height, height);
    const maskedData = new Uint8Array(data);
    await scheduler.runSteps(height, (y) => {
        const maskRowOffset = maskRows[y] * subjectMask.width;
        for (let x = 0; x < width; x++) {
            const maskValue = maskValues[maskRowOffset + maskColumns[x]];
            if (maskValue !== SUBJECT) {
                maskedData[(y * width + x) * 4 + ALPHA_OFFSET] *= maskValue / SUBJECT;
            }
        }
    });
    return { width, height, data: maskedData };
}
