export async function recordHeartbeat(database, workerId) {
    await database.query(
        'INSERT INTO cartoon_workers (id) VALUES ($1) ON CONFLICT (id) DO UPDATE SET heartbeat_at = now()',
        [workerId],
    );
}

export async function countWorkers(database) {
    const { rows } = await database.query('SELECT count(*)::integer AS count FROM cartoon_workers');
    return rows[0].count;
}

export async function deleteWorker(database, workerId) {
    await database.query('DELETE FROM cartoon_workers WHERE id = $1', [workerId]);
}

export async function deleteStaleWorkers(database, timeoutSeconds) {
    await database.query('DELETE FROM cartoon_workers WHERE heartbeat_at < now() - make_interval(secs => $1)', [
        timeoutSeconds,
    ]);
}
