import { screen } from '@testing-library/react-native';
import { createTestProject, formatPatternRows } from '../../support/createTestProject.js';
import {
    continueToGridSetup,
    encodeTestPhoto,
    enterText,
    saveGridSetup,
    selectOption,
    waitForPreview,
} from '../../support/creationFlow.js';
import { pressButton, selectMenuItem } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';

const ROWS = ['1122', '1122', '3344'];
const STARTED_FIELDS = { hasManualEdits: true, progress: new Uint8Array(12).fill(1, 0, 5) };
const photoBytes = encodeTestPhoto();

function openSavedProject(routeName, { images, ...fields }, params) {
    const project = createTestProject({
        rows: ROWS,
        origin: 'image',
        images: { sourceUri: photoBytes, croppedUri: photoBytes, ...images },
        ...fields,
    });
    return renderApp({ projects: [project], route: { name: routeName, params: { projectId: project.id, ...params } } });
}

async function resizeSavedProject(fields) {
    const app = await openSavedProject('GridSetup', fields);
    await selectOption('29 × 29');
    return app;
}

test('an untouched pattern is remade without a question', async () => {
    const app = await resizeSavedProject({});

    expect(await saveGridSetup(app, 'Apply')).toMatchObject({ id: 'test-project', widthCells: 29, heightCells: 22 });
});

test('remaking a started pattern says that edits and progress are lost', async () => {
    await resizeSavedProject(STARTED_FIELDS);

    await pressButton('Apply');

    expect(screen.getByText(/Your edits to the beads.*Your progress of 5 beads/s)).toBeOnTheScreen();
});

test('Cancel keeps the started pattern', async () => {
    const app = await resizeSavedProject(STARTED_FIELDS);
    await pressButton('Apply');

    await pressButton('Cancel');

    expect(formatPatternRows(await app.loadStoredProject('test-project'))).toEqual(ROWS);
});

test('Remake clears the progress', async () => {
    const app = await resizeSavedProject(STARTED_FIELDS);
    await pressButton('Apply');

    expect((await saveGridSetup(app, 'Remake')).progress.includes(1)).toBe(false);
});

test('changing only the board keeps edits and progress', async () => {
    const app = await openSavedProject('GridSetup', STARTED_FIELDS);
    await waitForPreview();

    await enterText('Peg spacing (mm)', '2.8');
    const project = await saveGridSetup(app, 'Apply');

    expect([project.pegPitchMm, formatPatternRows(project), project.progress[4]]).toEqual([2.8, ROWS, 1]);
});

test('a cartoon whose proportions round to another height leaves the pattern as it is', async () => {
    const app = await openSavedProject('GridSetup', { images: { cartoonUri: encodeTestPhoto({ height: 280 }) } });
    await waitForPreview();

    expect(formatPatternRows(await saveGridSetup(app, 'Apply'))).toEqual(ROWS);
});

test('a sample can be cropped and remade', async () => {
    const app = await renderApp();
    await pressButton('Strawberry');
    await pressButton('Project menu');
    await selectMenuItem('Crop and rotate');

    await selectOption('16:9');
    await continueToGridSetup();
    await selectOption('29 × 29');

    expect(await saveGridSetup(app, 'Apply')).toMatchObject({ isSample: true, widthCells: 29, heightCells: 16 });
});

test('Back in the reopened creation step opens Adjust Image on the same project', async () => {
    const app = await openSavedProject('GridSetup', {}, { isCreationStep: true });
    await waitForPreview();

    await pressButton('Back');

    expect(app.getCurrentRoute()).toMatchObject({ name: 'AdjustImage', params: { projectId: 'test-project' } });
});

describe('with a paid cartoon and a mask', () => {
    const fields = {
        images: { cartoonUri: photoBytes },
        cartoonJobId: 'job',
        conversionOptions: {
            colorLimit: 8,
            subjectMask: { width: 1, height: 1, data: Uint8Array.of(255) },
            maskStrokes: [],
        },
    };

    async function applyNewCrop() {
        const app = await openSavedProject('AdjustImage', fields);
        await selectOption('1:1');
        await continueToGridSetup();
        await pressButton('Apply');
        return app;
    }

    test('a new crop says that both are lost', async () => {
        await applyNewCrop();

        expect(screen.getByText(/The background removal.*The cloud cartoon you spent points on/s)).toBeOnTheScreen();
    });

    test('a new crop drops both and keeps the other options', async () => {
        const { cartoonUri, cartoonJobId, conversionOptions } = await saveGridSetup(await applyNewCrop(), 'Remake');

        expect([cartoonUri, cartoonJobId, conversionOptions]).toEqual([null, null, { colorLimit: 8 }]);
    });

    test('a new crop is stored for the next visit', async () => {
        const { imageAdjustments } = await saveGridSetup(await applyNewCrop(), 'Remake');

        expect(imageAdjustments.cropRect).toEqual({ x: 0.125, y: 0, width: 0.75, height: 1 });
    });

    test('a new size with the same crop keeps both', async () => {
        const app = await openSavedProject('AdjustImage', fields);
        await continueToGridSetup();
        await selectOption('29 × 29');

        const { cartoonJobId, conversionOptions } = await saveGridSetup(app, 'Apply');

        expect([cartoonJobId, conversionOptions.subjectMask.width]).toEqual(['job', 1]);
    });
});
