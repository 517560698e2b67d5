import { useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';
import { clampNumber } from '../core/math/clampNumber.js';

// The height of the error message below an input.
const MAX_INPUT_MARGIN = 40;
const SCROLL_EVENT_INTERVAL_MS = 16;

/** A `ScrollView` that keeps its focused input in view when the keyboard shortens it, and takes taps while typing. */
export default function FormScrollView({ ref, onLayout, onScroll, ...scrollViewProps }) {
    const scrollViewRef = useRef(null);
    const focusedInputRef = useRef(null);
    const scrollOffsetRef = useRef(0);
    useImperativeHandle(ref, () => scrollViewRef.current, []);

    function scrollToFocusedInput(viewportHeight) {
        const scrollView = scrollViewRef.current;
        focusedInputRef.current?.measureLayout(scrollView.getInnerViewRef(), (_x, y, _width, height) => {
            const margin = clampNumber(viewportHeight - height, 0, MAX_INPUT_MARGIN);
            const minScrollOffset = y + height + margin - viewportHeight;
            if (scrollOffsetRef.current < minScrollOffset) {
                scrollView.scrollTo({ y: minScrollOffset });
            }
        });
    }

    function handleLayout(event) {
        scrollToFocusedInput(event.nativeEvent.layout.height);
        onLayout?.(event);
    }

    function handleScroll(event) {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
            onLayout={handleLayout}
            onScroll={handleScroll}
            onFocus={(event) => (focusedInputRef.current = event.target)}
            onBlur={() => (focusedInputRef.current = null)}
            {...scrollViewProps}
        />
    );
}

/** The `renderScrollComponent` of a `FlatList` that holds inputs. */
export function renderFormScrollView(scrollViewProps) {
    return <FormScrollView {...scrollViewProps} />;
}
