import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { DATABASE_URL } from '../../../dev/scripts/prerequisites.js';
import { createLogger } from '../../src/config/createLogger.js';
import { createDatabase } from '../../src/repository/createDatabase.js';
import { migrateDatabase } from '../../src/repository/migrateDatabase.js';

async function runServerCommand(command) {
    const client = new Client({ connectionString: DATABASE_URL });
    await client.connect();
    await client.query(command).finally(() => client.end());
}

/** Creates and migrates a database with a random name on the server at `DATABASE_URL`. */
export async function createTemporaryDatabase() {
    const name = `pegwise_test_${randomBytes(6).toString('hex')}`;
    const databaseUrl = Object.assign(new URL(DATABASE_URL), { pathname: name }).href;
    const logger = createLogger('silent');
    await runServerCommand(`CREATE DATABASE ${name}`);
    await migrateDatabase(databaseUrl, logger);
    const database = createDatabase(databaseUrl, logger);

    async function dropDatabase() {
        await database.closePool();
        await runServerCommand(`DROP DATABASE ${name}`);
    }

    return { databaseUrl, database, dropDatabase };
}
