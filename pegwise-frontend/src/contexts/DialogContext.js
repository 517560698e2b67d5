import { createContext, use, useMemo, useState } from 'react';
import Dialog from '../components/Dialog.js';
import { useLocalization } from './LocalizationContext.js';

const DialogContext = createContext(null);

/** Shows the requested dialogs one at a time, in request order. */
export function DialogProvider({ children }) {
    const { getText } = useLocalization();
    const [requests, setRequests] = useState([]);
    const [request] = requests;

    const context = useMemo(() => {
        const enqueueRequest = (options) =>
            new Promise((resolve) => setRequests((queue) => [...queue, { ...options, resolve }]));
        return { confirmAction: enqueueRequest, showMessage: enqueueRequest };
    }, []);

    function resolveRequest(isConfirmed) {
        setRequests((queue) => queue.filter((queuedRequest) => queuedRequest !== request));
        request.resolve(isConfirmed);
    }

    function getActions({ confirmLabel, cancelLabel = getText('common.cancel') }) {
        if (!confirmLabel) {
            return [{ label: getText('common.ok'), onPress: () => resolveRequest(true) }];
        }
        return [
            { label: cancelLabel, variant: 'neutral', onPress: () => resolveRequest(false) },
            { label: confirmLabel, onPress: () => resolveRequest(true) },
        ];
    }

    return (
        <DialogContext value={context}>
            {children}
            {request && (
                <Dialog
                    title={request.title}
                    message={request.message}
                    actions={getActions(request)}
                    onClose={() => resolveRequest(false)}
                />
            )}
        </DialogContext>
    );
}

/**
 * Returns `confirmAction({ title, message, confirmLabel, cancelLabel })`, which resolves to whether the user
 * confirmed, and `showMessage({ title, message })`, which resolves when the dialog closes.
 */
export function useDialog() {
    return use(DialogContext);
}
