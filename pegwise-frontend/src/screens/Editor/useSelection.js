import { useCallback, useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/** Returns the selection, and its outline as a shared value that a drag updates without a React render. */
export function useSelection(session) {
    const [selection, setSelection] = useState(null);
    const selectionOutline = useSharedValue(null);

    const changeSelection = useCallback(
        (nextSelection) => {
            setSelection(nextSelection);
            selectionOutline.set(nextSelection?.area ?? null);
        },
        [selectionOutline],
    );

    // Any committed change invalidates the selection. An operation on the selection sets the next one after its commit.
    useEffect(() => session.subscribe(() => changeSelection(null)), [session, changeSelection]);

    return { selection, selectionOutline, changeSelection };
}
