import { useState } from 'react';
import { isFinished } from '../../core/boards/boardProgress.js';
import { useBuildProgress } from '../../hooks/useBuildProgress.js';

/** Returns `[isCelebrating, setIsCelebrating]`. Placing the last bead sets it; opening a finished piece does not. */
export function useCelebration() {
    const isPieceFinished = isFinished(useBuildProgress());
    const [wasPieceFinished, setWasPieceFinished] = useState(isPieceFinished);
    const [isCelebrating, setIsCelebrating] = useState(false);

    if (isPieceFinished !== wasPieceFinished) {
        setWasPieceFinished(isPieceFinished);
        setIsCelebrating(isPieceFinished);
    }
    return [isCelebrating, setIsCelebrating];
}
