import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useDelayedAppearance } from '../hooks/useDelayedAppearance.js';
import { colors, radii, shadows, sizes, spacing } from '../styles/tokens.js';
import Button from './Button.js';
import ProgressBar from './ProgressBar.js';
import Text from './Text.js';

/** The progress of a pending task, over the bottom of its parent so that the previous preview stays visible. */
export default function TaskProgress({ message, progress, onCancel }) {
    const { getText } = useLocalization();
    const isVisible = useDelayedAppearance();

    if (!isVisible) {
        return null;
    }
    return (
        <View style={styles.layer}>
            <View style={styles.panel}>
                <View style={styles.status}>
                    <Text variant="caption" isBold>
                        {message}
                    </Text>
                    <ProgressBar progress={progress} label={message} />
                </View>
                {onCancel && <Button label={getText('common.cancel')} variant="text" isCompact onPress={onCancel} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: {
        position: 'absolute',
        left: spacing.sm,
        right: spacing.sm,
        bottom: spacing.sm,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
    panel: {
        width: '100%',
        maxWidth: 320,
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radii.button,
        backgroundColor: colors.surface,
        boxShadow: shadows.floating,
    },
    status: { flex: 1, gap: spacing.xs, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
});
