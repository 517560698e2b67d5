import { createContext, use, useEffect, useMemo } from 'react';
import DataResetDialog from '../components/DataResetDialog.js';
import { UNLIMITED_PRODUCT_ID } from '../core/wallet/products.js';
import { creditPointPack, finalizeHold, holdPoints, refundHold, settleHolds } from '../core/wallet/wallet.js';
import { useStoredValue } from '../hooks/useStoredValue.js';
import { entitlementRepository } from '../storage/entitlementRepository.js';
import { walletRepository } from '../storage/walletRepository.js';
import { useProjects } from './ProjectsContext.js';

function createWalletActions(updateWallet, updateEntitlement) {
    return {
        async holdPoints({ jobId, cost }) {
            const isSaved = await updateWallet((wallet) => holdPoints(wallet, { jobId, cost }));
            if (!isSaved) {
                await updateWallet((wallet) => refundHold(wallet, jobId));
                throw new Error(`the hold for jobId ${jobId} could not be stored`);
            }
        },

        finalizeHold: (jobId) => updateWallet((wallet) => finalizeHold(wallet, jobId)),
        refundHold: (jobId) => updateWallet((wallet) => refundHold(wallet, jobId)),

        applyPurchase({ productId, transactionId }) {
            return productId === UNLIMITED_PRODUCT_ID
                ? updateEntitlement(() => ({ unlimited: true, transactionId }))
                : updateWallet((wallet) => creditPointPack(wallet, { productId, transactionId }));
        },
    };
}

const WalletContext = createContext(null);

/** Provides the point balance and the Unlimited Canvas entitlement. */
export function WalletProvider({ children }) {
    const { getSummaries } = useProjects();
    const storedWallet = useStoredValue(walletRepository);
    const storedEntitlement = useStoredValue(entitlementRepository);
    const { value: wallet, updateValue: updateWallet } = storedWallet;
    const { value: entitlement, updateValue: updateEntitlement } = storedEntitlement;
    const isLoaded = Boolean(wallet && entitlement);

    // A hold that is open at launch belongs to an interrupted job. It is made final only if the job's result was saved.
    useEffect(() => {
        if (isLoaded) {
            const deliveredJobIds = getSummaries().map((summary) => summary.cartoonJobId);
            updateWallet((loadedWallet) => settleHolds(loadedWallet, deliveredJobIds));
        }
    }, [isLoaded, getSummaries, updateWallet]);

    const actions = useMemo(
        () => createWalletActions(updateWallet, updateEntitlement),
        [updateWallet, updateEntitlement],
    );
    const context = useMemo(
        () =>
            isLoaded && {
                ...actions,
                points: wallet.points,
                ledger: wallet.ledger,
                isUnlimited: entitlement.unlimited,
            },
        [isLoaded, actions, wallet, entitlement],
    );

    if (!context) {
        return null;
    }
    return (
        <WalletContext value={context}>
            {children}
            {storedWallet.isReset && <DataResetDialog storageKey="wallet" />}
            {storedEntitlement.isReset && <DataResetDialog storageKey="entitlement" />}
        </WalletContext>
    );
}

/**
 * Returns `{ points, ledger, isUnlimited, holdPoints, finalizeHold, refundHold, applyPurchase }`. `holdPoints` resolves
 * once the hold is stored, and otherwise rejects with the balance unchanged.
 */
export function useWallet() {
    return use(WalletContext);
}
