import { createScheduler } from '../core/scheduling/createScheduler.js';
import { resolveAppearance } from './appearance.js';
import { createCellTexels } from './cellTexels.js';
import { shouldShadeCells } from './detailLevel.js';
import { drawCells } from './drawCells.js';
import { renderImage } from './renderImage.js';

// The height of the band of flat cells that one step draws.
const BAND_PIXELS = 64;

// A neighborhood has one bit for each cell of the 3 × 3 block around a cell, which is set for a bead.
const BITS_PER_COLUMN = 3;
const NEIGHBORHOOD_COUNT = 2 ** 9;

function drawFlatBands(canvas, pattern, { appearance, cellSize, scheduler }) {
    const { width, height } = appearance.region;
    const bandHeight = Math.ceil(BAND_PIXELS / cellSize);

    return scheduler.runSteps(Math.ceil(height / bandHeight), (bandIndex) => {
        const y = bandIndex * bandHeight;
        const area = { x: 0, y, width, height: Math.min(bandHeight, height - y) };
        canvas.save();
        canvas.scale(cellSize, cellSize);
        drawCells(canvas, pattern, { area, appearance, cellSize, pixelRatio: 1 });
        canvas.restore();
    });
}

/** Returns a number for each cell of row `y`. Cells with the same texel and neighborhood have the same number. */
function getSpriteKeys(pattern, y, appearance) {
    const rowLength = appearance.region.width + 1;
    const texels = createCellTexels(pattern, { x: 0, y: y - 1, width: rowLength, height: 3 }, appearance);
    const getColumnBits = (x) =>
        (texels[x] ? 0b100 : 0) | (texels[rowLength + x] ? 0b010 : 0) | (texels[2 * rowLength + x] ? 0b001 : 0);

    let neighborhood = getColumnBits(0);
    return Array.from({ length: appearance.region.width }, (_, x) => {
        neighborhood = ((neighborhood << BITS_PER_COLUMN) | getColumnBits(x + 1)) % NEIGHBORHOOD_COUNT;
        return texels[rowLength + x] * NEIGHBORHOOD_COUNT + neighborhood;
    });
}

function renderSprite(pattern, { x, y, appearance, cellSize }) {
    return renderImage({ width: cellSize, height: cellSize }, (canvas) => {
        canvas.scale(cellSize, cellSize);
        canvas.translate(-x, -y);
        drawCells(canvas, pattern, { area: { x, y, width: 1, height: 1 }, appearance, cellSize, pixelRatio: 1 });
    });
}

/** The shader is slow on a CPU surface, so each distinct cell is shaded once and then copied. */
async function drawSprites(canvas, pattern, { appearance, cellSize, scheduler }) {
    const spritesByKey = new Map();

    function drawRow(y) {
        getSpriteKeys(pattern, y, appearance).forEach((spriteKey, x) => {
            if (!spritesByKey.has(spriteKey)) {
                spritesByKey.set(spriteKey, renderSprite(pattern, { x, y, appearance, cellSize }));
            }
            canvas.drawImage(spritesByKey.get(spriteKey), x * cellSize, y * cellSize);
        });
    }

    try {
        await scheduler.runSteps(appearance.region.height, drawRow);
    } finally {
        spritesByKey.forEach((sprite) => sprite.dispose());
    }
}

/**
 * Draws the cells of `pattern` on a CPU surface, and yields to the event loop between rows. It takes the options of
 * `resolveAppearance`, and draws no lines. `cellSize` is in pixels, and must be an integer where cells are shaded.
 */
export function drawPatternInSteps(canvas, pattern, { cellSize, ...appearanceOptions }, taskOptions) {
    const appearance = resolveAppearance(pattern, appearanceOptions);
    const options = { appearance, cellSize, scheduler: createScheduler(taskOptions) };
    return shouldShadeCells(options) ? drawSprites(canvas, pattern, options) : drawFlatBands(canvas, pattern, options);
}
