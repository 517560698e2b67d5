import { randomUUID } from 'node:crypto';
import { HEARTBEAT_INTERVAL_SECONDS } from './config/limits.js';
import { runProcess } from './lifecycle/runProcess.js';
import { startPeriodicTask } from './lifecycle/startPeriodicTask.js';
import { deleteWorker, recordHeartbeat } from './repository/workerRepository.js';
import { createJobRunner } from './service/createJobRunner.js';

const IDLE_POLL_INTERVAL_SECONDS = 0.2;

await runProcess(async ({ config, logger, database, queue }) => {
    const workerId = randomUUID();
    const jobRunner = await createJobRunner({ config, logger, database, queue });
    await recordHeartbeat(database, workerId);
    const stopHeartbeat = startPeriodicTask(
        { name: 'heartbeat', intervalSeconds: HEARTBEAT_INTERVAL_SECONDS, logger },
        () => recordHeartbeat(database, workerId),
    );
    const stopJobs = startPeriodicTask(
        { name: 'job', intervalSeconds: IDLE_POLL_INTERVAL_SECONDS, logger },
        jobRunner.runQueuedJobs,
    );
    logger.info('started');

    return async function stopWorker() {
        await Promise.all([stopJobs(), stopHeartbeat().then(() => deleteWorker(database, workerId))]);
        await jobRunner.closeRunner();
    };
});
