import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import FormScrollView from '../../src/components/FormScrollView.js';

const INPUT = { measureLayout: (_contentView, onMeasure) => onMeasure(0, 600, 64, 44) };

/** Returns the `scrollTo` calls after the keyboard shortens the view to `viewportHeight`, with `INPUT` focused. */
function listScrollCalls({ viewportHeight, scrollOffset }) {
    const scrollViewRef = createRef();
    render(<FormScrollView ref={scrollViewRef} />);
    scrollViewRef.current.scrollTo.mockClear();
    fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: scrollOffset } } });
    fireEvent(screen.root, 'focus', { target: INPUT });
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
    return scrollViewRef.current.scrollTo.mock.calls;
}

test('a covered input scrolls into view with a margin for its error message', () => {
    expect(listScrollCalls({ viewportHeight: 300, scrollOffset: 0 })).toEqual([[{ y: 384 }]]);
});

test('the margin never pushes the input out of a short viewport', () => {
    expect(listScrollCalls({ viewportHeight: 50, scrollOffset: 0 })).toEqual([[{ y: 600 }]]);
});

test('a visible input causes no scroll', () => {
    expect(listScrollCalls({ viewportHeight: 300, scrollOffset: 500 })).toEqual([]);
});
