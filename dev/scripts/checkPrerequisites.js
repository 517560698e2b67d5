import pg from 'pg';
import { DATABASE_URL, findChromium } from './prerequisites.js';

const CONNECTION_TIMEOUT_MS = 5000;

async function checkPostgres() {
    const client = new pg.Client({ connectionString: DATABASE_URL, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    try {
        await client.connect();
    } catch (error) {
        const address = `${client.user}@${client.host}:${client.port}/${client.database}`;
        throw new Error(
            `PostgreSQL is not available as ${address} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
        );
    }
    await client.end();
}

try {
    findChromium();
    await checkPostgres();
} catch (error) {
    console.error(error.message);
    process.exit(1);
}
