import { useEffect, useState } from 'react';

const APPEARANCE_DELAY_MS = 300;

/** Returns whether a progress indicator has been mounted long enough to show, so a short task causes no flicker. */
export function useDelayedAppearance() {
    const [isVisible, setIsVisible] = useState(false);

    useEffect(() => {
        const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);

    return isVisible;
}
