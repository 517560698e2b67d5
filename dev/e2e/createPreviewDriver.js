import { readFileSync } from 'node:fs';
import { I18n } from 'i18n-js';

const ACTION_TIMEOUT_MS = 45_000;
// A development server bundles the app on the first request.
const PAGE_LOAD_TIMEOUT_MS = 300_000;
const MAX_BUNDLER_ERROR_LENGTH = 1000;

function createTextGetter(language) {
    const localeUrl = new URL(import.meta.resolve(`pegwise-frontend/src/locales/${language}.json`));
    const i18n = new I18n({ [language]: JSON.parse(readFileSync(localeUrl, 'utf8')) }, { locale: language });
    return (key, parameters) => i18n.t(key, parameters);
}

// Rejects as soon as the bundle fails to load or throws, instead of at the timeout.
function waitForPreview(page, loadPage) {
    return new Promise((resolve, reject) => {
        page.once('pageerror', reject);
        page.on('response', async (response) => {
            if (response.request().resourceType() === 'script' && response.status() >= 400) {
                // Chromium discards the body of a failed script, which holds the bundler's error.
                const body = await (await fetch(response.url())).text();
                reject(new Error(`The bundle failed to load: ${body.slice(0, MAX_BUNDLER_ERROR_LENGTH)}`));
            }
        });
        loadPage({ timeout: PAGE_LOAD_TIMEOUT_MS })
            .then(() => page.waitForFunction(() => globalThis.preview))
            .then(resolve, reject);
    });
}

/** Loads the preview at `url` in a new page, and returns the functions that operate it as a user of `language`. */
export async function createPreviewDriver(browser, { url, language = 'en', fontScale = 1, ...contextOptions }) {
    const isTextScaled = fontScale !== 1;
    const context = await browser.newContext({
        locale: language,
        hasTouch: true,
        isMobile: isTextScaled,
        ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    // The development server's sockets would reload the page whenever a source file changes.
    await context.routeWebSocket(/.*/, () => {});
    const page = await context.newPage();

    const consoleErrors = [];
    page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
    page.on('pageerror', (error) => consoleErrors.push(error.stack || error.message));
    const query = isTextScaled ? `?automation&fontScale=${fontScale}` : '?automation';
    await waitForPreview(page, (options) => page.goto(new URL(query, url).href, options));

    const getText = createTextGetter(language);

    async function launchApp({ seed, route } = {}) {
        await page.evaluate((data) => globalThis.preview.launchApp(data), seed);
        await page.waitForFunction(() => globalThis.preview.navigationRef.isReady());
        if (route) {
            await page.evaluate(({ name, params }) => globalThis.preview.navigationRef.navigate(name, params), route);
        }
    }

    // A list row's accessible name includes its subtitle, so a row matches by its title.
    async function pressButton(key, parameters) {
        const name = getText(key, parameters);
        const rows = page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
        await page.getByRole('button', { name, exact: true }).or(rows).last().click();
    }

    return {
        page,
        consoleErrors,
        getText,
        launchApp,
        pressButton,

        async waitForText(key, parameters) {
            await page.getByText(getText(key, parameters)).filter({ visible: true }).first().waitFor();
        },

        /** Presses the button that opens a picker, and picks a file with the content `bytes`. */
        async pickFile(key, bytes, fileName = 'image.png') {
            const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(key)]);
            await fileChooser.setFiles({ name: fileName, buffer: Buffer.from(bytes) });
        },

        /** Restarts the app on its stored data. */
        async reloadApp() {
            await waitForPreview(page, (options) => page.reload(options));
            await launchApp();
        },
    };
}
