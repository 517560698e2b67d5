/** Returns the advance width of `text`. Native `getTextWidth` truncates the width of each glyph to an integer. */
export function measureTextWidth(font, text) {
    'worklet';
    return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((total, glyphWidth) => total + glyphWidth, 0);
}
