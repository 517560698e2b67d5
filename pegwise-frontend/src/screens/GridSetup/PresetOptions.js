import { StyleSheet, View } from 'react-native';
import OptionCard from '../../components/OptionCard.js';
import OptionGrid from '../../components/OptionGrid.js';
import PatternThumbnail from '../../components/PatternThumbnail.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { colors, radii, spacing } from '../../styles/tokens.js';
import { STYLE_PRESET_IDS } from './usePreviewPatterns.js';

/**
 * The style presets with their thumbnails. `presetPatterns` is `null` until they are converted, and their color counts
 * are estimates when `isCoarse`. The selected preset shows the pattern's own `colorCount`, once it is known.
 */
export default function PresetOptions({ presetId, presetPatterns, colorCount, isCoarse, onSelect }) {
    const { getText } = useLocalization();

    function getColorCountText(optionId) {
        if (optionId === presetId && colorCount !== null) {
            return getText('common.colorCount', { count: colorCount });
        }
        if (!presetPatterns) {
            return '…';
        }
        const count = presetPatterns[optionId].palette.length;
        return getText(isCoarse ? 'gridSetup.estimatedColorCount' : 'common.colorCount', { count });
    }

    return (
        <OptionGrid label={getText('gridSetup.style')} columnCount={STYLE_PRESET_IDS.length}>
            {STYLE_PRESET_IDS.map((optionId) => (
                <OptionCard
                    key={optionId}
                    label={getText(`gridSetup.presets.${optionId}`)}
                    accessibilityHint={getColorCountText(optionId)}
                    isSelected={optionId === presetId}
                    onPress={() => onSelect(optionId)}
                    style={styles.option}
                >
                    <PatternThumbnail
                        pattern={presetPatterns?.[optionId]}
                        view="flat"
                        hasPegs={false}
                        contentFit="cover"
                        style={styles.thumbnail}
                    />
                    <View style={styles.texts}>
                        <Text variant="caption" isBold align="center">
                            {getText(`gridSetup.presets.${optionId}`)}
                        </Text>
                        <Text variant="caption" color="textSecondary" align="center">
                            {getColorCountText(optionId)}
                        </Text>
                    </View>
                </OptionCard>
            ))}
        </OptionGrid>
    );
}

const styles = StyleSheet.create({
    option: { flexGrow: 1, justifyContent: 'flex-start', gap: spacing.xs, paddingVertical: spacing.xs },
    texts: { marginHorizontal: -spacing.xs },
    thumbnail: { width: '100%', aspectRatio: 1.5, borderRadius: radii.input, backgroundColor: colors.background },
});
