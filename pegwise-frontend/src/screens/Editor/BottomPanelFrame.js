import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../styles/tokens.js';

// The height of the colors above the tools. The connectivity check keeps it, so the canvas does not resize.
const MIN_CONTENT_HEIGHT = 110;

export default function BottomPanelFrame({ children }) {
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.frame, { paddingBottom: spacing.sm + insets.bottom }]}>
            <View style={styles.content}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        paddingTop: spacing.sm,
        paddingHorizontal: spacing.md,
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    content: { minHeight: MIN_CONTENT_HEIGHT, justifyContent: 'center', gap: spacing.sm },
});
