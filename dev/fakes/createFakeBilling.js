import { POINT_PACKS, UNLIMITED_PRODUCT_ID } from '../../pegwise-frontend/src/core/wallet/products.js';

export const FAKE_BILLING_OUTCOMES = ['success', 'cancel', 'failure', 'offline', 'unavailable'];

const PRODUCTS = [
    { productId: UNLIMITED_PRODUCT_ID, price: '$4.99' },
    { productId: POINT_PACKS[0].productId, price: '$0.99' },
    { productId: POINT_PACKS[1].productId, price: '$6.99' },
];

/**
 * Returns a `Billing` that answers after `delayMs` with the selected outcome. Like a store account, it remembers its
 * transactions when the app's storage is wiped.
 */
export function createFakeBilling({ delayMs = 0 } = {}) {
    const transactions = [];
    let outcome = 'success';

    async function simulateRequest(rejectingOutcomes) {
        if (delayMs > 0) {
            await new Promise((resolve) => setTimeout(resolve, delayMs));
        }
        if (rejectingOutcomes.includes(outcome)) {
            throw new Error(`fake billing rejected the request: outcome is ${outcome}`);
        }
    }

    return {
        getOutcome: () => outcome,

        setOutcome(nextOutcome) {
            outcome = nextOutcome;
        },

        async getProducts() {
            await simulateRequest(['offline']);
            return outcome === 'unavailable' ? [] : PRODUCTS;
        },

        async purchase(productId) {
            await simulateRequest(['failure', 'offline', 'unavailable']);
            if (outcome === 'cancel') {
                return null;
            }
            // The time keeps an id unique across reloads, which the wallet outlives.
            const transaction = { productId, transactionId: `fake-${Date.now()}-${transactions.length}` };
            transactions.push(transaction);
            return transaction;
        },

        async restore() {
            await simulateRequest(['failure', 'offline', 'unavailable']);
            return [...transactions];
        },
    };
}
