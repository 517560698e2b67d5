import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../styles/tokens.js';
import Touchable from './Touchable.js';

/** One of several exclusive choices. `label` is for screen readers. */
export default function OptionCard({ isSelected, label, style, ...touchableProps }) {
    return (
        <Touchable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            style={[styles.card, isSelected && styles.selected, style]}
            {...touchableProps}
        />
    );
}

const styles = StyleSheet.create({
    card: {
        alignItems: 'center',
        justifyContent: 'center',
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.xs,
        borderWidth: 2,
        borderColor: colors.border,
        borderRadius: radii.button,
        backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
