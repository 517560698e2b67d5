import * as fc from 'fast-check';
import {
    createWallet,
    creditPointPack,
    finalizeHold,
    holdPoints,
    refundHold,
    settleHolds,
} from '../../../src/core/wallet/wallet.js';

const createWalletWithHold = () => holdPoints(createWallet(), { jobId: 'job-1', cost: 3 });

test('a new wallet has 10 points', () => {
    expect(createWallet()).toMatchObject({ points: 10, ledger: [{ delta: 10, reason: 'welcome' }] });
});

test('a hold takes its cost from the balance', () => {
    expect(createWalletWithHold().points).toBe(7);
});

test('a hold may take the whole balance', () => {
    expect(holdPoints(createWallet(), { jobId: 'job-1', cost: 10 }).points).toBe(0);
});

test.each([11, 0, -1, 1.5])('holdPoints rejects a cost of %d on a balance of 10', (cost) => {
    expect(() => holdPoints(createWallet(), { jobId: 'job-1', cost })).toThrow(RangeError);
});

test('holdPoints rejects a job that has an open hold', () => {
    expect(() => holdPoints(createWalletWithHold(), { jobId: 'job-1', cost: 1 })).toThrow('open hold');
});

test('a hold is refunded only once', () => {
    const wallet = refundHold(refundHold(createWalletWithHold(), 'job-1'), 'job-1');

    expect(wallet.ledger.map((entry) => entry.delta)).toEqual([10, -3, 3]);
});

test('a final hold cannot be refunded', () => {
    expect(refundHold(finalizeHold(createWalletWithHold(), 'job-1'), 'job-1').points).toBe(7);
});

test('settleHolds refunds only the jobs that were not delivered', () => {
    const wallet = holdPoints(createWalletWithHold(), { jobId: 'job-2', cost: 6 });

    expect(settleHolds(wallet, ['job-2'])).toMatchObject({ points: 4, holds: [] });
});

test('a pack is credited once per transaction id', () => {
    const transactions = ['first', 'first', 'second'].map((transactionId) => ({
        productId: 'points_9',
        transactionId,
    }));

    expect(transactions.reduce(creditPointPack, createWallet()).points).toBe(28);
});

test('creditPointPack rejects a product that is not a pack', () => {
    const transaction = { productId: 'unlimited_canvas', transactionId: 'first' };

    expect(() => creditPointPack(createWallet(), transaction)).toThrow('received unlimited_canvas');
});

test('the ledger adds up to the balance after any sequence of operations', () => {
    const canHold = (wallet, jobId) => wallet.points >= 3 && wallet.holds.every((hold) => hold.jobId !== jobId);
    const operations = [
        (wallet, jobId) => (canHold(wallet, jobId) ? holdPoints(wallet, { jobId, cost: 3 }) : wallet),
        (wallet, transactionId) => creditPointPack(wallet, { productId: 'points_9', transactionId }),
        (wallet, jobId) => settleHolds(wallet, [jobId]),
        finalizeHold,
        refundHold,
    ];
    const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...operations), fc.constantFrom('a', 'b', 'c')));

    fc.assert(
        fc.property(stepsArbitrary, (steps) => {
            const { points, ledger } = steps.reduce((wallet, [operation, id]) => operation(wallet, id), createWallet());
            expect(ledger.reduce((sum, entry) => sum + entry.delta, 0)).toBe(points);
        }),
        { seed: 1 },
    );
});
