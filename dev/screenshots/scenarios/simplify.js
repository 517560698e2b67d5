function createSimplifyScenario(name, runSteps, projectFields) {
    return {
        name,
        route: { name: 'Colors', params: { projectId: 'project' } },
        createSeed: async ({ createImageProject }) => ({ projects: [await createImageProject(projectFields)] }),
        runSteps,
    };
}

async function openSheet({ page, getText, pressButton }) {
    await pressButton('colors.simplify');
    await page
        .getByRole('button', { name: getText('simplify.lockColor', { code: '' }) })
        .first()
        .waitFor();
}

async function waitForPreview({ page, getText }) {
    await page.getByRole('button', { name: getText('common.apply'), disabled: false }).waitFor();
}

async function limitColors(app) {
    const { page, getText } = app;
    await openSheet(app);
    await page
        .getByRole('button', { name: getText('simplify.lockColor', { code: '' }) })
        .first()
        .click();
    await page.getByRole('slider').click({ position: { x: 90, y: 20 } });
    await page.getByRole('switch', { name: getText('simplify.merge.title') }).click();
    await waitForPreview(app);
}

async function openTab(app, tabName) {
    await openSheet(app);
    await app.page.getByRole('radio', { name: app.getText(`simplify.tabs.${tabName}`) }).click();
}

export const scenarios = [
    createSimplifyScenario('simplify-colors', limitColors),
    createSimplifyScenario('simplify-edited', limitColors, {
        hasManualEdits: true,
        brandId: 'perler-midi',
        kitId: 'all',
    }),
    createSimplifyScenario('simplify-details', async (app) => {
        await openTab(app, 'details');
        await app.page.getByRole('switch', { name: app.getText('simplify.preserveHue.title') }).click();
        await app.page.getByRole('switch', { name: app.getText('simplify.sharpen.title') }).click();
        await waitForPreview(app);
    }),
    createSimplifyScenario('simplify-tone', (app) => openTab(app, 'tone')),
    createSimplifyScenario('simplify-loading', async ({ page, pressButton, waitForText }) => {
        await page.evaluate(() => {
            globalThis.preview.services.imageDecoder.decodeImage = () => new Promise(() => {});
        });
        await pressButton('colors.simplify');
        await waitForText('simplify.updating');
    }),
    createSimplifyScenario('simplify-error', async ({ page, pressButton, waitForText }) => {
        await page.evaluate(() => {
            globalThis.preview.services.imageDecoder.decodeImage = () => Promise.reject(new Error('decoding failed'));
        });
        await pressButton('colors.simplify');
        await waitForText('simplify.error.title');
    }),
];
