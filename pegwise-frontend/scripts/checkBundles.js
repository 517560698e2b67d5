// Fails when an exported bundle contains code from dev/, the backend, the tests or the browser preview.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|pegwise-backend|pegwise-frontend\/tests|node_modules\/react-native-web)\//;
const ENTRY_SOURCE = '/pegwise-frontend/index.js';

for (const platform of PLATFORMS) {
    const bundleDirectory = path.join(import.meta.dirname, '../dist/_expo/static/js', platform);
    const sourceMapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
    const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8'));

    if (!sources.includes(ENTRY_SOURCE)) {
        throw new Error(`The ${platform} source map must list ${ENTRY_SOURCE}`);
    }
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    if (forbiddenSources.length > 0) {
        throw new Error(`The ${platform} bundle contains development code: ${forbiddenSources.join(', ')}`);
    }
    console.log(`${platform}: ${sources.length} source files, none from dev/`);
}
