/* Each function takes `database`, which is the pool or an open transaction. */

const IS_OPEN = "status IN ('pending', 'generating')";
const SUBMISSION_LOCK_ID = 1;

/** Makes other submissions wait until `transaction` ends, also in other processes. */
export async function lockSubmissions(transaction) {
    await transaction.query('SELECT pg_advisory_xact_lock($1)', [SUBMISSION_LOCK_ID]);
}

export async function insertJob(database, { jobId, requestHash, parameters, estimatedSeconds, imageBytes }) {
    await database.query(
        'INSERT INTO cartoon_jobs (id, request_hash, parameters, estimated_seconds, upload) VALUES ($1, $2, $3, $4, $5)',
        [jobId, requestHash, parameters, estimatedSeconds, imageBytes],
    );
}

export async function findJobId(database, requestHash) {
    const { rows } = await database.query('SELECT id FROM cartoon_jobs WHERE request_hash = $1', [requestHash]);
    return rows[0]?.id ?? null;
}

export async function findJobStatus(database, jobId) {
    const { rows } = await database.query('SELECT status, error FROM cartoon_jobs WHERE id = $1', [jobId]);
    return rows[0] ?? null;
}

export async function findJobResult(database, jobId) {
    const { rows } = await database.query('SELECT result FROM cartoon_jobs WHERE id = $1', [jobId]);
    return rows[0]?.result ?? null;
}

/** Returns the estimated worker time of all open jobs. */
export async function getBacklogSeconds(database) {
    const { rows } = await database.query(
        `SELECT coalesce(sum(estimated_seconds), 0)::integer AS seconds FROM cartoon_jobs WHERE ${IS_OPEN}`,
    );
    return rows[0].seconds;
}

/** Marks an open job as generating and returns `{ imageBytes, parameters }`. Returns `null` when it has ended. */
export async function startJob(database, jobId) {
    const { rows } = await database.query(
        `UPDATE cartoon_jobs SET status = 'generating' WHERE id = $1 AND ${IS_OPEN}
         RETURNING upload AS "imageBytes", parameters`,
        [jobId],
    );
    return rows[0] ?? null;
}

/** Ends an open job with either `resultBytes` or `error`, and deletes its upload. */
export async function finishJob(database, jobId, { resultBytes = null, error = null }) {
    await database.query(
        `UPDATE cartoon_jobs SET status = $2, result = $3, error = $4, upload = NULL WHERE id = $1 AND ${IS_OPEN}`,
        [jobId, resultBytes ? 'succeeded' : 'failed', resultBytes, error],
    );
}

/** Deletes the job's upload and result. A failed job has neither, and keeps its status. */
export async function markJobCancelled(database, jobId) {
    await database.query(
        "UPDATE cartoon_jobs SET status = 'cancelled', upload = NULL, result = NULL WHERE id = $1 AND status <> 'failed'",
        [jobId],
    );
}

export async function failOpenJobsOlderThan(database, ageSeconds) {
    await database.query(
        `UPDATE cartoon_jobs SET status = 'failed', error = 'timeout', upload = NULL
         WHERE ${IS_OPEN} AND created_at < now() - make_interval(secs => $1)`,
        [ageSeconds],
    );
}

export async function deleteJobsOlderThan(database, ageSeconds) {
    await database.query('DELETE FROM cartoon_jobs WHERE created_at < now() - make_interval(secs => $1)', [ageSeconds]);
}
