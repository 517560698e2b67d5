import { getChannelLuma, packRgb } from '../../color/packedRgb.js';
import { getNeighborIndices } from '../getNeighborIndices.js';
import { mapColorGrid, NO_COLOR } from '../sampling/colorGrid.js';

// A bleed is `{ luma, chroma }`: the fraction of each neighbor's color that JPEG or interpolation mixed into a cell.

/** Returns the sum of `otherColor - color` over `otherColors`, as its `luma` and each channel's remainder. */
function sumDifferences(color, otherColors) {
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let index = 0; index < otherColors.length; index++) {
        const otherColor = otherColors[index];
        if (otherColor !== NO_COLOR) {
            red += (otherColor >> 16) - (color >> 16);
            green += ((otherColor >> 8) & 0xff) - ((color >> 8) & 0xff);
            blue += (otherColor & 0xff) - (color & 0xff);
        }
    }
    const luma = getChannelLuma(red, green, blue);
    return { luma, red: red - luma, green: green - luma, blue: blue - luma };
}

function getLaplacian(colorGrid, cellIndex) {
    const { colors } = colorGrid;
    const neighborColors = getNeighborIndices(colorGrid, cellIndex).map((neighborIndex) => colors[neighborIndex]);
    return sumDifferences(colors[cellIndex], neighborColors);
}

/** Returns the bleed that best turns `spriteGrid` into `observedGrid`, by least squares. */
export async function estimateBleed(observedGrid, spriteGrid, scheduler) {
    const { widthCells, heightCells, colors } = spriteGrid;
    const products = { luma: 0, chroma: 0 };
    // Starting from 1 gives a sprite without chroma a bleed of 0.
    const squares = { luma: 1, chroma: 1 };
    await scheduler.runSteps(heightCells, (y) => {
        for (let cellIndex = y * widthCells; cellIndex < (y + 1) * widthCells; cellIndex++) {
            if (colors[cellIndex] !== NO_COLOR) {
                const laplacian = getLaplacian(spriteGrid, cellIndex);
                const error = sumDifferences(colors[cellIndex], [observedGrid.colors[cellIndex]]);
                products.luma += laplacian.luma * error.luma;
                products.chroma += laplacian.red * error.red + laplacian.blue * error.blue;
                squares.luma += laplacian.luma * laplacian.luma;
                squares.chroma += laplacian.red * laplacian.red + laplacian.blue * laplacian.blue;
            }
        }
    });
    return { luma: products.luma / squares.luma, chroma: products.chroma / squares.chroma };
}

/** Returns `observedGrid` without what `bleed` adds to the colors of `spriteGrid`. */
export function removeBleed(observedGrid, spriteGrid, bleed, scheduler) {
    function getUnmixedColor(color, cellIndex) {
        const laplacian = getLaplacian(spriteGrid, cellIndex);
        const addedLuma = bleed.luma * laplacian.luma;
        return packRgb(
            (color >> 16) - addedLuma - bleed.chroma * laplacian.red,
            ((color >> 8) & 0xff) - addedLuma - bleed.chroma * laplacian.green,
            (color & 0xff) - addedLuma - bleed.chroma * laplacian.blue,
        );
    }
    return mapColorGrid(observedGrid, getUnmixedColor, scheduler);
}
