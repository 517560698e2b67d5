import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Skia } from '@shopify/react-native-skia';
import { fontFamilies } from '../../styles/tokens.js';

let cachedFonts = null;

function createFonts(regularBytes, boldBytes) {
    const [regularTypeface, boldTypeface] = [regularBytes, boldBytes].map((bytes) =>
        Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes)),
    );
    const fontProvider = Skia.TypefaceFontProvider.Make();
    fontProvider.registerFont(regularTypeface, fontFamilies.regular);
    fontProvider.registerFont(boldTypeface, fontFamilies.bold);
    return { labelTypeface: boldTypeface, fontProvider };
}

/** Returns the `fonts` of `drawShapes`. They are created once and last as long as the app. */
export async function loadChartFonts(assetLoader) {
    if (!cachedFonts) {
        const regularBytes = await assetLoader.readAssetBytes(DMSans_400Regular);
        const boldBytes = await assetLoader.readAssetBytes(DMSans_700Bold);
        cachedFonts ??= createFonts(regularBytes, boldBytes);
    }
    return cachedFonts;
}
