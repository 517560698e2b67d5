import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale.js';
import { colors, radii, shadows, sizes, spacing } from '../styles/tokens.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const SEGMENT_INSET = 3;

/** `options` is `[{ value, label }]`, and `label` names the group for screen readers. */
export default function SegmentedControl({ options, value, onChange, label, style }) {
    // With large text, a segment moves to the next line instead of breaking inside a word.
    const flexWrap = useFontScale() > 1 ? 'wrap' : 'nowrap';

    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, { flexWrap }, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.touchTarget}
                    >
                        <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                            <Text
                                variant="label"
                                isBold
                                align="center"
                                color={isSelected ? 'textPrimary' : 'textSecondary'}
                            >
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.canvasBackground },
    touchTarget: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        padding: SEGMENT_INSET,
    },
    segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.button - SEGMENT_INSET },
    selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.control },
});
