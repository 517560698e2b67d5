import { createContext, use, useEffect, useMemo } from 'react';
import { useRegistry } from '../hooks/useRegistry.js';

const SaveErrorContext = createContext(null);

/** Collects the failed saves of all stores, so that a full disk shows one message with one retry. */
export function SaveErrorProvider({ children }) {
    const [retryCallbacks, registerRetry] = useRegistry();
    const context = useMemo(
        () => ({
            registerRetry,
            hasSaveError: retryCallbacks.length > 0,
            retrySaves: () => retryCallbacks.forEach((retrySave) => retrySave()),
        }),
        [retryCallbacks, registerRetry],
    );

    return <SaveErrorContext value={context}>{children}</SaveErrorContext>;
}

/** Returns `{ hasSaveError, retrySaves }` for all stores together. */
export function useSaveErrors() {
    return use(SaveErrorContext);
}

/** Offers the memoized `retrySave` to the user while `hasSaveError` is true. */
export function useSaveErrorReport(hasSaveError, retrySave) {
    const { registerRetry } = useSaveErrors();
    useEffect(() => (hasSaveError ? registerRetry(retrySave) : undefined), [hasSaveError, retrySave, registerRetry]);
}
