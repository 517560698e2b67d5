import { convertHexToRgb } from '../../color/convertHexToRgb.js';
import { packRgb, unpackRgb } from '../../color/packedRgb.js';
import { NO_COLOR } from '../sampling/colorGrid.js';

const CHANNEL_COUNT = 3;

/**
 * Returns cell values by serpentine Floyd-Steinberg error diffusion. `strength` is the fraction of each cell's error
 * that passes to its neighbors.
 */
export async function ditherColors({ widthCells, heightCells, colors }, { palette, matcher, strength }, scheduler) {
    const beadChannels = palette.map(({ hex }) => convertHexToRgb(hex));
    const cells = new Uint16Array(colors.length);
    // A row of errors has one unused cell at each end, so the edges need no special case.
    const createErrorRow = () => new Float32Array((widthCells + 2) * CHANNEL_COUNT);
    let nextErrors = createErrorRow();

    await scheduler.runSteps(heightCells, (y) => {
        const errors = nextErrors;
        nextErrors = createErrorRow();
        const isRightward = y % 2 === 0;
        const forwardOffset = isRightward ? CHANNEL_COUNT : -CHANNEL_COUNT;
        for (let step = 0; step < widthCells; step++) {
            const x = isRightward ? step : widthCells - 1 - step;
            const color = colors[y * widthCells + x];
            if (color === NO_COLOR) {
                continue;
            }
            const offset = (x + 1) * CHANNEL_COUNT;
            const channels = unpackRgb(color);
            const targetColor = packRgb(
                channels[0] + errors[offset],
                channels[1] + errors[offset + 1],
                channels[2] + errors[offset + 2],
            );
            const paletteIndex = matcher.findNearestIndexByRgb(targetColor);
            cells[y * widthCells + x] = paletteIndex + 1;

            const targetChannels = unpackRgb(targetColor);
            for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
                const error = strength * (targetChannels[channel] - beadChannels[paletteIndex][channel]);
                errors[offset + channel + forwardOffset] += (7 / 16) * error;
                nextErrors[offset + channel - forwardOffset] += (3 / 16) * error;
                nextErrors[offset + channel] += (5 / 16) * error;
                nextErrors[offset + channel + forwardOffset] += (1 / 16) * error;
            }
        }
    });
    return cells;
}
