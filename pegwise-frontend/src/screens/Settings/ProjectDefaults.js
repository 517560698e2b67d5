import { StyleSheet } from 'react-native';
import BoardFields from '../../components/BoardFields.js';
import BrandPicker from '../../components/BrandPicker.js';
import Card from '../../components/Card.js';
import Divider from '../../components/Divider.js';
import SecondsPerBeadRow from '../../components/SecondsPerBeadRow.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { SECONDS_PER_BEAD_RANGE } from '../../core/project/limits.js';
import { useBoardFields } from '../../hooks/useBoardFields.js';
import { useNumberField } from '../../hooks/useNumberField.js';
import { spacing } from '../../styles/tokens.js';

/** The settings that each new project starts with. */
export default function ProjectDefaults() {
    const { getText } = useLocalization();
    const { settings, updateSettings } = useSettings();
    const boardFields = useBoardFields({ board: settings, onChange: updateSettings });
    const secondsField = useNumberField({
        value: settings.secondsPerBead,
        range: SECONDS_PER_BEAD_RANGE,
        onChange: (secondsPerBead) => updateSettings({ secondsPerBead }),
    });

    return (
        <Card style={styles.card}>
            <BrandPicker
                label={getText('settings.brand')}
                brandId={settings.brandId}
                onChange={(brandId) => updateSettings({ brandId })}
                style={styles.brandPicker}
            />
            <BoardFields fields={boardFields} />
            <Divider />
            <SecondsPerBeadRow field={secondsField} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
    brandPicker: { marginVertical: spacing.xs },
});
