import { z } from 'zod';

/** Returns the zod schema of a number range from limits.js. */
export function createRangeSchema({ min, max, isDecimal = false }) {
    return (isDecimal ? z.number() : z.int()).min(min).max(max);
}
