import { useLocalization } from '../contexts/LocalizationContext.js';
import FieldError from './FieldError.js';
import ListRow from './ListRow.js';
import NumberInput from './NumberInput.js';

/** The input for the pace of the time estimate. `field` comes from `useNumberField`. */
export default function SecondsPerBeadRow({ field }) {
    const { getText } = useLocalization();

    return (
        <>
            <ListRow title={getText('settings.secondsPerBead')} subtitle={getText('settings.secondsPerBeadHint')}>
                <NumberInput label={getText('settings.secondsPerBead')} {...field} />
            </ListRow>
            {field.isInvalid && <FieldError message={getText('settings.secondsPerBeadError', field.range)} />}
        </>
    );
}
