import { getYuvDistance } from '../../conversion/sampling/dominant/getYuvDistance.js';
import { EMPTY_CELL } from '../../project/cellValue.js';
import { getMedian, listIndices } from '../statistics.js';

const SAMPLE_CELL_COUNT = 1000;

// A bead is uneven, as under a watermark or a misplaced grid, above this spread plus a multiple of the median spread.
const MIN_UNEVEN_SPREAD = 16;
const MEDIAN_SPREAD_MULTIPLE = 3;

// A bead is an outlier this many noise radii from the color that it was given.
const MIN_OUTLIER_RADII = 1.5;

/** Returns the indices of the cells that the user should compare with the chart. */
export async function findDoubtfulCells({ beadGrid, spreads, ambiguousFlags, noiseRadius, clusters }, scheduler) {
    const { widthCells, heightCells, colors } = beadGrid;
    const { cells, chartColors } = clusters;
    const beadIndices = listIndices(0, cells.length, SAMPLE_CELL_COUNT).filter((index) => cells[index] !== EMPTY_CELL);
    const maxSpread =
        MIN_UNEVEN_SPREAD + MEDIAN_SPREAD_MULTIPLE * getMedian(beadIndices.map((index) => spreads[index]));
    const hasDoubtfulColor = (cellIndex) =>
        spreads[cellIndex] > maxSpread ||
        getYuvDistance(colors[cellIndex], chartColors[cells[cellIndex] - 1]) > MIN_OUTLIER_RADII * noiseRadius;

    const doubtfulCellIndices = [];
    await scheduler.runSteps(heightCells, (row) => {
        for (let cellIndex = row * widthCells; cellIndex < (row + 1) * widthCells; cellIndex++) {
            if (ambiguousFlags[cellIndex] === 1 || (cells[cellIndex] !== EMPTY_CELL && hasDoubtfulColor(cellIndex))) {
                doubtfulCellIndices.push(cellIndex);
            }
        }
    });
    return doubtfulCellIndices;
}
