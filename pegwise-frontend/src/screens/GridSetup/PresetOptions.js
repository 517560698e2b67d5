import { StyleSheet, View } from 'react-native';
import OptionCard from '../../components/OptionCard.js';
import OptionGrid from '../../components/OptionGrid.js';
import PatternThumbnail from '../../components/PatternThumbnail.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { isLargeGrid } from '../../core/conversion/coarsePattern.js';
import { colors, radii, spacing } from '../../styles/tokens.js';
import { STYLE_PRESET_IDS } from './usePreviewPatterns.js';

const THUMBNAIL_HEIGHT = 68;

function PresetOption({ title, subtitle, pattern, thumbnailWidth, ...cardProps }) {
    return (
        <OptionCard label={title} accessibilityHint={subtitle} style={styles.option} {...cardProps}>
            <PatternThumbnail
                pattern={pattern}
                view="flat"
                hasPegs={false}
                style={[styles.thumbnail, { width: thumbnailWidth }]}
            />
            <View style={styles.texts}>
                <Text variant="caption" isBold align="center">
                    {title}
                </Text>
                <Text variant="caption" color="textSecondary" align="center">
                    {subtitle}
                </Text>
            </View>
        </OptionCard>
    );
}

/**
 * The style presets with their thumbnails. `presetPatterns` is `null` until they are converted, and their color counts
 * are estimates for a large grid. The selected preset shows the pattern's own `colorCount`, once it is known.
 */
export default function PresetOptions({ draft, presetPatterns, colorCount, onSelect }) {
    const { getText } = useLocalization();
    const selectedPresetId = draft.conversionOptions.presetId;

    function getColorCountText(presetId) {
        if (presetId === selectedPresetId && colorCount !== null) {
            return getText('common.colorCount', { count: colorCount });
        }
        if (!presetPatterns) {
            return '…';
        }
        const count = presetPatterns[presetId].palette.length;
        return getText(isLargeGrid(draft) ? 'gridSetup.estimatedColorCount' : 'common.colorCount', { count });
    }

    return (
        <OptionGrid label={getText('gridSetup.style')} columnCount={STYLE_PRESET_IDS.length}>
            {STYLE_PRESET_IDS.map((presetId) => (
                <PresetOption
                    key={presetId}
                    title={getText(`gridSetup.presets.${presetId}`)}
                    subtitle={getColorCountText(presetId)}
                    pattern={presetPatterns?.[presetId]}
                    thumbnailWidth={Math.ceil((THUMBNAIL_HEIGHT * draft.widthCells) / draft.heightCells)}
                    isSelected={presetId === selectedPresetId}
                    onPress={() => onSelect(presetId)}
                />
            ))}
        </OptionGrid>
    );
}

const styles = StyleSheet.create({
    option: { flexGrow: 1, justifyContent: 'flex-start', gap: spacing.xs, paddingVertical: spacing.xs },
    texts: { marginHorizontal: -spacing.xs / 2 },
    thumbnail: {
        height: THUMBNAIL_HEIGHT,
        maxWidth: '100%',
        borderRadius: radii.input,
        backgroundColor: colors.background,
    },
});
