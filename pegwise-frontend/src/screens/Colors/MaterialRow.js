import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge.js';
import ColorSummary from '../../components/ColorSummary.js';
import OwnedCountRow from '../../components/OwnedCountRow.js';
import Touchable from '../../components/Touchable.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { colors, sizes, spacing } from '../../styles/tokens.js';

function MaterialRow({ color, beadCount, ownedCount, shortageCount, hasInventory, onSelectCode, onChangeOwnedCount }) {
    const { getText } = useLocalization();

    return (
        <OwnedCountRow color={color} ownedCount={ownedCount} onChange={onChangeOwnedCount}>
            <Touchable
                accessibilityHint={getText('colors.rowHint')}
                onPress={() => onSelectCode(color.code)}
                style={styles.button}
            >
                <View style={styles.summary}>
                    <ColorSummary color={color} detail={getText('common.beadCount', { count: beadCount })} />
                </View>
                {shortageCount > 0 ? (
                    <Badge
                        label={getText('colors.shortage', { shortageCount })}
                        tone={hasInventory ? 'warning' : 'neutral'}
                        isSmall
                    />
                ) : (
                    <View role="img" aria-label={getText('colors.inStock')} style={styles.check}>
                        <Check size={sizes.icon} color={colors.success} />
                    </View>
                )}
            </Touchable>
        </OwnedCountRow>
    );
}

export default memo(MaterialRow);

const styles = StyleSheet.create({
    button: {
        flex: 1,
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        alignItems: 'center',
        gap: spacing.xs,
    },
    // Below this width, the badge moves to its own line.
    summary: { flexGrow: 1, flexBasis: 128, flexDirection: 'row' },
    check: { paddingHorizontal: spacing.xs },
});
