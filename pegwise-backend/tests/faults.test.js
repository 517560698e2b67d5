import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { countWorkers, recordHeartbeat } from '../src/repository/workerRepository.js';
import { removeExpiredData } from '../src/service/removeExpiredData.js';
import { createTemporaryDatabase } from './support/createTemporaryDatabase.js';
import { startBackend } from './support/startBackend.js';
import { FACE_PNG } from './support/testImages.js';
import { waitUntil } from './support/waitUntil.js';

async function startTestBackend(testContext, options) {
    const backend = await startBackend(options);
    testContext.after(backend.stopBackend);
    return backend;
}

/** Returns the id of a job that a worker has started. On any machine, it cannot succeed before `allowResults`. */
async function startBlockedJob(backend) {
    await backend.database.query('ALTER TABLE cartoon_jobs ADD CONSTRAINT no_result CHECK (result IS NULL)');
    return startJob(backend);
}

async function startJob(backend) {
    const jobId = await backend.submitJob({ imageBytes: FACE_PNG, style: 'cute' });
    await waitUntil(async () => (await backend.getJobRow(jobId)).status !== 'pending');
    return jobId;
}

async function allowResults(backend) {
    await backend.database.query('ALTER TABLE cartoon_jobs DROP CONSTRAINT no_result');
}

async function expireAttempts(backend) {
    await backend.database.query('UPDATE pgboss.job SET started_on = started_on - expire_in');
}

test('another worker finishes the job of a killed worker', async (testContext) => {
    const backend = await startTestBackend(testContext, { workerCount: 1 });
    const jobId = await startBlockedJob(backend);

    await backend.workers[0].stopProcess('SIGKILL');
    await backend.startWorker();
    await allowResults(backend);
    await expireAttempts(backend);

    assert.equal((await backend.waitForJobEnd(jobId)).status, 'succeeded');
});

test('the job of the only worker fails at 90 s and loses its upload when that worker is killed', async (testContext) => {
    const backend = await startTestBackend(testContext, { workerCount: 1 });
    const jobId = await startBlockedJob(backend);

    await backend.workers[0].stopProcess('SIGKILL');
    await backend.setJobAge(jobId, 91);
    await backend.waitForJobEnd(jobId);

    const { status, error, upload } = await backend.getJobRow(jobId);
    assert.deepEqual({ status, error, upload }, { status: 'failed', error: 'timeout', upload: null });
});

test('a job succeeds although the database was down when its result was ready', async (testContext) => {
    const backend = await startTestBackend(testContext, { workerCount: 1, hasDatabaseProxy: true });
    const jobId = await startBlockedJob(backend);

    backend.databaseProxy.setAvailable(false);
    await waitUntil(() => backend.workers[0].logEntries.some(({ msg }) => msg === 'job failed'));
    backend.databaseProxy.setAvailable(true);
    await allowResults(backend);
    await expireAttempts(backend);

    assert.equal((await backend.waitForJobEnd(jobId)).status, 'succeeded');
});

test('a connection whose rollback failed is not reused', async (testContext) => {
    const { database, dropDatabase } = await createTemporaryDatabase();
    testContext.after(dropDatabase);

    await assert.rejects(
        database.runTransaction(async (transaction) => {
            await recordHeartbeat(transaction, randomUUID());
            // pg stops waiting for COMMIT and then for ROLLBACK, as it does at `query_timeout`.
            testContext.mock.method(transaction, 'query', () => Promise.reject(new Error('timeout')), { times: 2 });
        }),
    );

    assert.equal(await countWorkers(database), 0);
});

test('a worker without a heartbeat for 10 s no longer counts', async (testContext) => {
    const backend = await startTestBackend(testContext);
    await backend.addStalledWorker();

    await backend.database.query("UPDATE cartoon_workers SET heartbeat_at = now() - interval '11 seconds'");
    await removeExpiredData(backend.database);

    assert.equal((await backend.sendRequest('/health')).body.workerCount, 0);
});

test('the health check answers 503 while the database is down', async (testContext) => {
    const backend = await startTestBackend(testContext, { hasDatabaseProxy: true });

    backend.databaseProxy.setAvailable(false);

    assert.equal((await backend.sendRequest('/health')).statusCode, 503);
});

test('on SIGTERM a worker finishes its job and exits with code 0', async (testContext) => {
    const backend = await startTestBackend(testContext, { workerCount: 1 });
    const jobId = await startJob(backend);

    const exitCode = await backend.workers[0].stopProcess('SIGTERM');

    assert.deepEqual([exitCode, (await backend.getJob(jobId)).status], [0, 'succeeded']);
});

test('on SIGTERM the API closes its idle connections and exits with code 0', async (testContext) => {
    const backend = await startTestBackend(testContext);
    await backend.sendRequest('/health');

    assert.equal(await backend.server.stopProcess('SIGTERM'), 0);
});
