import { mapColorGrid, NO_COLOR } from '../../conversion/sampling/colorGrid.js';
import { getMatchingFraction, listIndices } from '../statistics.js';
import { createCodedBeadRule, createPlainBeadRule, createRoundBeadRule, MIN_MARK } from './beadRules.js';
import { describeChart } from './describeChart.js';

const SAMPLE_CELL_COUNT = 600;

// With this fraction of transparent cells, transparency is how the chart shows an empty cell.
const MIN_TRANSPARENT_FRACTION = 0.005;

const MIN_AMBIGUOUS_EVIDENCE = 0.75;
const MAX_AMBIGUOUS_EVIDENCE = 1.3;

function createBeadRule(chart) {
    if (chart.hasRoundBeads) {
        return createRoundBeadRule(chart);
    }
    return chart.beadMark > MIN_MARK ? createCodedBeadRule(chart) : createPlainBeadRule(chart);
}

/**
 * Tells empty cells from white beads. Returns `beadGrid`, which is `samples.colorGrid` with `NO_COLOR` in its empty cells, and
 * `ambiguousFlags`, which is 1 for each cell where the decision was close.
 */
export async function clearEmptyCells(view, samples, scheduler) {
    const { colorGrid, spreads } = samples;
    const ambiguousFlags = new Uint8Array(spreads.length);
    const sampleIndices = listIndices(0, spreads.length, SAMPLE_CELL_COUNT);
    const isTransparent = (cellIndex) => colorGrid.colors[cellIndex] === NO_COLOR;
    if (getMatchingFraction(sampleIndices, isTransparent) > MIN_TRANSPARENT_FRACTION) {
        return { beadGrid: colorGrid, ambiguousFlags };
    }

    const chart = describeChart(view, samples, sampleIndices);
    const getBeadEvidence = createBeadRule(chart);
    function clearCell(color, cellIndex) {
        if (!chart.background.isPossibleColor(color)) {
            return color;
        }
        const evidence = getBeadEvidence(cellIndex);
        ambiguousFlags[cellIndex] = evidence > MIN_AMBIGUOUS_EVIDENCE && evidence < MAX_AMBIGUOUS_EVIDENCE ? 1 : 0;
        return evidence < 1 ? NO_COLOR : color;
    }
    return { beadGrid: await mapColorGrid(colorGrid, clearCell, scheduler), ambiguousFlags };
}
