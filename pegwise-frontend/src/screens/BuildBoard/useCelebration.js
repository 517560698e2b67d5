import { useState } from 'react';
import { isFinished } from '../../core/boards/boardProgress.js';
import { useBuildProgress } from '../../hooks/useBuildProgress.js';

/** Returns `[isCelebrating, setIsCelebrating]`. Placing the last bead sets it; opening a finished project does not. */
export function useCelebration() {
    const isProjectFinished = isFinished(useBuildProgress());
    const [wasProjectFinished, setWasProjectFinished] = useState(isProjectFinished);
    const [isCelebrating, setIsCelebrating] = useState(false);

    if (isProjectFinished !== wasProjectFinished) {
        setWasProjectFinished(isProjectFinished);
        setIsCelebrating(isProjectFinished);
    }
    return [isCelebrating, setIsCelebrating];
}
