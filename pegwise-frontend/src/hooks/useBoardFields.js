import { useState } from 'react';
import { BOARD_PROFILES, findBoardProfile } from '../core/catalog/boardProfiles.js';
import { BOARD_SIZE_RANGE, PEG_PITCH_MM_RANGE } from '../core/project/limits.js';
import { useNumberField } from './useNumberField.js';

/**
 * Returns the state of a `BoardFields` for `board` (`{ boardW, boardH, pegPitchMm }`). `onChange` receives the changed
 * fields, always valid. `isInvalid` is true while an input shows an error.
 */
export function useBoardFields({ board, onChange }) {
    const [isCustomSelected, setIsCustomSelected] = useState(false);
    const getOptions = (name, range) => ({
        value: board[name],
        range,
        onChange: (value) => onChange({ [name]: value }),
    });
    const widthField = useNumberField(getOptions('boardW', BOARD_SIZE_RANGE));
    const heightField = useNumberField(getOptions('boardH', BOARD_SIZE_RANGE));
    const pitchField = useNumberField(getOptions('pegPitchMm', PEG_PITCH_MM_RANGE));

    /** Fills in the profile's values. Any other `profileId` selects "Custom", which keeps the current values. */
    function selectProfile(profileId) {
        const profile = BOARD_PROFILES.find(({ id }) => id === profileId);
        setIsCustomSelected(!profile);
        if (profile) {
            onChange({ boardW: profile.boardW, boardH: profile.boardH, pegPitchMm: profile.pegPitchMm });
        }
    }

    return {
        profile: isCustomSelected ? null : findBoardProfile(board),
        selectProfile,
        widthField,
        heightField,
        pitchField,
        isInvalid: widthField.isInvalid || heightField.isInvalid || pitchField.isInvalid,
    };
}
