import { useRef, useState } from 'react';

/** Returns `runAction(runTask)`, which ignores a call while `isPending`, so a double tap runs `runTask` once. */
export function useExclusiveAction() {
    const [isPending, setIsPending] = useState(false);
    // A second tap can arrive before the render that updates `isPending`.
    const isPendingRef = useRef(false);

    async function runAction(runTask) {
        if (isPendingRef.current) {
            return;
        }
        isPendingRef.current = true;
        setIsPending(true);
        try {
            await runTask();
        } finally {
            isPendingRef.current = false;
            setIsPending(false);
        }
    }

    return { runAction, isPending };
}
