import { useCallback, useEffect, useRef, useState } from 'react';

const SCROLL_EVENT_INTERVAL_MS = 32;

/**
 * Returns the tile indices to render along `axis`, and the props of its `ScrollView`, which scrolls to `focusIndex`.
 * `coordinate` is `'x'` or `'y'`.
 */
export function useAxisWindow(axis, coordinate, focusIndex) {
    const scrollViewRef = useRef(null);
    const focusOffset = axis.getCenteringOffset(focusIndex);
    const [scrollIndex, setScrollIndex] = useState(Math.round(focusOffset / axis.stride));

    const scrollToFocus = useCallback(() => {
        scrollViewRef.current.scrollTo({ [coordinate]: focusOffset, animated: false });
    }, [coordinate, focusOffset]);
    useEffect(scrollToFocus, [scrollToFocus]);

    return {
        indices: axis.getRenderedIndices(scrollIndex),
        scrollViewProps: {
            ref: scrollViewRef,
            bounces: false,
            overScrollMode: 'never',
            scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
            onContentSizeChange: scrollToFocus,
            onScroll: (event) => setScrollIndex(Math.round(event.nativeEvent.contentOffset[coordinate] / axis.stride)),
        },
    };
}
