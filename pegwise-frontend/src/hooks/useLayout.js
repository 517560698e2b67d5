import { useWindowDimensions } from 'react-native';
import { clampNumber } from '../core/math/clampNumber.js';
import { sizes } from '../styles/tokens.js';

const SIDE_PANE_FRACTION = 0.42;

/** Returns the layout for the current window size. */
export function useLayout() {
    const { width, height } = useWindowDimensions();
    const isLandscape = width > height;
    return {
        width,
        height,
        isLandscape,
        isTwoPane: isLandscape || width >= sizes.twoPaneBreakpoint,
        isCompactHeight: height < sizes.compactHeightBreakpoint,
        isNarrow: width < sizes.narrowWidthBreakpoint,
        sidePaneWidth: clampNumber(
            Math.round(width * SIDE_PANE_FRACTION),
            sizes.minSidePaneWidth,
            sizes.maxSidePaneWidth,
        ),
    };
}
