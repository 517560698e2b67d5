import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { waitUntil } from './waitUntil.js';

/** Starts `src/<entryName>.js` and waits until it logs that it has started. */
export async function startProcess(entryName, environment) {
    const child = spawn(process.execPath, [path.join(import.meta.dirname, `../../src/${entryName}.js`)], {
        env: environment,
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(child, 'close');
    const logEntries = [];
    createInterface({ input: child.stdout }).on('line', (line) => logEntries.push(JSON.parse(line)));

    const { port } = await waitUntil(() => {
        if (child.exitCode !== null) {
            throw new Error(`${entryName} exited with code ${child.exitCode} during startup`);
        }
        return logEntries.find(({ msg }) => msg === 'started');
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
