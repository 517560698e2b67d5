import { z } from 'zod';
import { POINT_PACKS } from './products.js';

const INITIAL_POINTS = 10;

/**
 * `points` is the spendable balance, and `ledger` lists each change to it, oldest first. A hold takes its cost from the
 * balance at once, and stays in `holds` until it is made final or refunded.
 */
export const walletSchema = z.object({
    points: z.int().min(0),
    ledger: z.array(
        z.object({
            delta: z.int(),
            reason: z.enum(['welcome', 'purchase', 'cartoon', 'refund']),
            jobId: z.string().optional(),
            at: z.iso.datetime(),
        }),
    ),
    holds: z.array(z.object({ jobId: z.string(), cost: z.int().positive() })),
    creditedTransactionIds: z.array(z.string()),
});

function appendEntry(wallet, entry) {
    return {
        ...wallet,
        points: wallet.points + entry.delta,
        ledger: [...wallet.ledger, { ...entry, at: new Date().toISOString() }],
    };
}

export function createWallet() {
    const emptyWallet = { points: 0, ledger: [], holds: [], creditedTransactionIds: [] };
    return appendEntry(emptyWallet, { delta: INITIAL_POINTS, reason: 'welcome' });
}

export function holdPoints(wallet, { jobId, cost }) {
    if (!Number.isInteger(cost) || cost < 1 || cost > wallet.points) {
        throw new RangeError(`cost must be an integer from 1 to the balance of ${wallet.points}, received ${cost}`);
    }
    if (wallet.holds.some((hold) => hold.jobId === jobId)) {
        throw new Error(`jobId must not have an open hold, received ${jobId}`);
    }
    const holds = [...wallet.holds, { jobId, cost }];
    return appendEntry({ ...wallet, holds }, { delta: -cost, reason: 'cartoon', jobId });
}

/** Closes the job's hold, so that it can no longer be refunded. */
export function finalizeHold(wallet, jobId) {
    return { ...wallet, holds: wallet.holds.filter((hold) => hold.jobId !== jobId) };
}

/** Returns the cost of the job's hold to the balance. Does nothing unless the hold is open. */
export function refundHold(wallet, jobId) {
    const hold = wallet.holds.find((openHold) => openHold.jobId === jobId);
    return hold ? appendEntry(finalizeHold(wallet, jobId), { delta: hold.cost, reason: 'refund', jobId }) : wallet;
}

/** Closes every open hold: those of `deliveredJobIds` become final, and the others are refunded. */
export function settleHolds(wallet, deliveredJobIds) {
    return wallet.holds.reduce(
        (settledWallet, { jobId }) =>
            deliveredJobIds.includes(jobId) ? finalizeHold(settledWallet, jobId) : refundHold(settledWallet, jobId),
        wallet,
    );
}

/** Adds the points of a purchased pack, once per `transactionId`. */
export function creditPointPack(wallet, { productId, transactionId }) {
    const pack = POINT_PACKS.find((pointPack) => pointPack.productId === productId);
    if (!pack) {
        throw new RangeError(`productId must be the id of a point pack, received ${productId}`);
    }
    if (wallet.creditedTransactionIds.includes(transactionId)) {
        return wallet;
    }
    const creditedTransactionIds = [...wallet.creditedTransactionIds, transactionId];
    return appendEntry({ ...wallet, creditedTransactionIds }, { delta: pack.points, reason: 'purchase' });
}
