import { getLuma } from '../../color/packedRgb.js';

// The center of the cell and four points around it, so that a slightly misaligned grid still samples a small peg.
const PEG_POINTS = [
    { x: 0.5, y: 0.5 },
    { x: 0.45, y: 0.45 },
    { x: 0.55, y: 0.45 },
    { x: 0.45, y: 0.55 },
    { x: 0.55, y: 0.55 },
];

/** Returns `(cellIndex) => contrast`: the luma difference between the center of that cell and its entry in `colors`. */
export function createPegMeter({ widthCells, sampleLuma }, colors) {
    return (cellIndex) => {
        const column = cellIndex % widthCells;
        const row = (cellIndex - column) / widthCells;
        const cellLuma = getLuma(colors[cellIndex]);
        return Math.max(...PEG_POINTS.map(({ x, y }) => Math.abs(sampleLuma(column + x, row + y) - cellLuma)));
    };
}
