import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useOverlayStack, useWindowInsets } from '../contexts/OverlayContext.js';
import { useSaveErrors } from '../contexts/SaveErrorContext.js';
import { useActiveSnackbar } from '../contexts/SnackbarContext.js';
import { spacing } from '../styles/tokens.js';
import Snackbar from './Snackbar.js';

// Keeps the snackbars above the bottom bar or the footer button of a screen.
const BOTTOM_OFFSET = 92;

/** Draws the active snackbar above the message of a failed save, which has no timeout and so yields to an overlay. */
export default function SnackbarHost() {
    const { getText } = useLocalization();
    const insets = useWindowInsets();
    const { topOverlayId } = useOverlayStack();
    const snackbar = useActiveSnackbar();
    const { hasSaveError, retrySaves } = useSaveErrors();

    return (
        <View style={[styles.stack, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
            {snackbar && <Snackbar key={snackbar.message} {...snackbar} />}
            {hasSaveError && topOverlayId === null && (
                <Snackbar
                    message={getText('common.saveFailed')}
                    actionLabel={getText('common.tryAgain')}
                    onAction={retrySaves}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: {
        position: 'absolute',
        left: spacing.lg,
        right: spacing.lg,
        alignItems: 'center',
        gap: spacing.sm,
        pointerEvents: 'box-none',
    },
});
