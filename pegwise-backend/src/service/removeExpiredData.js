import { HEARTBEAT_TIMEOUT_SECONDS, JOB_RETENTION_SECONDS, JOB_TIMEOUT_SECONDS } from '../config/limits.js';
import { deleteJobsOlderThan, failOpenJobsOlderThan } from '../repository/jobRepository.js';
import { deleteStaleWorkers } from '../repository/workerRepository.js';

/** Fails overdue jobs, and deletes expired jobs and the records of dead workers. Every process runs it. */
export async function removeExpiredData(database) {
    await failOpenJobsOlderThan(database, JOB_TIMEOUT_SECONDS);
    await deleteJobsOlderThan(database, JOB_RETENTION_SECONDS);
    await deleteStaleWorkers(database, HEARTBEAT_TIMEOUT_SECONDS);
}
