import { z } from 'zod';
import { createValueRepository } from './createValueRepository.js';

/** Stores whether the user owns Unlimited Canvas. */
export const entitlementRepository = createValueRepository({
    key: 'entitlement',
    version: 1,
    schema: z.object({ unlimited: z.boolean(), transactionId: z.string().optional() }),
    createDefaultValue: () => ({ unlimited: false }),
});
