import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorSummary from '../../../components/ColorSummary.js';
import IconButton from '../../../components/IconButton.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { toggleColorExclusion, toggleColorLock } from '../../../core/conversion/simplification/colorChoices.js';
import { spacing } from '../../../styles/tokens.js';

function ColorChoiceRow({ color, beadCount, isLocked, isExcluded, canExclude, setOptions }) {
    const { getText } = useLocalization();
    const { code } = color;
    const usageText = beadCount > 0 ? getText('common.beadCount', { count: beadCount }) : getText('simplify.notUsed');

    return (
        <View style={styles.row}>
            <ColorSummary color={color} detail={isExcluded ? getText('simplify.excluded') : usageText} />
            <IconButton
                icon={isLocked ? Lock : LockOpen}
                label={getText('simplify.lockColor', { code })}
                color="textSecondary"
                isSelected={isLocked}
                onPress={() => setOptions((options) => toggleColorLock(options, code))}
            />
            <IconButton
                icon={Ban}
                label={getText('simplify.excludeColor', { code })}
                color="textSecondary"
                isSelected={isExcluded}
                isDisabled={!isExcluded && !canExclude}
                onPress={() => setOptions((options) => toggleColorExclusion(options, code))}
            />
        </View>
    );
}

export default memo(ColorChoiceRow);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
});
