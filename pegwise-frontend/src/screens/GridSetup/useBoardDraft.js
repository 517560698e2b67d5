import { useState } from 'react';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useBoardFields } from '../../hooks/useBoardFields.js';

/** Holds the board fields, starting from the open project or the settings. */
export function useBoardDraft() {
    const { settings } = useSettings();
    const { boardW, boardH, pegPitchMm } = useOpenProject()?.project ?? settings;
    const [board, setBoard] = useState({ boardW, boardH, pegPitchMm });
    const boardFields = useBoardFields({ board, onChange: (fields) => setBoard({ ...board, ...fields }) });
    return { board, boardFields };
}
