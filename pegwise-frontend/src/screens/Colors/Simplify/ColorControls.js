import { StyleSheet, View } from 'react-native';
import Divider from '../../../components/Divider.js';
import SwitchRow from '../../../components/SwitchRow.js';
import Text from '../../../components/Text.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { spacing } from '../../../styles/tokens.js';
import ColorLimitSlider from './ColorLimitSlider.js';

export default function ColorControls({ options, availableCount, onChange }) {
    const { getText } = useLocalization();

    return (
        <>
            <ColorLimitSlider
                colorLimit={options.colorLimit}
                lockedCount={options.lockedCodes?.length ?? 0}
                availableCount={availableCount}
                onChange={(colorLimit) => onChange({ colorLimit })}
            />
            <Divider />
            <SwitchRow
                title={getText('simplify.merge.title')}
                subtitle={getText('simplify.merge.subtitle')}
                value={Boolean(options.shouldMergeIsolatedCells)}
                onChange={(shouldMergeIsolatedCells) => onChange({ shouldMergeIsolatedCells })}
            />
            <Divider />
            <View style={styles.listHeading}>
                <Text role="heading" isBold>
                    {getText('simplify.choices.title')}
                </Text>
                <Text variant="label" color="textSecondary">
                    {getText('simplify.choices.subtitle')}
                </Text>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    listHeading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
