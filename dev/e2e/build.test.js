import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestProject } from '../../pegwise-frontend/tests/support/createTestProject.js';
import { openPreview } from './openPreview.js';
import { locatePatternCanvas } from './patternCanvas.js';

const BOARD_SIZE = { width: 29, height: 29 };

function openBuild(testContext, gridSize) {
    const project = createTestProject({ rows: Array(gridSize).fill('1'.repeat(gridSize)) });
    return openPreview(testContext, {
        seed: { projects: [project] },
        route: { name: 'Build', params: { projectId: project.id } },
    });
}

/** Opens the first board and turns the row guide off, which fits the board to the canvas. */
async function openFirstBoard(testContext) {
    const app = await openBuild(testContext, 58);
    await app.pressButton('build.startBoard', { number: 1 });
    await app.pressButton('build.row.guide');
    await app.page.getByRole('button', { name: app.getText('canvas.zoomIn') }).waitFor();
    const canvas = await locatePatternCanvas(app.page, BOARD_SIZE);
    await canvas.waitUntilStill();
    return { ...app, canvas };
}

async function readPlacedBeadsText({ page, pressButton }) {
    await pressButton('common.back');
    return page.getByText(/beads placed$/).textContent();
}

test('a drag with one finger marks the beads that it crosses', async (testContext) => {
    const app = await openFirstBoard(testContext);

    await app.canvas.dragAcrossCells([
        [2, 10],
        [21, 10],
    ]);

    assert.equal(await readPlacedBeadsText(app), '20 of 3,364 beads placed');
});

test('a second finger cancels the marks of the first', async (testContext) => {
    const app = await openFirstBoard(testContext);
    const firstFinger = [10, 10];

    await app.canvas.playTouchFrames([[[4, 10]], [firstFinger], [firstFinger, [14, 10]], [firstFinger, [20, 10]]]);

    assert.equal(await readPlacedBeadsText(app), '0 of 3,364 beads placed');
});

test('scrolling reaches the last of 441 boards and unmounts the first', async (testContext) => {
    const { page } = await openBuild(testContext, 600);
    const firstTile = page.getByRole('button', { name: /^Board 1,/ });
    await firstTile.hover();

    await page.mouse.wheel(5000, 0);
    await page.getByRole('button', { name: /^Board 21,/ }).hover();
    await page.mouse.wheel(0, 5000);

    await page.getByRole('button', { name: 'Board 441, 20 × 20, 0%' }).waitFor();
    assert.equal(await firstTile.count(), 0);
});
