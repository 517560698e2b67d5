/** The value of an empty cell in a color grid. */
export const NO_COLOR = -1;

/** Returns a color grid: each cell's color as `0xRRGGBB`, from `getCellColor(x, y)`, before beads are chosen. */
export async function computeColorGrid({ widthCells, heightCells }, getCellColor, scheduler) {
    const colors = new Int32Array(widthCells * heightCells);
    await scheduler.runSteps(heightCells, (y) => {
        for (let x = 0; x < widthCells; x++) {
            colors[y * widthCells + x] = getCellColor(x, y);
        }
    });
    return { widthCells, heightCells, colors };
}

/** Returns a color grid with each color replaced by `getColor(color, cellIndex)`. Empty cells stay empty. */
export async function mapColorGrid({ widthCells, heightCells, colors }, getColor, scheduler) {
    const mappedColors = new Int32Array(colors.length);
    await scheduler.runSteps(heightCells, (y) => {
        const endIndex = (y + 1) * widthCells;
        for (let cellIndex = y * widthCells; cellIndex < endIndex; cellIndex++) {
            const color = colors[cellIndex];
            mappedColors[cellIndex] = color === NO_COLOR ? NO_COLOR : getColor(color, cellIndex);
        }
    });
    return { widthCells, heightCells, colors: mappedColors };
}

export const MAX_RGB_DISTANCE = 3 * 255;

/** Returns the sum of the channel differences of two grid values. `NO_COLOR` is as far as possible from any color. */
export function getRgbDistance(firstColor, secondColor) {
    if (firstColor === secondColor) {
        return 0;
    }
    if (firstColor === NO_COLOR || secondColor === NO_COLOR) {
        return MAX_RGB_DISTANCE;
    }
    const red = (firstColor >> 16) - (secondColor >> 16);
    const green = ((firstColor >> 8) & 0xff) - ((secondColor >> 8) & 0xff);
    const blue = (firstColor & 0xff) - (secondColor & 0xff);
    return (red < 0 ? -red : red) + (green < 0 ? -green : green) + (blue < 0 ? -blue : blue);
}
