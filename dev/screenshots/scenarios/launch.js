export const scenarios = [
    {
        name: 'launch-progress',
        createSeed: async ({ createImageProject }) => ({ projects: [await createImageProject()] }),
        async runSteps({ page, waitForText }) {
            await page.evaluate(async () => {
                localStorage.removeItem('projectIndex');
                await globalThis.preview.launchApp();
                globalThis.preview.services.fileStore.readBytes = () => new Promise(() => {});
            });
            await waitForText('launch.loadingProjects');
        },
    },
    {
        name: 'launch-unreadable-data',
        async runSteps({ page, launchApp }) {
            await page.evaluate(() => localStorage.setItem('inventory', '{'));
            await launchApp();
            await page.getByRole('dialog').waitFor();
        },
    },
    {
        name: 'error-boundary',
        route: { name: 'Inventory', params: { brandId: 'unknown' } },
        async runSteps({ waitForText, consoleErrors }) {
            await waitForText('crash.title');
            // React logs the error that the boundary catches.
            consoleErrors.length = 0;
        },
    },
];
