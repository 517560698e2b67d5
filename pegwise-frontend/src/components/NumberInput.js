import { StyleSheet } from 'react-native';
import { useFontScale } from '../hooks/useFontScale.js';
import TextField from './TextField.js';

const MIN_WIDTH = 64;
const DIGIT_WIDTH = 12;

/** A numeric `TextField` that fits the values of `range`. The caller parses `text` with `parseNumberInput`. */
export default function NumberInput({ text, range, style, ...fieldProps }) {
    const textWidth = String(range.max).length * DIGIT_WIDTH * useFontScale();

    return (
        <TextField
            value={text}
            isBold
            inputMode={range.isDecimal ? 'decimal' : 'numeric'}
            selectTextOnFocus
            style={[{ width: Math.max(MIN_WIDTH, textWidth) }, style]}
            inputStyle={styles.input}
            {...fieldProps}
        />
    );
}

const styles = StyleSheet.create({
    input: { paddingHorizontal: 0, textAlign: 'center' },
});
