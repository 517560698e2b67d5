import { createApiDriver } from './createApiDriver.js';
import { createTemporaryDatabase } from './createTemporaryDatabase.js';
import { startProcess } from './startProcess.js';
import { startProxy } from './startProxy.js';

const BASE_ENVIRONMENT = {
    HOST: '127.0.0.1',
    PORT: 0,
    SUBMISSIONS_PER_MINUTE: 1000,
    REQUESTS_PER_MINUTE: 100_000,
    ATTEMPT_TIMEOUT_SECONDS: 600,
};

/**
 * Starts the API and `workerCount` workers as processes on a temporary database. `serverEnvironment` configures the API.
 * With `hasDatabaseProxy`, the processes reach the database through `databaseProxy`.
 */
export async function startBackend({ workerCount = 0, serverEnvironment, hasDatabaseProxy = false } = {}) {
    const { databaseUrl, database, dropDatabase } = await createTemporaryDatabase();
    const databaseProxy = hasDatabaseProxy ? await startProxy(databaseUrl) : null;
    const environment = { ...BASE_ENVIRONMENT, DATABASE_URL: databaseProxy?.url ?? databaseUrl };
    const workers = [];

    async function startWorker() {
        workers.push(await startProcess('worker', environment));
    }

    const [server] = await Promise.all([
        startProcess('server', { ...environment, ...serverEnvironment }),
        ...Array.from({ length: workerCount }, startWorker),
    ]);
    const baseUrl = `http://127.0.0.1:${server.port}`;

    return {
        ...createApiDriver(baseUrl),
        baseUrl,
        database,
        databaseProxy,
        server,
        workers,
        startWorker,

        /** Records a worker that takes no job, so the API accepts jobs and they stay pending. */
        async addStalledWorker() {
            await database.query("INSERT INTO cartoon_workers VALUES (gen_random_uuid(), 'infinity')");
        },

        async getJobRow(jobId) {
            return (await database.query('SELECT * FROM cartoon_jobs WHERE id = $1', [jobId])).rows[0];
        },

        async setJobAge(jobId, ageSeconds) {
            await database.query(
                'UPDATE cartoon_jobs SET created_at = now() - make_interval(secs => $2) WHERE id = $1',
                [jobId, ageSeconds],
            );
        },

        async stopBackend() {
            await Promise.all([server, ...workers].map(({ stopProcess }) => stopProcess('SIGKILL')));
            await dropDatabase();
        },
    };
}
