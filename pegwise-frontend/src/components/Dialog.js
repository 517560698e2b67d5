import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useWindowInsets } from '../contexts/OverlayContext.js';
import { ANIMATION_DURATION_MS, colors, radii, sizes, spacing } from '../styles/tokens.js';
import Button from './Button.js';
import FormScrollView from './FormScrollView.js';
import Overlay from './Overlay.js';
import Text from './Text.js';

/** A dialog that is open while it is mounted. Each of `actions` holds the props of a `Button`. */
export default function Dialog({ title, message, actions, onClose, children }) {
    const insets = useWindowInsets();

    return (
        <Overlay onClose={onClose} style={[styles.overlay, { marginTop: insets.top, marginBottom: insets.bottom }]}>
            <Animated.View
                role="dialog"
                aria-label={title}
                entering={FadeIn.duration(ANIMATION_DURATION_MS)}
                style={styles.dialog}
            >
                <View style={styles.stripes} />
                <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                    <Text role="heading" variant="title">
                        {title}
                    </Text>
                    {message ? <Text color="textSecondary">{message}</Text> : null}
                    {children}
                    <View style={styles.actions}>
                        {actions.map((action) => (
                            <Button key={action.label} style={styles.action} {...action} />
                        ))}
                    </View>
                </FormScrollView>
            </Animated.View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    overlay: {
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.sm,
    },
    dialog: {
        flexShrink: 1,
        width: '100%',
        maxWidth: 400,
        overflow: 'hidden',
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    stripes: {
        height: radii.card,
        borderBottomWidth: sizes.stripeHeight,
        borderColor: colors.accent,
        backgroundColor: colors.primary,
    },
    content: { gap: spacing.md, padding: radii.card },
    actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm, marginTop: spacing.xs },
    action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
