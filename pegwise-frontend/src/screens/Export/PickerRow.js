import { StyleSheet } from 'react-native';
import ListRow from '../../components/ListRow.js';
import PickerField from '../../components/PickerField.js';

/** A `ListRow` that picks one of `values`, each shown as `getLabel(value)`. */
export default function PickerRow({ title, values, getLabel, value, onChange }) {
    const options = values.map((optionValue) => ({ value: optionValue, label: getLabel(optionValue) }));

    return (
        <ListRow title={title}>
            <PickerField
                label={title}
                isLabelHidden
                options={options}
                value={value}
                style={styles.field}
                onChange={onChange}
            />
        </ListRow>
    );
}

const styles = StyleSheet.create({
    field: { maxWidth: '65%' },
});
