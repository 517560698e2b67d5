import {
    createWallet,
    creditPointPack,
    finalizeHold,
    holdPoints,
    refundHold,
} from 'pegwise-frontend/src/core/wallet/wallet.js';

function createHistorySeed() {
    let wallet = createWallet();
    wallet = finalizeHold(holdPoints(wallet, { jobId: 'job-1', cost: 3 }), 'job-1');
    wallet = refundHold(holdPoints(wallet, { jobId: 'job-2', cost: 6 }), 'job-2');
    return { wallet: creditPointPack(wallet, { productId: 'points_9', transactionId: 'transaction-1' }) };
}

async function openStore({ page, pressButton }, billingOutcome) {
    await page.evaluate((outcome) => globalThis.preview.services.billing.setOutcome(outcome), billingOutcome);
    await pressButton('common.pointCount', { count: 10 });
}

export const scenarios = [
    {
        name: 'store-offers',
        route: { name: 'Store' },
        runSteps: ({ waitForText }) => waitForText('store.unlimited.buy', { price: '$4.99' }),
    },
    {
        name: 'store-loading',
        async runSteps(driver) {
            await driver.page.evaluate(() => {
                globalThis.preview.services.billing.getProducts = () => new Promise(() => {});
            });
            await openStore(driver, 'success');
        },
    },
    { name: 'store-limit', route: { name: 'Store', params: { isAtProjectLimit: true } } },
    { name: 'store-owned', createSeed: () => ({ entitlement: { unlimited: true } }), route: { name: 'Store' } },
    {
        name: 'store-unavailable',
        async runSteps(driver) {
            await openStore(driver, 'unavailable');
            await driver.waitForText('store.unavailableNotice');
        },
    },
    {
        name: 'store-offline',
        async runSteps(driver) {
            await openStore(driver, 'offline');
            await driver.waitForText('store.loadFailed');
        },
    },
    {
        name: 'store-failed',
        async runSteps(driver) {
            await openStore(driver, 'failure');
            await driver.pressButton('store.unlimited.buy', { price: '$4.99' });
            await driver.waitForText('store.purchaseFailed.title');
        },
    },
    { name: 'store-history', createSeed: createHistorySeed, route: { name: 'PointHistory' } },
];
