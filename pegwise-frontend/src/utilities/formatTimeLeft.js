import { estimateBuildSeconds } from '../core/boards/estimateBuildSeconds.js';
import { formatDuration } from './formatDuration.js';

/** Returns the time left for a project or board with `{ beadCount, markedCount }`, or that it is finished. */
export function formatTimeLeft(progress, secondsPerBead, getText) {
    const seconds = estimateBuildSeconds(progress, secondsPerBead);
    return seconds === 0
        ? getText('build.finished')
        : getText('build.timeLeft', { duration: formatDuration(seconds, getText) });
}
