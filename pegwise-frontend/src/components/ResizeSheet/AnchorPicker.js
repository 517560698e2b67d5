import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { colors, radii, sizes } from '../../styles/tokens.js';
import BeadSwatch from '../BeadSwatch.js';
import Touchable from '../Touchable.js';

const SWATCH_SIZE = 28;
const ROW_FRACTIONS = { top: 0, middle: 0.5, bottom: 1 };
const COLUMN_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/** Nine pegs, with a bead on the selected `anchor` (see resizeGrid.js). */
export default function AnchorPicker({ anchor, onChange }) {
    const { getText } = useLocalization();

    return (
        <View role="radiogroup" aria-label={getText('resize.anchor')} style={styles.grid}>
            {Object.entries(ROW_FRACTIONS).map(([rowName, y]) => (
                <View key={rowName} style={styles.row}>
                    {Object.entries(COLUMN_FRACTIONS).map(([columnName, x]) => {
                        const isSelected = x === anchor.x && y === anchor.y;
                        return (
                            <Touchable
                                key={columnName}
                                role="radio"
                                aria-label={getText(`resize.anchors.${rowName}.${columnName}`)}
                                aria-checked={isSelected}
                                onPress={() => onChange({ x, y })}
                                style={styles.option}
                            >
                                <BeadSwatch hex={isSelected ? colors.primary : null} size={SWATCH_SIZE} />
                            </Touchable>
                        );
                    })}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { borderRadius: radii.button, backgroundColor: colors.background },
    row: { flexDirection: 'row' },
    option: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
