const FALLBACK_FAMILY = 'Fallback';

/**
 * On a phone, Skia's Paragraph takes Chinese glyphs from the system's fonts. CanvasKit has none, so this makes
 * `fontBytes` the last font of every paragraph.
 */
export function installFallbackFont(canvasKit, fontBytes) {
    const createFontProvider = canvasKit.TypefaceFontProvider.Make;
    const createTextStyle = canvasKit.TextStyle;

    canvasKit.TypefaceFontProvider.Make = function createFallbackFontProvider() {
        const fontProvider = createFontProvider();
        fontProvider.registerFont(fontBytes, FALLBACK_FAMILY);
        return fontProvider;
    };
    canvasKit.TextStyle = function createFallbackTextStyle({ fontFamilies = [], ...style }) {
        return createTextStyle({ ...style, fontFamilies: [...fontFamilies, FALLBACK_FAMILY] });
    };
}
