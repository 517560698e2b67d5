import { splitCodeList } from './splitCodeList.js';

/**
 * Returns the rows of a palette whose colors are those of `sourceRows`. An entry of `codeList` is `code:sourceCode`, or
 * just the code when both palettes use the same one.
 */
export function derivePalette(sourceRows, codeList) {
    const colorFieldsByCode = new Map(sourceRows.map(([code, ...colorFields]) => [code, colorFields]));
    return splitCodeList(codeList).map((entry) => {
        const [code, sourceCode = code] = entry.split(':');
        return [code, ...colorFieldsByCode.get(sourceCode)];
    });
}
