import { clampNumber } from '../../math/clampNumber.js';

// The setting `checkRulerMm` is the length at which the user's printer prints an uncorrected check ruler.

export const CHECK_RULER_MM = 50;
export const CHECK_RULER_MM_RANGE = { min: 40, max: 60, isDecimal: true };

/** Returns the factor that cancels the printer's scaling. */
export function getPrintScale(checkRulerMm) {
    return CHECK_RULER_MM / checkRulerMm;
}

/** Returns the next `checkRulerMm`, given `measuredMm` on a page that was already corrected for `checkRulerMm`. */
export function applyRulerMeasurement(checkRulerMm, measuredMm) {
    const { min, max } = CHECK_RULER_MM_RANGE;
    return clampNumber((checkRulerMm * measuredMm) / CHECK_RULER_MM, min, max);
}
