import { DEFAULT_OPTIONS } from '../../../pegwise-backend/src/config/cartoonOptions.js';
import { generateProjectPattern } from '../../../pegwise-frontend/src/core/conversion/generateProjectPattern.js';
import { loadImage } from '../../benchmarks/loadImages.js';

const route = { name: 'Cartoon', params: { projectId: 'project', isCreationStep: true } };

function createCartoonScenario(name, runSteps, { wallet, ...scenarioFields } = {}) {
    const createSeed = async ({ createImageProject }) => ({ projects: [await createImageProject()], wallet });
    return { name, route, createSeed, runSteps, ...scenarioFields };
}

/** Returns a project with a real result of the backend. */
async function createPaidCartoonSeed({ createImageProject }) {
    // Loading OpenCV takes a second, so only these scenarios do it.
    const { renderCartoon } = await import('../../../pegwise-backend/src/filters/renderCartoon.js');
    const project = await createImageProject({ cartoonJobId: 'job' });
    const parameters = { ...DEFAULT_OPTIONS, style: 'cute', tier: 'basic' };
    const { resultBytes } = await renderCartoon({ imageBytes: project.images.croppedUri, parameters });
    const pattern = await generateProjectPattern(await loadImage(resultBytes), project);
    return {
        projects: [{ ...project, ...pattern, images: { ...project.images, cartoonUri: new Uint8Array(resultBytes) } }],
    };
}

async function selectOptions({ page, getText }, textKeys) {
    for (const textKey of textKeys) {
        await page.getByRole('radio', { name: getText(`cartoon.${textKey}`) }).click();
    }
}

async function confirmJob(app, serviceOutcome) {
    await app.page.evaluate(
        (outcome) => globalThis.preview.services.cartoonService.setOutcome(outcome),
        serviceOutcome,
    );
    await selectOptions(app, ['tabs.cloud']);
    await app.pressButton('cartoon.cloud.confirm', { price: app.getText('common.pointCount', { count: 1 }) });
}

export const scenarios = [
    createCartoonScenario('cartoon-local'),
    createCartoonScenario('cartoon-cloud', (app) => selectOptions(app, ['tabs.cloud'])),
    createCartoonScenario(
        'cartoon-short-balance',
        async (app) => {
            await selectOptions(app, ['tabs.cloud', 'tiers.premium.name']);
            await app.page
                .getByText(app.getText('cartoon.cloud.quality'), { exact: true })
                .evaluate((heading) => heading.scrollIntoView());
        },
        { wallet: { points: 2 } },
    ),
    createCartoonScenario('cartoon-offline', async (app) => {
        await selectOptions(app, ['tabs.cloud']);
        await app.page.evaluate(() => {
            Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
            globalThis.dispatchEvent(new Event('offline'));
            delete navigator.onLine;
        });
    }),
    createCartoonScenario(
        'cartoon-progress',
        async (app) => {
            await confirmJob(app, 'hang');
            await app.waitForText('cartoon.job.stages.generating');
        },
        { isTransient: true },
    ),
    createCartoonScenario('cartoon-failed', async (app) => {
        await confirmJob(app, 'fail');
        await app.waitForText('cartoon.failure.generation.title');
    }),
    createCartoonScenario('cartoon-unavailable', async (app) => {
        await app.page.evaluate(() => {
            globalThis.preview.services.cartoonService = null;
        });
        await selectOptions(app, ['tabs.cloud']);
    }),
    { name: 'cartoon-applied', route, createSeed: createPaidCartoonSeed },
    {
        name: 'cartoon-remove-paid',
        route,
        createSeed: createPaidCartoonSeed,
        runSteps: ({ pressButton }) => pressButton('common.remove'),
    },
];
