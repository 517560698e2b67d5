import { setTimeout as waitMs } from 'node:timers/promises';
import sharp from 'sharp';
import { createCanvasLayout } from '../../pegwise-frontend/src/core/viewport/canvasLayout.js';
import { FITTED_VIEWPORT, getTransform } from '../../pegwise-frontend/src/core/viewport/viewport.js';

const SCREENSHOT_INTERVAL_MS = 300;
const MAX_SCREENSHOT_COUNT = 50;

/**
 * Returns touch gestures on the page's `PatternCanvas`, whose fitted grid has `gridSize` cells. A cell is a displayed
 * `[column, row]`, from 0.
 */
export async function locatePatternCanvas(page, gridSize) {
    const canvasBox = await page.getByTestId('pattern-canvas').locator('canvas').boundingBox();
    const { x, y, cellSize } = getTransform(createCanvasLayout(canvasBox, gridSize), FITTED_VIEWPORT);
    const devToolsSession = await page.context().newCDPSession(page);

    function getCellCenter([column, row]) {
        return { x: canvasBox.x + x + (column + 0.5) * cellSize, y: canvasBox.y + y + (row + 0.5) * cellSize };
    }

    /** Plays one gesture. Each frame lists the cell of every finger that is down. */
    async function playTouchFrames(frames) {
        let fingerCount = 0;
        for (const cells of frames) {
            const type = cells.length > fingerCount ? 'touchStart' : 'touchMove';
            const touchPoints = cells.map((cell, id) => ({ ...getCellCenter(cell), id }));
            await devToolsSession.send('Input.dispatchTouchEvent', { type, touchPoints });
            fingerCount = cells.length;
        }
        await devToolsSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }

    /** Resolves to a screenshot of the page once two in a row are equal. */
    async function waitUntilStill() {
        let screenshot = await page.screenshot();
        for (let attempt = 0; attempt < MAX_SCREENSHOT_COUNT; attempt++) {
            const previousScreenshot = screenshot;
            await waitMs(SCREENSHOT_INTERVAL_MS);
            screenshot = await page.screenshot();
            if (screenshot.equals(previousScreenshot)) {
                return screenshot;
            }
        }
        throw new Error(`The page still changes after ${MAX_SCREENSHOT_COUNT} screenshots`);
    }

    /** Resolves to the `[red, green, blue]` on screen at the fitted position of each of `cells`. */
    async function readColors(cells) {
        const { data, info } = await sharp(await waitUntilStill())
            .raw()
            .toBuffer({ resolveWithObject: true });
        return cells.map(getCellCenter).map((point) => {
            const offset = (Math.round(point.y) * info.width + Math.round(point.x)) * info.channels;
            return [...data.subarray(offset, offset + 3)];
        });
    }

    return {
        waitUntilStill,
        readColors,
        playTouchFrames,
        tapCell: (cell) => playTouchFrames([[cell]]),
        dragAcrossCells: (cells) => playTouchFrames(cells.map((cell) => [cell])),
    };
}
