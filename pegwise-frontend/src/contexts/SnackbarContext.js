import { createContext, use, useEffect, useMemo, useState } from 'react';

const SNACKBAR_TIMEOUT_MS = 5000;

const SnackbarContext = createContext(null);
const ActiveSnackbarContext = createContext(null);

function createSnackbarActions(setSnackbar) {
    const dismissSnackbar = () => setSnackbar(null);

    function showSnackbar({ message, actionLabel, onAction }) {
        function handleAction() {
            dismissSnackbar();
            onAction();
        }

        const snackbar = { message, actionLabel, onAction: handleAction };
        setSnackbar(snackbar);
        return () => setSnackbar((activeSnackbar) => (activeSnackbar === snackbar ? null : activeSnackbar));
    }

    return { showSnackbar, dismissSnackbar };
}

export function SnackbarProvider({ children }) {
    const [snackbar, setSnackbar] = useState(null);
    const actions = useMemo(() => createSnackbarActions(setSnackbar), []);

    useEffect(() => {
        if (!snackbar) {
            return undefined;
        }
        const timer = setTimeout(() => setSnackbar(null), SNACKBAR_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [snackbar]);

    return (
        <SnackbarContext value={actions}>
            <ActiveSnackbarContext value={snackbar}>{children}</ActiveSnackbarContext>
        </SnackbarContext>
    );
}

/**
 * Returns `showSnackbar({ message, actionLabel, onAction })`, which returns the function that dismisses that snackbar,
 * and `dismissSnackbar()`, which dismisses any.
 */
export function useSnackbar() {
    return use(SnackbarContext);
}

/** Returns the props of the `Snackbar` to draw, or `null`. */
export function useActiveSnackbar() {
    return use(ActiveSnackbarContext);
}
