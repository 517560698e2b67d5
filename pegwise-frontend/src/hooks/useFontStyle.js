import { useLocalization } from '../contexts/LocalizationContext.js';
import { fontFamilies } from '../styles/tokens.js';

/** Returns the font of the current language. DM Sans has no Chinese glyphs, so Chinese uses the system font. */
export function useFontStyle(isBold) {
    const { language } = useLocalization();
    if (language === 'zh-Hans') {
        return { fontWeight: isBold ? '700' : '400' };
    }
    return { fontFamily: isBold ? fontFamilies.bold : fontFamilies.regular };
}
