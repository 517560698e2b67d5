const FILE_EXTENSION_PATTERN = /\.[a-z]\w*$/i;
const WORD_SEPARATOR_PATTERN = /[-_]+/g;

// A timestamp, a date, a hash, and the counters of cameras and browsers.
const GENERATED_NAME_PATTERNS = [
    /\d{5}/,
    /\d{4}-\d\d-\d\d/,
    /[\da-f]{12}/i,
    /^(img|dsc[fn]?|images?|photo|download|untitled)[\d\s_()-]*$/i,
];

/** Returns `fileName` as a project name, or `null` when software generated it. */
export function suggestProjectName(fileName) {
    const baseName = fileName.replace(FILE_EXTENSION_PATTERN, '');
    const name = (baseName.includes(' ') ? baseName : baseName.replace(WORD_SEPARATOR_PATTERN, ' ')).trim();
    if (name === '' || GENERATED_NAME_PATTERNS.some((pattern) => pattern.test(baseName))) {
        return null;
    }
    return name[0].toUpperCase() + name.slice(1);
}
