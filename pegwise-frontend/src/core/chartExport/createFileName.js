// Letters, digits and their combining marks, in any script.
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const RESERVED_WINDOWS_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;
const FALLBACK_NAME = 'Pegwise';

// A code point takes at most 4 bytes, which leaves room for a suffix within the 255 bytes of a file name.
const MAX_CODE_POINT_COUNT = 50;

/** Returns a file name that is safe on every platform: the words of `projectName` joined by hyphens, then `suffix`. */
export function createFileName(projectName, suffix) {
    const truncatedName = Array.from(projectName).slice(0, MAX_CODE_POINT_COUNT).join('');
    const baseName = (truncatedName.match(WORD_PATTERN) ?? [FALLBACK_NAME]).join('-');
    return (RESERVED_WINDOWS_NAME_PATTERN.test(baseName) ? `${FALLBACK_NAME}-${baseName}` : baseName) + suffix;
}
