import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`. `size` is `{ width, height }`, or `null` until the element has a visible size. */
export function useElementSize() {
    const [size, setSize] = useState(null);

    const handleLayout = useCallback((event) => {
        const { width, height } = event.nativeEvent.layout;
        if (width > 0 && height > 0) {
            setSize((previous) =>
                previous?.width === width && previous.height === height ? previous : { width, height },
            );
        }
    }, []);

    return [size, handleLayout];
}
