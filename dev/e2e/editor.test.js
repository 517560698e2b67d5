import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestProject } from '../../pegwise-frontend/tests/support/createTestProject.js';
import { openPreview } from './openPreview.js';
import { locatePatternCanvas } from './patternCanvas.js';

const GRID_SIZE = { width: 20, height: 20 };
const ORANGE = [247, 124, 49];
const EMPTY_GRAY = [233, 232, 233];

// A point of a cell that is clear of its label, its peg and the grid lines.
const getSamplePoint = ([column, row]) => [column, row - 0.3];

/** Opens an empty board with one orange bead at column 5, row 5. Orange is therefore the current color. */
async function openEditor(testContext) {
    const rows = Array(GRID_SIZE.height)
        .fill('.'.repeat(GRID_SIZE.width))
        .with(5, '.....1'.padEnd(GRID_SIZE.width, '.'));
    const project = createTestProject({ rows });
    const app = await openPreview(testContext, {
        seed: { projects: [project] },
        route: { name: 'Editor', params: { projectId: project.id } },
    });
    const canvas = await locatePatternCanvas(app.page, GRID_SIZE);
    await canvas.waitUntilStill();
    return { ...app, canvas, undoButton: app.page.getByRole('button', { name: 'Undo' }) };
}

/** Returns two fingers that spread from 1 to 5 cells on both sides of the orange bead. */
function createSpreadFrames() {
    return Array.from({ length: 17 }, (_, frameIndex) => [
        [4 - frameIndex / 4, 5],
        [6 + frameIndex / 4, 5],
    ]);
}

test('a fast drag with one finger paints every cell that it crosses', async (testContext) => {
    const { canvas } = await openEditor(testContext);

    await canvas.dragAcrossCells([
        [2, 10],
        [16, 10],
    ]);

    const colors = await canvas.readColors([1, 2, 9, 16, 17].map((column) => getSamplePoint([column, 10])));
    assert.deepEqual(colors, [EMPTY_GRAY, ORANGE, ORANGE, ORANGE, EMPTY_GRAY]);
});

test('a tap paints one cell', async (testContext) => {
    const { canvas } = await openEditor(testContext);

    await canvas.tapCell([12, 12]);

    const colors = await canvas.readColors([11, 12, 13].map((column) => getSamplePoint([column, 12])));
    assert.deepEqual(colors, [EMPTY_GRAY, ORANGE, EMPTY_GRAY]);
});

test('a pinch enlarges the bead between the fingers without moving it', async (testContext) => {
    const { canvas } = await openEditor(testContext);

    await canvas.playTouchFrames(createSpreadFrames());

    // The bead reached 0.5 cells from its center. The pinch doubles it after its activation distance.
    const corners = [4.2, 5.8].flatMap((column) => [4.2, 5.8].map((row) => [column, row]));
    assert.deepEqual(await canvas.readColors(corners), Array(4).fill(ORANGE));
});

test('a pinch whose first finger lands early and moves leaves no bead', async (testContext) => {
    const { canvas, pressButton, undoButton } = await openEditor(testContext);

    await canvas.playTouchFrames([[[4, 8]], [[4, 5]], ...createSpreadFrames()]);
    await pressButton('canvas.fit');

    assert.deepEqual(
        await canvas.readColors([5, 6, 7, 8].map((row) => getSamplePoint([4, row]))),
        Array(4).fill(EMPTY_GRAY),
    );
    assert.equal(await undoButton.isDisabled(), true);
});
