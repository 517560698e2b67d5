import { createLogger } from '../config/createLogger.js';
import { MAINTENANCE_INTERVAL_SECONDS } from '../config/limits.js';
import { readConfig } from '../config/readConfig.js';
import { createDatabase } from '../repository/createDatabase.js';
import { openJobQueue } from '../repository/jobQueue.js';
import { removeExpiredData } from '../service/removeExpiredData.js';
import { startPeriodicTask } from './startPeriodicTask.js';

/**
 * Runs the API or a worker until SIGTERM or SIGINT. `startRole({ config, logger, database, queue })` returns the
 * function that stops the role, which is awaited before the database closes.
 */
export async function runProcess(startRole) {
    const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
    const config = readConfig(process.env);
    const logger = createLogger(config.logLevel);
    const database = createDatabase(config.databaseUrl, logger);
    const queue = await openJobQueue({ database, logger, attemptTimeoutSeconds: config.attemptTimeoutSeconds });
    const stopMaintenance = startPeriodicTask(
        { name: 'maintenance', intervalSeconds: MAINTENANCE_INTERVAL_SECONDS, logger },
        () => removeExpiredData(database),
    );
    const stopRole = await startRole({ config, logger, database, queue });

    logger.info({ signal: await stopSignal }, 'stopping');
    await stopRole();
    await stopMaintenance();
    await queue.closeQueue();
    await database.closePool();
}
