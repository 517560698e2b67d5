import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton.js';
import NumberInput from '../../../components/NumberInput.js';
import Text from '../../../components/Text.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { colors, radii, spacing } from '../../../styles/tokens.js';

/** The number of columns or rows, with a button on each side to step it. `count` is `null` while it is unknown. */
export default function CountField({ countName, count, inputProps, onChange }) {
    const { getText } = useLocalization();
    const label = getText(`chartImport.align.${countName}.label`);
    const isUnknown = count === null;

    return (
        <View style={styles.field}>
            <Text aria-hidden variant="caption" isBold color="textSecondary">
                {label}
            </Text>
            <View style={styles.stepper}>
                <IconButton
                    icon={Minus}
                    label={getText(`chartImport.align.${countName}.decrease`)}
                    isDisabled={isUnknown || count === inputProps.range.min}
                    onPress={() => onChange(count - 1)}
                />
                <NumberInput label={label} readOnly={isUnknown} style={styles.input} {...inputProps} />
                <IconButton
                    icon={Plus}
                    label={getText(`chartImport.align.${countName}.increase`)}
                    isDisabled={isUnknown || count === inputProps.range.max}
                    onPress={() => onChange(count + 1)}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { flex: 1, gap: spacing.xs },
    stepper: { flexDirection: 'row', borderRadius: radii.input, backgroundColor: colors.background },
    input: { flex: 1 },
});
