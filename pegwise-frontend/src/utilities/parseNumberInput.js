const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}([, ]\d{3})+)$/;
const DECIMAL_PATTERN = /^(\d+[.,。]?\d*|[.,。]\d+)$/;

/**
 * Returns the number in `text`, or `null` when `text` is not a number within `range` (see core/project/limits.js).
 * Accepts surrounding spaces and full-width digits, thousands separators in an integer, and a decimal comma.
 */
export function parseNumberInput(text, { min, max, isDecimal = false }) {
    const normalizedText = text.normalize('NFKC').trim();
    if (!(isDecimal ? DECIMAL_PATTERN : INTEGER_PATTERN).test(normalizedText)) {
        return null;
    }
    const value = Number(normalizedText.replace(/[, 。]/g, isDecimal ? '.' : ''));
    return value >= min && value <= max ? value : null;
}
