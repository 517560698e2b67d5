import { Pool } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 15_000;

/** Returns a connection pool that replaces lost connections, so a process outlives a database restart. */
export function createDatabase(databaseUrl, logger) {
    const pool = new Pool({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        query_timeout: QUERY_TIMEOUT_MS,
    });
    const logConnectionError = (error) => logger.warn({ error }, 'database connection lost');
    pool.on('error', logConnectionError);

    return {
        query: (text, values) => pool.query(text, values),

        /** Returns `runQueries(transaction)`, and commits unless it throws. */
        async runTransaction(runQueries) {
            const client = await pool.connect();
            // The pool listens only to idle clients, and an error event without a listener ends the process.
            client.on('error', logConnectionError);
            let rollbackError;
            try {
                await client.query('BEGIN');
                const result = await runQueries(client);
                await client.query('COMMIT');
                return result;
            } catch (error) {
                await client.query('ROLLBACK').catch((queryError) => {
                    rollbackError = queryError;
                });
                throw error;
            } finally {
                client.off('error', logConnectionError);
                // An error closes the client. Reused, it would run later queries in a transaction that never commits.
                client.release(rollbackError);
            }
        },

        closePool: () => pool.end(),
    };
}
