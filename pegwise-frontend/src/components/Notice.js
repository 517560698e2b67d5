import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../styles/tokens.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const TONES = {
    info: { backgroundColor: colors.surface, textColor: 'textSecondary', defaultIcon: Info },
    warning: { backgroundColor: colors.warningTint, textColor: 'warning', defaultIcon: TriangleAlert },
    error: { backgroundColor: colors.errorTint, textColor: 'error', defaultIcon: CircleAlert },
};

/** An inline message. With `onAction`, the whole notice is a button. */
export default function Notice({ icon, message, tone = 'info', actionLabel, onAction, style }) {
    const { backgroundColor, textColor, defaultIcon } = TONES[tone];
    const Icon = icon ?? defaultIcon;
    const noticeStyle = [styles.notice, { backgroundColor }, style];
    const content = (
        <>
            <View>
                <Icon size={sizes.icon} color={colors[textColor]} />
            </View>
            <Text variant="label" isBold={Boolean(onAction)} color={textColor} style={styles.message}>
                {message}
            </Text>
        </>
    );

    if (!onAction) {
        return (
            <View accessible role={tone === 'error' ? 'alert' : undefined} style={noticeStyle}>
                {content}
            </View>
        );
    }
    return (
        <Touchable onPress={onAction} style={noticeStyle}>
            {content}
            <View style={styles.action}>
                <Text variant="label" isBold color={textColor}>
                    {actionLabel}
                </Text>
                <ChevronRight size={sizes.smallIcon} color={colors[textColor]} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        padding: spacing.md,
        borderRadius: radii.button,
    },
    message: { flex: 1 },
    action: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
