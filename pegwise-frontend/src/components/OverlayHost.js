import { PortalHost } from '@gorhom/portal';
import { StyleSheet, View } from 'react-native';
import { OVERLAY_HOST_NAME, useOverlayStack } from '../contexts/OverlayContext.js';
import SnackbarHost from './SnackbarHost.js';

/** Draws the overlays and snackbars above `children`, which screen readers skip while an overlay is open. */
export default function OverlayHost({ children }) {
    const { topOverlayId } = useOverlayStack();

    return (
        <View style={styles.fill}>
            <View aria-hidden={topOverlayId !== null} collapsable={false} style={styles.fill}>
                {children}
            </View>
            <PortalHost name={OVERLAY_HOST_NAME} />
            <SnackbarHost />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1, overflow: 'hidden' },
});
