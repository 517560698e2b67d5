import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import BeadSwatch from '../../components/BeadSwatch.js';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import { colors, radii, sizes, spacing } from '../../styles/tokens.js';

const SWATCH_SIZE = 34;
const MAX_NAME_WIDTH = 104;

/** A swatch that widens to show its cell label and its name while it is selected. */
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
            {isSelected && (
                <View style={styles.texts}>
                    <Text isBold>{color.label}</Text>
                    {color.name !== '' && (
                        <Text variant="caption" numberOfLines={1}>
                            {color.name}
                        </Text>
                    )}
                </View>
            )}
        </Touchable>
    );
}

export default memo(ColorButton);

const styles = StyleSheet.create({
    button: {
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: 3,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: radii.pill,
    },
    texts: { maxWidth: MAX_NAME_WIDTH },
    selected: { paddingRight: spacing.md, borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
