// Usage: npm run test:e2e -- [name filter...] [--url URL]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { servePreview } from './servePreview.js';

const { values, positionals: nameFilters } = parseArgs({
    options: { url: { type: 'string' } },
    allowPositionals: true,
});

const testPaths = readdirSync(import.meta.dirname)
    .filter((fileName) => fileName.endsWith('.test.js'))
    .filter((fileName) => nameFilters.length === 0 || nameFilters.some((nameFilter) => fileName.includes(nameFilter)))
    .map((fileName) => path.join(import.meta.dirname, fileName));
if (testPaths.length === 0) {
    throw new Error(`No test file name contains ${nameFilters.join(' or ')}`);
}

const testProcess = spawn(process.execPath, ['--test', '--test-concurrency=1', '--test-reporter=spec', ...testPaths], {
    env: { ...process.env, PREVIEW_URL: values.url ?? (await servePreview()) },
    stdio: 'inherit',
});
const [exitCode] = await once(testProcess, 'exit');
process.exit(exitCode ?? 1);
