import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowInsets } from '../contexts/OverlayContext.js';
import { useLayout } from '../hooks/useLayout.js';
import { colors, sizes, spacing } from '../styles/tokens.js';

/** The white bar that holds the main action at the bottom of a screen or pane. */
export default function Footer({ children }) {
    const insets = useSafeAreaInsets();
    const { isCompactHeight } = useLayout();
    const { right } = useWindowInsets();
    const padding = isCompactHeight ? spacing.sm : spacing.md;
    const insetStyle = { marginRight: -right, paddingRight: right, paddingBottom: Math.max(insets.bottom, padding) };

    return (
        <View style={[styles.footer, { paddingTop: padding }, insetStyle]}>
            <View style={styles.content}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { alignItems: 'center', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    content: { width: '100%', maxWidth: sizes.maxFormWidth, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
