import { createContext, use, useEffect, useMemo, useState } from 'react';
import Snackbar from '../components/Snackbar.js';

const SNACKBAR_TIMEOUT_MS = 5000;

const SnackbarContext = createContext(null);

export function SnackbarProvider({ children }) {
    const [snackbar, setSnackbar] = useState(null);

    const context = useMemo(
        () => ({
            showSnackbar(options) {
                setSnackbar(options);
                return () => setSnackbar((current) => (current === options ? null : current));
            },
        }),
        [],
    );

    useEffect(() => {
        if (!snackbar) {
            return undefined;
        }
        const timer = setTimeout(() => setSnackbar(null), SNACKBAR_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [snackbar]);

    function handleAction() {
        setSnackbar(null);
        snackbar.onAction();
    }

    return (
        <SnackbarContext value={context}>
            {children}
            {snackbar && (
                <Snackbar message={snackbar.message} actionLabel={snackbar.actionLabel} onAction={handleAction} />
            )}
        </SnackbarContext>
    );
}

/** Returns `showSnackbar({ message, actionLabel, onAction })`, which returns the function that dismisses it. */
export function useSnackbar() {
    return use(SnackbarContext);
}
