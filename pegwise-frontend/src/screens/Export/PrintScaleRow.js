import { useState } from 'react';
import Dialog from '../../components/Dialog.js';
import FieldError from '../../components/FieldError.js';
import ListRow from '../../components/ListRow.js';
import NumberInput from '../../components/NumberInput.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import {
    applyRulerMeasurement,
    CHECK_RULER_MM,
    CHECK_RULER_MM_RANGE,
    getPrintScale,
} from '../../core/chartExport/pdf/printScale.js';
import { parseNumberInput } from '../../utilities/parseNumberInput.js';

function PrintScaleDialog({ checkRulerMm, onChange, onClose }) {
    const { getText } = useLocalization();
    const [text, setText] = useState(String(CHECK_RULER_MM));
    const measuredMm = parseNumberInput(text, CHECK_RULER_MM_RANGE);
    const isInvalid = measuredMm === null;

    const resetAction = {
        label: getText('export.printScale.reset'),
        variant: 'text',
        onPress: () => onChange(CHECK_RULER_MM),
    };
    const actions = [
        { label: getText('common.cancel'), variant: 'neutral', onPress: onClose },
        ...(checkRulerMm === CHECK_RULER_MM ? [] : [resetAction]),
        {
            label: getText('common.apply'),
            isDisabled: isInvalid,
            onPress: () => onChange(applyRulerMeasurement(checkRulerMm, measuredMm)),
        },
    ];

    return (
        <Dialog
            title={getText('export.printScale.dialogTitle')}
            message={getText('export.printScale.message', { length: CHECK_RULER_MM })}
            actions={actions}
            onClose={onClose}
        >
            <ListRow title={getText('export.printScale.label')}>
                <NumberInput
                    label={getText('export.printScale.label')}
                    text={text}
                    range={CHECK_RULER_MM_RANGE}
                    isInvalid={isInvalid}
                    onChangeText={setText}
                />
            </ListRow>
            {isInvalid && <FieldError message={getText('export.printScale.error', CHECK_RULER_MM_RANGE)} />}
        </Dialog>
    );
}

/** Shows the correction for the user's printer, and opens the dialog that takes a new measurement. */
export default function PrintScaleRow() {
    const { getText, formatNumber } = useLocalization();
    const { settings, updateSettings } = useSettings();
    const [isDialogOpen, setIsDialogOpen] = useState(false);

    function handleChange(checkRulerMm) {
        setIsDialogOpen(false);
        updateSettings({ checkRulerMm });
    }

    return (
        <>
            <ListRow
                title={getText('export.printScale.title')}
                subtitle={getText('export.printScale.subtitle', { length: CHECK_RULER_MM })}
                value={`${formatNumber(100 * getPrintScale(settings.checkRulerMm))}%`}
                onPress={() => setIsDialogOpen(true)}
            />
            {isDialogOpen && (
                <PrintScaleDialog
                    checkRulerMm={settings.checkRulerMm}
                    onChange={handleChange}
                    onClose={() => setIsDialogOpen(false)}
                />
            )}
        </>
    );
}
