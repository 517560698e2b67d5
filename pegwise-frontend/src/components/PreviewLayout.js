import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout.js';
import { colors, spacing } from '../styles/tokens.js';
import ScrollPane from './ScrollPane.js';

/** A form with a `preview`, which scrolls with the form in a narrow window and has its own pane in a wide one. */
export default function PreviewLayout({ preview, footer, children }) {
    const { isTwoPane, sidePaneWidth } = useLayout();
    const insets = useSafeAreaInsets();

    return (
        <View style={styles.layout}>
            {isTwoPane && (
                <View style={[styles.previewPane, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
                    {preview}
                </View>
            )}
            <View style={isTwoPane ? { width: sidePaneWidth } : styles.fill}>
                <ScrollPane footer={footer}>
                    {!isTwoPane && preview}
                    {children}
                </ScrollPane>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    layout: { flex: 1, flexDirection: 'row' },
    fill: { flex: 1 },
    previewPane: { flex: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.canvasBackground },
});
