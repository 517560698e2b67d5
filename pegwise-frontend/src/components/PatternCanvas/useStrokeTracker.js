import { useEffect, useLayoutEffect, useState } from 'react';
import { createStrokeTracker } from './createStrokeTracker.js';

/** Returns a stroke tracker that always has the latest `options`, and cancels its stroke on unmount. */
export function useStrokeTracker(options) {
    const [strokeTracker] = useState(createStrokeTracker);

    useLayoutEffect(() => strokeTracker.setOptions(options));
    useEffect(() => strokeTracker.cancelStroke, [strokeTracker]);

    return strokeTracker;
}
