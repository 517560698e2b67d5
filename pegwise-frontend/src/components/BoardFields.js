import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { BOARD_PROFILES } from '../core/catalog/boardProfiles.js';
import { spacing } from '../styles/tokens.js';
import Divider from './Divider.js';
import FieldError from './FieldError.js';
import ListRow from './ListRow.js';
import NumberInput from './NumberInput.js';
import PickerField from './PickerField.js';
import SizeInputRow from './SizeInputRow.js';

const CUSTOM_PROFILE_ID = 'custom';
const PROFILE_IDS = [...BOARD_PROFILES.map((profile) => profile.id), CUSTOM_PROFILE_ID];

/** The pegboard's profile, peg counts and peg pitch, for a white surface. `fields` comes from `useBoardFields`. */
export default function BoardFields({ fields }) {
    const { getText } = useLocalization();
    const { profile, selectProfile, widthField, heightField, pitchField } = fields;
    const isPitchEstimated = profile !== null && !profile.isPitchConfirmed;

    return (
        <View>
            <PickerField
                label={getText('board.profile')}
                options={PROFILE_IDS.map((id) => ({ value: id, label: getText(`board.profiles.${id}`) }))}
                value={profile?.id ?? CUSTOM_PROFILE_ID}
                onChange={selectProfile}
                style={styles.picker}
            />
            <SizeInputRow
                title={getText('board.size')}
                subtitle={getText('board.sizeHint')}
                widthField={{ ...widthField, label: getText('board.width') }}
                heightField={{ ...heightField, label: getText('board.height') }}
                errorMessage={getText('board.sizeError', widthField.range)}
            />
            <Divider />
            <ListRow
                title={getText('board.pitch')}
                subtitle={getText(isPitchEstimated ? 'board.pitchEstimate' : 'board.pitchHint')}
            >
                <NumberInput label={getText('board.pitch')} {...pitchField} />
            </ListRow>
            {pitchField.isInvalid && <FieldError message={getText('board.pitchError', pitchField.range)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { marginVertical: spacing.xs },
});
