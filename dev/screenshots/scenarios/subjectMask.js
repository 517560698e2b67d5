import { suspendNextTask } from '../suspendNextTask.js';

const ASTRONAUT_SCENARIO = {
    createSeed: async ({ createImageProject }) => ({
        projects: [await createImageProject({ imageName: 'photos/astronaut.png' })],
    }),
    route: { name: 'GridSetup', params: { projectId: 'project' } },
};

function pressSwitch({ page, getText }) {
    return page.getByRole('switch', { name: getText('subjectMask.title'), disabled: false }).click();
}

async function enableBackgroundRemoval(app) {
    await pressSwitch(app);
    await app.waitForText('subjectMask.refine');
}

async function openEditor(app) {
    await enableBackgroundRemoval(app);
    await app.pressButton('subjectMask.refine');
}

// Segmentation uses no service, so these two replace a global that it calls, for one call.

async function failNextSegmentation({ page, waitUntilIdle }) {
    await waitUntilIdle();
    await page.evaluate(() => {
        const { log } = Math;
        Math.log = () => {
            Math.log = log;
            throw new Error('Math.log was replaced to fail the segmentation');
        };
    });
}

function suspendNextSegmentation(app) {
    return suspendNextTask(app, 'log');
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

async function selectBrush({ page, getText, waitUntilIdle }, mode) {
    await page.getByRole('radio', { name: getText(`subjectMask.modes.${mode}`) }).click();
    await waitUntilIdle();
}

async function drawStrokeOnFlag(app) {
    await selectBrush(app, 'remove');
    await drawStroke(app, [-0.37, -0.35], [-0.41, 0.03]);
}

export const scenarios = [
    { name: 'mask-enabled', runSteps: enableBackgroundRemoval },
    {
        name: 'mask-progress',
        async runSteps(app) {
            await suspendNextSegmentation(app);
            await pressSwitch(app);
            await app.waitForText('subjectMask.progress');
        },
    },
    {
        name: 'mask-error',
        async runSteps(app) {
            await failNextSegmentation(app);
            await pressSwitch(app);
            await app.page.getByText(app.getText('subjectMask.error')).scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'mask-editor',
        async runSteps(app) {
            await openEditor(app);
            await drawStrokeOnFlag(app);
            await drawStroke(app, [0.28, -0.1], [0.3, 0.1]);
            await selectBrush(app, 'keep');
            await drawStroke(app, [0.18, 0.31], [0.31, 0.31]);
        },
    },
    {
        name: 'mask-editor-progress',
        async runSteps(app) {
            await openEditor(app);
            await suspendNextSegmentation(app);
            await drawStrokeOnFlag(app);
            await app.waitForText('subjectMask.progress');
        },
    },
    {
        name: 'mask-editor-error',
        async runSteps(app) {
            await openEditor(app);
            await failNextSegmentation(app);
            await drawStrokeOnFlag(app);
            await app.waitForText('subjectMask.error');
        },
    },
].map((scenario) => ({ ...ASTRONAUT_SCENARIO, ...scenario }));
