import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { migrateJobQueue } from './jobQueue.js';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

export async function migrateDatabase(databaseUrl, logger) {
    await runner({ databaseUrl, dir: MIGRATIONS_DIRECTORY, direction: 'up', migrationsTable: 'migrations', logger });
    await migrateJobQueue(databaseUrl);
}
