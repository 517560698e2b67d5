import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { OWNED_COUNT_RANGE } from '../core/project/limits.js';
import { useNumberField } from '../hooks/useNumberField.js';
import { spacing } from '../styles/tokens.js';
import FieldError from './FieldError.js';
import NumberInput from './NumberInput.js';

/** A list row of `children` and the input for the stock of `color`. Calls `onChange(brandId, code, ownedCount)`. */
export default function OwnedCountRow({ color, ownedCount, onChange, children }) {
    const { getText } = useLocalization();
    const field = useNumberField({
        value: ownedCount,
        range: OWNED_COUNT_RANGE,
        emptyValue: 0,
        onChange: (count) => onChange(color.brandId, color.code, count),
    });

    return (
        <View>
            <View style={styles.row}>
                {children}
                <NumberInput
                    label={getText('inventory.ownedCountLabel', { code: color.code })}
                    placeholder="0"
                    {...field}
                />
            </View>
            {field.isInvalid && <FieldError message={getText('common.wholeNumberError', OWNED_COUNT_RANGE)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 6 },
});
