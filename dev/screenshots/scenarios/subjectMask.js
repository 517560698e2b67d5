const ASTRONAUT_SCENARIO = {
    createSeed: async ({ createImageProject }) => ({
        projects: [await createImageProject({ imageName: 'photos/astronaut.png' })],
    }),
    route: { name: 'GridSetup', params: { projectId: 'project' } },
};

async function enableBackgroundRemoval({ page, getText, waitForText }) {
    await page.getByRole('switch', { name: getText('subjectMask.title') }).click();
    await waitForText('subjectMask.refine');
}

/** Drags between two points, given as offsets from the center of the canvas in fractions of its shorter side. */
async function drawStroke({ page, getText }, from, to) {
    const { x, y, width, height } = await page.getByLabel(getText('subjectMask.canvasLabel')).boundingBox();
    const size = Math.min(width, height);
    const getPagePoint = ([offsetX, offsetY]) => [x + width / 2 + offsetX * size, y + height / 2 + offsetY * size];
    await page.mouse.move(...getPagePoint(from));
    await page.mouse.down();
    await page.mouse.move(...getPagePoint(to), { steps: 4 });
    await page.mouse.up();
}

export const scenarios = [
    { ...ASTRONAUT_SCENARIO, name: 'mask-enabled', runSteps: enableBackgroundRemoval },
    {
        ...ASTRONAUT_SCENARIO,
        name: 'mask-editor',
        async runSteps(app) {
            const { page, getText } = app;
            await enableBackgroundRemoval(app);
            await app.pressButton('subjectMask.refine');
            await page.getByRole('radio', { name: getText('subjectMask.modes.remove') }).click();
            await drawStroke(app, [-0.37, -0.35], [-0.41, 0.03]);
            await drawStroke(app, [0.28, -0.1], [0.3, 0.1]);
            await page.getByRole('radio', { name: getText('subjectMask.modes.keep') }).click();
            await drawStroke(app, [0.18, 0.31], [0.31, 0.31]);
            await page.getByRole('button', { name: getText('common.done'), disabled: false }).waitFor();
        },
    },
];
