import { useEffect, useState } from 'react';

/** Returns the last `value` that stayed unchanged for `delayMs`. The first value is returned at once. */
export function useDebouncedValue(value, delayMs) {
    const [debouncedValue, setDebouncedValue] = useState(value);

    useEffect(() => {
        if (value === debouncedValue) {
            return undefined;
        }
        const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
        return () => clearTimeout(timeoutId);
    }, [value, debouncedValue, delayMs]);

    return debouncedValue;
}
