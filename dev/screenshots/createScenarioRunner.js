import path from 'node:path';
import { setTimeout as waitMs } from 'node:timers/promises';
import { writeContactSheet } from './writeContactSheet.js';

const IDLE_SAMPLE_MS = 350;
const MAX_IDLE_TASK_SECONDS = 0.015;
const MAX_IDLE_SAMPLE_COUNT = 40;

async function getTaskSeconds(devtools) {
    const { metrics } = await devtools.send('Performance.getMetrics');
    return metrics.find(({ name }) => name === 'TaskDuration').value;
}

// While the GPU process compiles a shader, the page uses no CPU time but draws no frame either.
function waitForFrames(page) {
    return page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

// The page is idle when its main thread has used almost no CPU time for a whole sample.
async function waitUntilIdle(page, devtools) {
    for (let sampleIndex = 0; sampleIndex < MAX_IDLE_SAMPLE_COUNT; sampleIndex++) {
        const startSeconds = await getTaskSeconds(devtools);
        await waitForFrames(page);
        await waitMs(IDLE_SAMPLE_MS);
        await waitForFrames(page);
        if ((await getTaskSeconds(devtools)) - startSeconds < MAX_IDLE_TASK_SECONDS) {
            return;
        }
    }
}

/** Returns `runScenario(scenario)`, which writes the scenario's screenshots and resolves to its error messages. */
export async function createScenarioRunner(driver, { language, windowSizes, seedHelpers, outputDirectory }) {
    const { page } = driver;
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Performance.enable', { timeDomain: 'threadTicks' });

    const getOutputPath = (...nameParts) => path.join(outputDirectory, [...nameParts, 'png'].join('.'));

    async function resizeWindow({ width, height, insets }) {
        await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.setViewportSize({ width, height });
    }

    async function captureSizes({ name, createSeed, route, runSteps, isTransient }) {
        const seed = (await createSeed?.({ ...seedHelpers, language, getText: driver.getText })) ?? {};
        const screenshots = [];
        for (const windowSize of windowSizes) {
            await resizeWindow(windowSize);
            if (isTransient || screenshots.length === 0) {
                await page.context().setOffline(false);
                await page.context().clearPermissions();
                await driver.launchApp({ seed, route });
                await runSteps?.({ ...driver, ...seedHelpers, waitUntilIdle: () => waitUntilIdle(page, devtools) });
            }
            if (!isTransient) {
                await waitUntilIdle(page, devtools);
            }
            const bytes = await page.screenshot({ path: getOutputPath(name, language, windowSize.name) });
            screenshots.push({ ...windowSize, bytes });
        }
        await writeContactSheet(screenshots, getOutputPath(name, language));
    }

    return async function runScenario(scenario) {
        const errorMessages = [];
        try {
            await captureSizes(scenario);
        } catch (error) {
            const failurePath = getOutputPath(scenario.name, language, 'failure');
            await page.screenshot({ path: failurePath });
            errorMessages.push(`${error.stack}\nThe screen at the failure: ${failurePath}`);
        }
        return [...errorMessages, ...new Set(driver.consoleErrors.splice(0))];
    };
}
