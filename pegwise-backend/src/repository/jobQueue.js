import PgBoss from 'pg-boss';
import { JOB_RETENTION_SECONDS, MAINTENANCE_INTERVAL_SECONDS } from '../config/limits.js';

const QUEUE_NAME = 'cartoon';
const RETRY_LIMIT = 1;

function adaptDatabase(database) {
    return { executeSql: (text, values) => database.query(text, values) };
}

/** Creates or upgrades the tables of pg-boss, and creates the queue. */
export async function migrateJobQueue(databaseUrl) {
    const boss = await new PgBoss({ connectionString: databaseUrl, supervise: false, schedule: false }).start();
    await boss.createQueue(QUEUE_NAME);
    await boss.stop();
}

/** Returns the queue of job ids. An id that is not acknowledged within `attemptTimeoutSeconds` is delivered again. */
export async function openJobQueue({ database, logger, attemptTimeoutSeconds }) {
    const boss = new PgBoss({
        db: adaptDatabase(database),
        migrate: false,
        schedule: false,
        maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    });
    boss.on('error', (error) => logger.warn({ error }, 'queue maintenance failed'));
    await boss.start();

    return {
        async enqueueJobId(transaction, jobId) {
            await boss.send(QUEUE_NAME, null, {
                id: jobId,
                db: adaptDatabase(transaction),
                retryLimit: RETRY_LIMIT,
                expireInSeconds: attemptTimeoutSeconds,
                retentionSeconds: JOB_RETENTION_SECONDS,
            });
        },

        // `boss.work` does not await its acknowledgments, so a lost connection would be an unhandled rejection.
        async fetchJobId() {
            const [message] = await boss.fetch(QUEUE_NAME);
            return message?.id ?? null;
        },

        acknowledgeJobId: (jobId) => boss.deleteJob(QUEUE_NAME, jobId),
        closeQueue: () => boss.stop(),
    };
}
