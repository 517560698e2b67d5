import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../styles/tokens.js';
import Touchable from './Touchable.js';

/** `label` is for screen readers. With `isSelected`, the button is a toggle. */
export default function IconButton({ icon: Icon, label, color = 'textPrimary', isSelected, style, ...touchableProps }) {
    return (
        <Touchable
            aria-label={label}
            aria-selected={isSelected}
            style={[styles.button, isSelected && styles.selected, style]}
            {...touchableProps}
        >
            <Icon size={sizes.icon} color={isSelected ? colors.primary : colors[color]} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
    selected: { backgroundColor: colors.primaryTint },
});
