import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../styles/tokens.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** An icon over its label, for a row of tools. */
export default function ToolButton({ icon: Icon, label, isSelected, style, ...touchableProps }) {
    return (
        <Touchable aria-label={label} aria-selected={isSelected} style={[styles.button, style]} {...touchableProps}>
            <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
                <Icon size={sizes.icon} color={isSelected ? colors.textInverse : colors.textSecondary} />
            </View>
            <Text variant="caption" isBold align="center" color={isSelected ? 'textPrimary' : 'textSecondary'}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget, alignItems: 'center', gap: 2 },
    iconFrame: {
        width: sizes.touchTarget,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.button,
    },
    selectedIconFrame: { backgroundColor: colors.surfaceInverse },
});
