import { z } from 'zod';
import { createRangeSchema } from '../core/project/createRangeSchema.js';
import { OWNED_COUNT_RANGE } from '../core/project/limits.js';
import { createValueRepository } from './createValueRepository.js';

/** Stores the number of beads owned, as `{ [brandId]: { [code]: ownedCount } }`. */
export const inventoryRepository = createValueRepository({
    key: 'inventory',
    version: 1,
    schema: z.record(z.string(), z.record(z.string(), createRangeSchema(OWNED_COUNT_RANGE))),
    createDefaultValue: () => ({}),
});
