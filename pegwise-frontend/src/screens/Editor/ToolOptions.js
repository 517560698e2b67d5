import { StyleSheet, View } from 'react-native';
import SegmentedControl from '../../components/SegmentedControl.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { spacing } from '../../styles/tokens.js';
import { BRUSH_SIZES, SYMMETRIES } from './editorOptions.js';

function OptionField(controlProps) {
    return (
        <View style={styles.field}>
            <Text aria-hidden variant="label" isBold>
                {controlProps.label}
            </Text>
            <SegmentedControl {...controlProps} />
        </View>
    );
}

export default function ToolOptions({ options, onChange }) {
    const { getText, formatNumber } = useLocalization();

    return (
        <View style={styles.fields}>
            <OptionField
                label={getText('editor.brushSize')}
                options={BRUSH_SIZES.map((value) => ({ value, label: formatNumber(value) }))}
                value={options.brushSize}
                onChange={(brushSize) => onChange({ brushSize })}
            />
            <OptionField
                label={getText('editor.symmetry.title')}
                options={Object.keys(SYMMETRIES).map((value) => ({
                    value,
                    label: getText(`editor.symmetry.${value}`),
                }))}
                value={options.symmetryId}
                onChange={(symmetryId) => onChange({ symmetryId })}
            />
            <OptionField
                label={getText('editor.shapeStyle.title')}
                options={['hollow', 'filled'].map((value) => ({ value, label: getText(`editor.shapeStyle.${value}`) }))}
                value={options.isShapeFilled ? 'filled' : 'hollow'}
                onChange={(shapeStyle) => onChange({ isShapeFilled: shapeStyle === 'filled' })}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    fields: { gap: spacing.md },
    field: { gap: spacing.xs },
});
