import assert from 'node:assert/strict';
import { createPreviewDriver } from './createPreviewDriver.js';
import { launchChromium } from './launchChromium.js';

const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Launches the app on `seed` for one test, which then fails on any console error. runTests.js sets `PREVIEW_URL`. */
export async function openPreview(testContext, { seed = {}, route, viewport = PHONE_VIEWPORT, ...options } = {}) {
    const browser = await launchChromium();
    let driver = null;
    testContext.after(async () => {
        await browser.close();
        assert.deepEqual(driver?.consoleErrors ?? [], []);
    });
    driver = await createPreviewDriver(browser, { url: process.env.PREVIEW_URL, viewport, ...options });
    await driver.launchApp({ seed, route });
    return driver;
}
