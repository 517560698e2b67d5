// Usage: npm run screenshots -- [name filter...] [--size 390x844]... [--language en]... [--scale 2]
//                               [--font-scale 1.5] [--images DIRECTORY] [--url URL] [--output DIRECTORY]
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createPreviewDriver } from '../e2e/createPreviewDriver.js';
import { launchChromium } from '../e2e/launchChromium.js';
import { servePreview } from '../e2e/servePreview.js';
import { createScenarioRunner } from './createScenarioRunner.js';
import { createSeedHelpers } from './createSeedHelpers.js';
import { DEFAULT_SIZE_NAMES, parseWindowSize } from './windowSizes.js';

const SCENARIOS_URL = new URL('scenarios/', import.meta.url);

const { values, positionals: nameFilters } = parseArgs({
    allowPositionals: true,
    options: {
        size: { type: 'string', multiple: true, default: DEFAULT_SIZE_NAMES },
        language: { type: 'string', multiple: true, default: ['en', 'zh-Hans'] },
        scale: { type: 'string', default: '1' },
        'font-scale': { type: 'string', default: '1' },
        images: { type: 'string' },
        url: { type: 'string' },
        output: { type: 'string', default: path.resolve(import.meta.dirname, '../output/screenshots') },
    },
});

function reportFailure(label, errorMessages) {
    console.error([`FAILED ${label}`, ...errorMessages].join('\n'));
    process.exitCode = 1;
}

async function loadScenarios() {
    const scenarios = [];
    for (const fileName of readdirSync(SCENARIOS_URL)) {
        try {
            scenarios.push(...(await import(new URL(fileName, SCENARIOS_URL))).scenarios);
        } catch (error) {
            reportFailure(fileName, [error.message]);
        }
    }
    return scenarios.filter(({ name }) => nameFilters.length === 0 || nameFilters.some((text) => name.includes(text)));
}

async function captureLanguage(browser, { url, language, scenarios }) {
    const driver = await createPreviewDriver(browser, {
        url,
        language,
        fontScale: Number(values['font-scale']),
        deviceScaleFactor: Number(values.scale),
    });
    const runScenario = await createScenarioRunner(driver, {
        language,
        windowSizes: values.size.map(parseWindowSize),
        seedHelpers: createSeedHelpers(values.images),
        outputDirectory: values.output,
    });
    for (const scenario of scenarios) {
        const label = path.join(values.output, `${scenario.name}.${language}.png`);
        const errorMessages = await runScenario(scenario);
        if (errorMessages.length > 0) {
            reportFailure(label, errorMessages);
        } else {
            console.log(label);
        }
    }
    await driver.page.context().close();
}

const scenarios = await loadScenarios();
if (scenarios.length === 0) {
    throw new Error(`No scenario name contains ${nameFilters.join(' or ')}`);
}
mkdirSync(values.output, { recursive: true });
const url = values.url ?? (await servePreview());
const browser = await launchChromium();
try {
    for (const language of values.language) {
        await captureLanguage(browser, { url, language, scenarios });
    }
} finally {
    await browser.close();
}
