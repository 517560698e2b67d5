import { PortalProvider } from '@gorhom/portal';
import { createContext, use, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRegistry } from '../hooks/useRegistry.js';

export const OVERLAY_HOST_NAME = 'overlay';

const OverlayContext = createContext(null);
const WindowInsetsContext = createContext(null);

/**
 * Lets sheets and dialogs draw above the navigation stack, in `OverlayHost`. They are not native modals,
 * because iOS presents one modal at a time, and drops a picker or share sheet that opens while a modal is closing.
 */
export function OverlayProvider({ children }) {
    const windowInsets = useSafeAreaInsets();
    const [overlayIds, registerOverlay] = useRegistry();
    const topOverlayId = overlayIds.at(-1) ?? null;
    const context = useMemo(() => ({ topOverlayId, registerOverlay }), [topOverlayId, registerOverlay]);

    return (
        <WindowInsetsContext value={windowInsets}>
            <OverlayContext value={context}>
                <PortalProvider shouldAddRootHost={false}>{children}</PortalProvider>
            </OverlayContext>
        </WindowInsetsContext>
    );
}

export function useOverlayStack() {
    return use(OverlayContext);
}

/** Returns the safe-area insets of the window. Inside a screen, `useSafeAreaInsets` omits those already applied. */
export function useWindowInsets() {
    return use(WindowInsetsContext);
}
