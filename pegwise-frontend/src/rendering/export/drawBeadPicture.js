import { createScheduler } from '../../core/scheduling/createScheduler.js';
import { drawPattern } from '../drawPattern.js';
import { renderImage } from '../renderImage.js';

// A neighborhood has one bit for each cell of the 3 × 3 block around a cell, which is set for a bead.
const BITS_PER_COLUMN = 3;
const NEIGHBORHOOD_COUNT = 2 ** 9;

function getColumnBits({ widthCells, cells }, x, y) {
    if (x >= widthCells) {
        return 0;
    }
    // An index above the first row or below the last reads `undefined`, which counts as empty.
    const cellIndex = y * widthCells + x;
    return (
        (cells[cellIndex - widthCells] ? 0b100 : 0) |
        (cells[cellIndex] ? 0b010 : 0) |
        (cells[cellIndex + widthCells] ? 0b001 : 0)
    );
}

function renderSprite(pattern, x, y, cellSize) {
    return renderImage({ width: cellSize, height: cellSize }, (canvas) => {
        canvas.translate(-cellSize, -cellSize);
        drawPattern(canvas, pattern, { view: 'beads', cellSize, region: { x: x - 1, y: y - 1, width: 3, height: 3 } });
    });
}

/**
 * Draws the bead view of `pattern` at a `cellSize` of whole pixels. The shader is slow on a CPU surface, and a cell's look
 * depends only on its color and on which neighbors have beads, so each distinct cell is shaded once and then copied.
 */
export async function drawBeadPicture(canvas, pattern, { cellSize, signal, onProgress }) {
    const { widthCells, heightCells, cells } = pattern;
    const spritesByKey = new Map();

    function drawRow(y) {
        let neighborhood = getColumnBits(pattern, 0, y);
        for (let x = 0; x < widthCells; x++) {
            neighborhood = ((neighborhood << BITS_PER_COLUMN) | getColumnBits(pattern, x + 1, y)) % NEIGHBORHOOD_COUNT;
            const spriteKey = cells[y * widthCells + x] * NEIGHBORHOOD_COUNT + neighborhood;
            if (!spritesByKey.has(spriteKey)) {
                spritesByKey.set(spriteKey, renderSprite(pattern, x, y, cellSize));
            }
            canvas.drawImage(spritesByKey.get(spriteKey), x * cellSize, y * cellSize);
        }
    }

    try {
        await createScheduler({ signal, onProgress }).runSteps(heightCells, drawRow);
    } finally {
        spritesByKey.forEach((sprite) => sprite.dispose());
    }
}
