import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../styles/tokens.js';
import Text from './Text.js';

export default function Slider({ label, value, valueText, min, max, step, isDisabled = false, onChange }) {
    return (
        <View style={styles.container}>
            <View style={styles.header}>
                <Text isBold style={styles.label}>
                    {label}
                </Text>
                <Text variant="label" isBold color="textSecondary">
                    {valueText}
                </Text>
            </View>
            <NativeSlider
                aria-label={label}
                aria-valuetext={valueText}
                value={value}
                minimumValue={min}
                maximumValue={max}
                step={step}
                disabled={isDisabled}
                tapToSeek
                minimumTrackTintColor={colors.primary}
                maximumTrackTintColor={colors.borderStrong}
                thumbTintColor={colors.primary}
                onValueChange={onChange}
                style={styles.slider}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { paddingTop: spacing.sm },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    label: { flex: 1 },
    slider: { height: sizes.touchTarget },
});
