import { useWindowDimensions } from 'react-native';
import { clampNumber } from '../core/math/clampNumber.js';
import { MAX_FONT_SCALE } from '../styles/tokens.js';

/** Returns the factor by which a box of fixed size must grow to hold its text. */
export function useFontScale() {
    return clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
