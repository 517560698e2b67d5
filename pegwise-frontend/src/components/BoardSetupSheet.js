import { useState } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useOpenProject } from '../contexts/OpenProjectContext.js';
import { getBoardCount } from '../core/boards/boardLayout.js';
import { updateBoardSettings } from '../core/boards/buildPosition.js';
import { SECONDS_PER_BEAD_RANGE } from '../core/project/limits.js';
import { useBoardFields } from '../hooks/useBoardFields.js';
import { useNumberField } from '../hooks/useNumberField.js';
import BoardFields from './BoardFields.js';
import BottomSheet from './BottomSheet.js';
import Button from './Button.js';
import Divider from './Divider.js';
import MirrorSwitchRow from './MirrorSwitchRow.js';
import SecondsPerBeadRow from './SecondsPerBeadRow.js';

/** Edits the board size, seconds per bead and mirroring of the open project. Every mark is kept. */
export default function BoardSetupSheet({ onClose }) {
    const { getText } = useLocalization();
    const { project, session } = useOpenProject();
    const { boardW, boardH, pegPitchMm, secondsPerBead } = project;
    const [draft, setDraft] = useState({ boardW, boardH, pegPitchMm, secondsPerBead });
    const updateDraft = (fields) => setDraft((previousDraft) => ({ ...previousDraft, ...fields }));
    const boardFields = useBoardFields({ board: draft, onChange: updateDraft });
    const secondsField = useNumberField({
        value: draft.secondsPerBead,
        range: SECONDS_PER_BEAD_RANGE,
        onChange: (secondsPerBead) => updateDraft({ secondsPerBead }),
    });

    function applyDraft() {
        updateBoardSettings(session, draft);
        onClose();
    }

    return (
        <BottomSheet
            title={getText('build.setup.title')}
            subtitle={getText('build.setup.subtitle', { count: getBoardCount({ ...project, ...draft }) })}
            footer={
                <Button
                    label={getText('common.apply')}
                    isDisabled={boardFields.isInvalid || secondsField.isInvalid}
                    onPress={applyDraft}
                />
            }
            onClose={onClose}
        >
            <View>
                <MirrorSwitchRow project={project} session={session} />
                <Divider />
                <BoardFields fields={boardFields} />
                <Divider />
                <SecondsPerBeadRow field={secondsField} />
            </View>
        </BottomSheet>
    );
}
