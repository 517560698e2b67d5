/** Ignores case, character width, spaces and the zero padding of numbers, so that "ａ 03" finds A3. */
function normalizeSearchText(text) {
    return text
        .normalize('NFKC')
        .toLowerCase()
        .replace(/\s/g, '')
        .replace(/(^|\D)0+(\d)/g, '$1$2');
}

/** Returns the `colors` whose code, label or name contains `query`, with exact matches first. */
export function searchColors(colors, query) {
    const searchText = normalizeSearchText(query);
    if (searchText === '') {
        return colors;
    }
    const exactMatches = [];
    const partialMatches = [];
    for (const color of colors) {
        const fields = [color.code, color.label, color.name].map(normalizeSearchText);
        if (fields.includes(searchText)) {
            exactMatches.push(color);
        } else if (fields.some((field) => field.includes(searchText))) {
            partialMatches.push(color);
        }
    }
    return [...exactMatches, ...partialMatches];
}
