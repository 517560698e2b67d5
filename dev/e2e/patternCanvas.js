import { createCanvasLayout } from '../../pegwise-frontend/src/core/viewport/canvasLayout.js';
import { FITTED_VIEWPORT, getTransform } from '../../pegwise-frontend/src/core/viewport/viewport.js';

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

    return {
        getCellCenter,
        playTouchFrames,
        tapCell: (cell) => playTouchFrames([[cell]]),
        dragAcrossCells: (cells) => playTouchFrames(cells.map((cell) => [cell])),
    };
}
