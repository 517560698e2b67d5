import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { waitUntil } from './waitUntil.js';

/** Starts `src/<entryName>.js` and waits until it logs that it has started. `logEntries` includes its stderr. */
export async function startProcess(entryName, environment) {
    const child = spawn(process.execPath, [path.join(import.meta.dirname, `../../src/${entryName}.js`)], {
        env: environment,
        stdio: ['ignore', 'pipe', 'pipe'],
    });
    const exit = once(child, 'close');
    const logEntries = [];
    createInterface({ input: child.stdout }).on('line', (line) => logEntries.push(JSON.parse(line)));
    createInterface({ input: child.stderr }).on('line', (line) => logEntries.push({ msg: line }));

    const { port } = await waitUntil(() => {
        if (child.exitCode !== null) {
            const output = logEntries.map(({ msg }) => msg).join('\n');
            throw new Error(`${entryName} exited with code ${child.exitCode} during startup:\n${output}`);
        }
        return logEntries.find(({ msg }) => msg === 'started');
    }).catch((error) => {
        child.kill('SIGKILL');
        throw error;
    });

    return {
        port,
        logEntries,
        /** Sends `signal` and returns the exit code. */
        async stopProcess(signal) {
            child.kill(signal);
            const [exitCode] = await exit;
            return exitCode;
        },
    };
}
