import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/tokens.js';
import FieldError from './FieldError.js';
import ListRow from './ListRow.js';
import NumberInput from './NumberInput.js';
import Text from './Text.js';

/** A `ListRow` with a width and a height. `widthField` and `heightField` hold the props of a `NumberInput`. */
export default function SizeInputRow({ widthField, heightField, errorMessage, ...rowProps }) {
    return (
        <View>
            <ListRow {...rowProps}>
                <View style={styles.inputs}>
                    <NumberInput {...widthField} />
                    <Text aria-hidden color="textSecondary">
                        ×
                    </Text>
                    <NumberInput {...heightField} />
                </View>
            </ListRow>
            {(widthField.isInvalid || heightField.isInvalid) && <FieldError message={errorMessage} />}
        </View>
    );
}

const styles = StyleSheet.create({
    inputs: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
