import { useCallback, useState } from 'react';
import { useDialog } from '../../contexts/DialogContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSnackbar } from '../../contexts/SnackbarContext.js';
import { useWallet } from '../../contexts/WalletContext.js';
import { UNLIMITED_PRODUCT_ID } from '../../core/wallet/products.js';
import { useAsyncTask } from '../../hooks/useAsyncTask.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useHaptics } from '../../hooks/useHaptics.js';

const RESTORE_REQUEST_ID = 'restore';

/** Returns the Store's offers and actions. One billing request runs at a time. */
export function useStore() {
    const { getText } = useLocalization();
    const { billing } = useServices();
    const { showMessage } = useDialog();
    const { showSnackbar } = useSnackbar();
    const { playSuccessHaptic } = useHaptics();
    const { applyPurchase } = useWallet();
    const productsTask = useAsyncTask(useCallback(() => billing.getProducts(), [billing]));
    const [pendingRequestId, setPendingRequestId] = useState(null);
    const { runAction } = useExclusiveAction();

    function showOutcome(outcome) {
        showMessage({ title: getText(`store.${outcome}.title`), message: getText(`store.${outcome}.message`) });
    }

    function runRequest(requestId, sendRequest, failureOutcome) {
        return runAction(async () => {
            setPendingRequestId(requestId);
            await sendRequest().catch(() => showOutcome(failureOutcome));
            setPendingRequestId(null);
        });
    }

    async function purchaseProduct(productId) {
        const transaction = await billing.purchase(productId);
        if (!transaction) {
            showSnackbar({ message: getText('store.cancelled') });
            return;
        }
        await applyPurchase(transaction);
        playSuccessHaptic();
        showSnackbar({
            message: getText(
                productId === UNLIMITED_PRODUCT_ID ? 'store.unlimited.purchased' : 'store.points.purchased',
            ),
        });
    }

    async function restoreUnlimited() {
        const transactions = await billing.restore();
        const transaction = transactions.find(({ productId }) => productId === UNLIMITED_PRODUCT_ID);
        if (!transaction) {
            showOutcome('nothingToRestore');
            return;
        }
        await applyPurchase(transaction);
        showSnackbar({ message: getText('store.restore.done') });
    }

    return {
        isUnavailable: productsTask.value?.length === 0,
        hasLoadError: productsTask.error !== null,
        reloadProducts: productsTask.retryTask,
        isRestoring: pendingRequestId === RESTORE_REQUEST_ID,
        restorePurchases: () => runRequest(RESTORE_REQUEST_ID, restoreUnlimited, 'restoreFailed'),

        /** Returns the `offer` of a `PurchaseButton`. `price` is `null` while the product cannot be bought. */
        getOffer: (productId) => ({
            price: productsTask.value?.find((product) => product.productId === productId)?.price ?? null,
            isLoading: productsTask.isPending || pendingRequestId === productId,
            isDisabled: pendingRequestId !== null,
            onPurchase: () => runRequest(productId, () => purchaseProduct(productId), 'purchaseFailed'),
        }),
    };
}
