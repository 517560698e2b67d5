import { StyleSheet } from 'react-native';
import ColorOptionCard from '../../components/ColorOptionCard.js';
import Notice from '../../components/Notice.js';
import OptionGrid from '../../components/OptionGrid.js';
import OwnedCountText from '../../components/OwnedCountText.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { getColorDifference } from '../../core/color/getColorDifference.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { useLayout } from '../../hooks/useLayout.js';
import { formatColorDifference } from './formatColorDifference.js';

/** The `similarColors` of `fromColor` to choose from, after `selectedColor` when that is not one of them. */
export default function SimilarColorGrid({ fromColor, similarColors, selectedColor, onSelect }) {
    const { getText } = useLocalization();
    const { isNarrow } = useLayout();
    const columnCount = useFontScale() > 1 || isNarrow ? 3 : 4;

    if (!selectedColor) {
        return <Notice tone="warning" message={getText('replaceColor.noSimilarColor')} />;
    }
    const isSelectionListed = similarColors.some(({ code }) => code === selectedColor.code);
    const listedColors = isSelectionListed ? similarColors : [selectedColor, ...similarColors];

    return (
        <OptionGrid label={getText('replaceColor.similarColors')} columnCount={columnCount}>
            {listedColors.map((color) => (
                <ColorOptionCard
                    key={color.code}
                    color={color}
                    isSelected={color.code === selectedColor.code}
                    onPress={() => onSelect(color)}
                    style={styles.card}
                >
                    {color.name ? (
                        <Text variant="caption" align="center" numberOfLines={2}>
                            {color.name}
                        </Text>
                    ) : null}
                    <Text variant="caption" color="textSecondary">
                        {formatColorDifference(getColorDifference(fromColor.lab, color.lab))}
                    </Text>
                    <OwnedCountText color={color} />
                </ColorOptionCard>
            ))}
        </OptionGrid>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, justifyContent: 'flex-start' },
});
