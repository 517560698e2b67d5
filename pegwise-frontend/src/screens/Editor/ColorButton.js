import { memo } from 'react';
import { StyleSheet } from 'react-native';
import BeadSwatch from '../../components/BeadSwatch.js';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import { colors, radii, sizes, spacing } from '../../styles/tokens.js';

const SWATCH_SIZE = 34;

/** A swatch that widens to show its code while it is selected. */
function ColorButton({ color, isSelected, onSelect }) {
    return (
        <Touchable
            role="radio"
            aria-label={`${color.code} ${color.name}`.trim()}
            aria-checked={isSelected}
            onPress={() => onSelect(color)}
            style={[styles.button, isSelected && styles.selected]}
        >
            <BeadSwatch hex={color.hex} size={SWATCH_SIZE} />
            {isSelected && <Text isBold>{color.code}</Text>}
        </Touchable>
    );
}

export default memo(ColorButton);

const styles = StyleSheet.create({
    button: {
        minWidth: sizes.touchTarget,
        height: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: 3,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: radii.pill,
    },
    selected: { paddingRight: spacing.md, borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
