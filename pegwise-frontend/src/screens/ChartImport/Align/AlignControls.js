import { StyleSheet, View } from 'react-native';
import AdjustPanel from '../../../components/AdjustPanel.js';
import FieldError from '../../../components/FieldError.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { GRID_SIZE_RANGE } from '../../../core/project/limits.js';
import { useNumberField } from '../../../hooks/useNumberField.js';
import { spacing } from '../../../styles/tokens.js';
import CountField from './CountField.js';
import GridStatus from './GridStatus.js';

function useCountField({ grid, setCounts }, countName) {
    const count = grid?.[countName] ?? null;
    const onChange = (nextCount) => setCounts({ [countName]: nextCount });
    return {
        countName,
        count,
        onChange,
        inputProps: useNumberField({ value: count, range: GRID_SIZE_RANGE, onChange }),
    };
}

export default function AlignControls({ gridEditor, onNext }) {
    const { getText } = useLocalization();
    const fields = [useCountField(gridEditor, 'columnCount'), useCountField(gridEditor, 'rowCount')];
    const invalidFields = fields.filter(({ inputProps }) => inputProps.isInvalid);
    const canContinue = gridEditor.grid !== null && !gridEditor.counting.isPending && invalidFields.length === 0;

    return (
        <AdjustPanel canContinue={canContinue} onNext={onNext}>
            <GridStatus status={gridEditor.status} />
            <View style={styles.fields}>
                {fields.map((field) => (
                    <CountField key={field.countName} {...field} />
                ))}
            </View>
            {invalidFields.map(({ countName }) => (
                <FieldError
                    key={countName}
                    message={getText(`chartImport.align.${countName}.error`, GRID_SIZE_RANGE)}
                />
            ))}
        </AdjustPanel>
    );
}

const styles = StyleSheet.create({
    fields: { flexDirection: 'row', gap: spacing.md },
});
