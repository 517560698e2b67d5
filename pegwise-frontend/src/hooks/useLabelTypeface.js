import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { useTypeface } from '@shopify/react-native-skia';

/** Returns the Skia typeface of cell labels and rulers, or `null` while it loads. */
export function useLabelTypeface() {
    return useTypeface(DMSans_700Bold);
}
