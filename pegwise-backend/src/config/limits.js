export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 25_000_000;
export const IMAGE_FORMATS = ['jpeg', 'png', 'webp'];
export const MAX_GRID_SIZE = 600;

/** The app refunds a job after this time, so the server fails it then. */
export const JOB_TIMEOUT_SECONDS = 90;

/** The longest estimated wait and run of an accepted job. The rest of the timeout is for the upload and download. */
export const MAX_QUEUE_SECONDS = 80;

/** A job and its result are deleted this long after its submission. */
export const JOB_RETENTION_SECONDS = 600;

export const MAINTENANCE_INTERVAL_SECONDS = 2;
export const HEARTBEAT_INTERVAL_SECONDS = 2;
export const HEARTBEAT_TIMEOUT_SECONDS = 10;
