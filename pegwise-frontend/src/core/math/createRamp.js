/** Returns a function that is 0 up to `start`, 1 from `end`, and linear between. `end` may be the lower value. */
export function createRamp(start, end) {
    return (value) => {
        const fraction = (value - start) / (end - start);
        if (fraction <= 0) {
            return 0;
        }
        return fraction >= 1 ? 1 : fraction;
    };
}
