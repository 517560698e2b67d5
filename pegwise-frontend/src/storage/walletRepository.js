import { createWallet, walletSchema } from '../core/wallet/wallet.js';
import { createValueRepository } from './createValueRepository.js';

/** Stores the whole wallet as one value, so that each change to it is one atomic write. */
export const walletRepository = createValueRepository({
    key: 'wallet',
    version: 1,
    schema: walletSchema,
    createDefaultValue: createWallet,
});
