import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../../components/Button.js';
import FieldError from '../../../components/FieldError.js';
import Footer from '../../../components/Footer.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { GRID_SIZE_RANGE } from '../../../core/project/limits.js';
import { useNumberField } from '../../../hooks/useNumberField.js';
import { sizes, spacing } from '../../../styles/tokens.js';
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
        <>
            <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.controls}
            >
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
            </ScrollView>
            <Footer>
                <Button label={getText('common.next')} isDisabled={!canContinue} onPress={onNext} />
            </Footer>
        </>
    );
}

const styles = StyleSheet.create({
    controls: {
        flexGrow: 1,
        justifyContent: 'center',
        alignSelf: 'center',
        width: '100%',
        maxWidth: sizes.maxFormWidth,
        gap: spacing.md,
        paddingVertical: spacing.md,
        paddingHorizontal: spacing.lg,
    },
    fields: { flexDirection: 'row', gap: spacing.md },
});
