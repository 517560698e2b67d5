import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../styles/tokens.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A row of a `ListCard`. It ends with `children`, or with a chevron when it has only `onPress`. */
export default function ListRow({
    icon: Icon,
    title,
    subtitle,
    value,
    isCompact = false,
    children,
    ...touchableProps
}) {
    const isPressable = Boolean(touchableProps.onPress);
    const Container = isPressable ? Touchable : View;

    return (
        <Container style={[styles.row, isCompact && styles.compactRow]} {...touchableProps}>
            {Icon && (
                <View style={styles.iconFrame}>
                    <Icon size={sizes.icon} color={colors.success} />
                </View>
            )}
            <View style={styles.texts}>
                <Text variant={isCompact ? 'label' : 'body'} isBold>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="label" color="textSecondary">
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {value ? <Text color="textSecondary">{value}</Text> : null}
            {children ?? (isPressable && <ChevronRight size={sizes.icon} color={colors.textSecondary} />)}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
    compactRow: { minHeight: sizes.touchTarget },
    iconFrame: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        marginVertical: 2,
        borderRadius: radii.button,
        backgroundColor: colors.accentTint,
    },
    texts: { flex: 1 },
});
