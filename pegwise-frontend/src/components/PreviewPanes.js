import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowInsets } from '../contexts/OverlayContext.js';
import { useLayout } from '../hooks/useLayout.js';
import { colors, spacing } from '../styles/tokens.js';

/** In a wide window, `preview` beside a side pane of `children`. In a narrow one, only `children`. */
export default function PreviewPanes({ preview, children }) {
    const { isTwoPane, sidePaneWidth } = useLayout();
    const insets = useSafeAreaInsets();
    const { left } = useWindowInsets();
    const insetStyle = {
        marginLeft: -left,
        paddingLeft: left + spacing.lg,
        paddingBottom: Math.max(insets.bottom, spacing.lg),
    };

    return (
        <View style={styles.panes}>
            {isTwoPane && <View style={[styles.previewPane, insetStyle]}>{preview}</View>}
            <View style={isTwoPane ? { width: sidePaneWidth } : styles.fill}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    fill: { flex: 1 },
    previewPane: { flex: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.canvasBackground },
});
