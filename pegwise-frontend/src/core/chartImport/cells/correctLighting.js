import { getLuma, packRgb, unpackRgb } from '../../color/packedRgb.js';
import { mapColorGrid, NO_COLOR } from '../../conversion/sampling/colorGrid.js';
import { getMatchingFraction, getQuantile, listIndices } from '../statistics.js';
import { listBorderIndices, samplePageColors } from './chartBorder.js';
import { estimateLighting } from './estimateLighting.js';
import { findDominantColor } from './findDominantColor.js';

// The colors of a screenshot or scan stay exactly as they are. Its light is even: this fraction of its page or of its
// outermost cells has one luma, or else the darkest part of its grid has this share of the light of the brightest.
const MIN_EVEN_FRACTION = 0.4;
const MAX_EVEN_DEVIATION = 2;
const MIN_EVEN_BRIGHTNESS = 0.95;

// The paper is the dominant color among the cells within this fraction of the luma of the lightest ones.
const SAMPLE_CELL_COUNT = 200;
const LIGHTEST_QUANTILE = 0.98;
const MIN_PAPER_LUMA_RATIO = 0.9;

// Under warm or dim light, paper is still lighter than this, and its weakest channel has this share of the strongest.
const MIN_PAPER_LUMA = 130;
const MIN_PAPER_CHANNEL_RATIO = 0.75;

const WHITE = [255, 255, 255];

function scaleColor(color, redGain, greenGain, blueGain) {
    return packRgb((color >> 16) * redGain, ((color >> 8) & 0xff) * greenGain, (color & 0xff) * blueGain);
}

function findPaperRgb({ colors }) {
    const samples = listIndices(0, colors.length, SAMPLE_CELL_COUNT)
        .map((cellIndex) => colors[cellIndex])
        .filter((color) => color !== NO_COLOR);
    const minLuma = Math.max(
        MIN_PAPER_LUMA,
        MIN_PAPER_LUMA_RATIO * getQuantile(samples.map(getLuma), LIGHTEST_QUANTILE),
    );
    const isNearlyGray = (rgb) => Math.min(...rgb) > MIN_PAPER_CHANNEL_RATIO * Math.max(...rgb);
    const paperColor = findDominantColor(
        samples.filter((color) => getLuma(color) > minLuma && isNearlyGray(unpackRgb(color))),
    );
    return paperColor === null ? WHITE : unpackRgb(paperColor);
}

function hasEvenLuma(colors) {
    const dominantColor = findDominantColor(colors);
    const hasDominantLuma = (color) => Math.abs(getLuma(color) - getLuma(dominantColor)) <= MAX_EVEN_DEVIATION;
    return dominantColor === null || getMatchingFraction(colors, hasDominantLuma) >= MIN_EVEN_FRACTION;
}

/** Gives the `samples` of a photographed chart the colors that even, white light would show, and sets `isPhoto`. */
export async function correctLighting(view, samples, scheduler) {
    const { colorGrid } = samples;
    const borderColors = listBorderIndices(view).map((cellIndex) => colorGrid.colors[cellIndex]);
    if (hasEvenLuma(samplePageColors(view)) || hasEvenLuma(borderColors)) {
        return samples;
    }
    const { getBrightness, minBrightness } = estimateLighting(colorGrid);
    if (minBrightness > MIN_EVEN_BRIGHTNESS) {
        return samples;
    }
    function removeShade(color, cellIndex) {
        const gain = 1 / getBrightness(cellIndex);
        return scaleColor(color, gain, gain, gain);
    }
    const evenGrid = await mapColorGrid(colorGrid, removeShade, scheduler.createStage(0, 0.6));
    const [redGain, greenGain, blueGain] = findPaperRgb(evenGrid).map((channel) => 255 / channel);
    const removeTint = (color) => scaleColor(color, redGain, greenGain, blueGain);
    const correctedGrid = await mapColorGrid(evenGrid, removeTint, scheduler.createStage(0.6, 1));
    return { ...samples, colorGrid: correctedGrid, isLossless: false, isPhoto: true };
}
