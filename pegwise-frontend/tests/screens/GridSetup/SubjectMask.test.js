import { screen, waitFor } from '@testing-library/react-native';
import { createTestProject, formatPatternRows } from '../../support/createTestProject.js';
import { fireLayout, pressButton } from '../../support/interactions.js';
import { firePanGesture } from '../../support/patternCanvas.js';
import { pressControl } from '../../support/pressControl.js';
import { renderApp } from '../../support/renderApp.js';
import { encodeTestImage } from '../../support/testImages.js';

// A red and a blue block on white. Each character is 20 × 20 pixels, and one cell of the pattern.
const IMAGE_ROWS = ['wwwwww', 'wrrbbw', 'wrrbbw', 'wwwwww'];
const PIXELS = { w: [255, 255, 255, 255], r: [220, 40, 30, 255], b: [30, 70, 200, 255] };
const STROKE_ON_BLUE_BLOCK = [
    { x: 230, y: 160 },
    { x: 235, y: 200 },
];
const STROKE_ABOVE_PHOTO = [
    { x: 100, y: 40 },
    { x: 200, y: 40 },
];

async function enableBackgroundRemoval() {
    const getPixel = (x, y) => PIXELS[IMAGE_ROWS[Math.floor(y / 20)][Math.floor(x / 20)]];
    const imageBytes = encodeTestImage({ width: 120, height: 80, getPixel });
    const project = createTestProject({ origin: 'image', rows: Array(4).fill('111111') });
    const app = await renderApp({
        projects: [{ ...project, images: { sourceUri: imageBytes, croppedUri: imageBytes } }],
        route: { name: 'GridSetup', params: { projectId: project.id } },
    });
    await pressControl('switch', 'Remove background');
    await screen.findByRole('button', { name: 'Refine' });
    return app;
}

async function drawRemoveStroke(points = STROKE_ON_BLUE_BLOCK) {
    await pressButton('Refine');
    await pressControl('radio', 'Remove');
    await fireLayout({ width: 360, height: 360 });
    await firePanGesture(points);
}

/** Saves the grid and returns its rows, with `o` for a bead. */
async function saveBeadRows({ loadStoredProject }) {
    await pressButton('Apply');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull());
    return formatPatternRows(await loadStoredProject('test-project')).map((row) => row.replace(/\d/g, 'o'));
}

test('the switch leaves beads on the subject only', async () => {
    const app = await enableBackgroundRemoval();

    expect(await saveBeadRows(app)).toEqual(['......', '.oooo.', '.oooo.', '......']);
});

test('switching it off restores the background', async () => {
    const app = await enableBackgroundRemoval();

    await pressControl('switch', 'Remove background');

    expect(await saveBeadRows(app)).toEqual(['oooooo', 'oooooo', 'oooooo', 'oooooo']);
});

test('a Remove stroke takes a whole part out of the pattern', async () => {
    const app = await enableBackgroundRemoval();

    await drawRemoveStroke();
    await pressButton('Done');

    expect(await saveBeadRows(app)).toEqual(['......', '.oo...', '.oo...', '......']);
});

test('a drag beside the photo is not a stroke', async () => {
    await enableBackgroundRemoval();

    await drawRemoveStroke(STROKE_ABOVE_PHOTO);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('Undo reverts a stroke', async () => {
    const app = await enableBackgroundRemoval();
    await drawRemoveStroke();

    await pressButton('Undo');
    await pressButton('Done');

    expect(await saveBeadRows(app)).toEqual(['......', '.oooo.', '.oooo.', '......']);
});
