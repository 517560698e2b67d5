const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

/** Returns `seconds` as hours and minutes. It rounds up, so remaining work never reads as 0 minutes. */
export function formatDuration(seconds, getText) {
    const totalMinutes = Math.ceil(seconds / SECONDS_PER_MINUTE);
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) {
        return getText('duration.minutes', { minutes });
    }
    return getText(minutes === 0 ? 'duration.hours' : 'duration.hoursAndMinutes', { hours, minutes });
}
