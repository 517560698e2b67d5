import { isAbortError } from '../scheduling/abortError.js';
import { isCartoonError } from './cartoonError.js';
import { CARTOON_TIERS } from './cloudOptions.js';
import { fetchCartoon } from './fetchCartoon.js';

/**
 * Runs a cloud job from the hold on its points to their settlement. The hold is stored before the upload, made final
 * once `saveResult(resultBytes)` has resolved, and refunded in every other case.
 *
 * `prepareSubmission()` resolves to `{ image, parameters }`. `onStage(stage, fraction?)` reports `'uploading'`,
 * `'pending'`, `'generating'`, `'downloading'` and `'saving'`. Resolves to `{ status }`, which is `'succeeded'`,
 * `'cancelled'` or `'failed'`. A failure also has a `reason` (see cartoonError.js).
 */
export async function runCloudJob({
    requestId,
    tier,
    cartoonService,
    wallet,
    prepareSubmission,
    saveResult,
    signal,
    onStage,
}) {
    try {
        onStage('uploading');
        await wallet.holdPoints({ jobId: requestId, cost: CARTOON_TIERS[tier].cost });
        const submission = { requestId, ...(await prepareSubmission()) };
        const resultBytes = await fetchCartoon(cartoonService, submission, { signal, onStage });
        onStage('saving');
        await saveResult(resultBytes);
    } catch (error) {
        await wallet.refundHold(requestId);
        if (isAbortError(error)) {
            return { status: 'cancelled' };
        }
        return { status: 'failed', reason: isCartoonError(error) ? error.reason : 'storage' };
    }
    await wallet.finalizeHold(requestId);
    return { status: 'succeeded' };
}
