import { getSampleIndices } from '../../math/getSampleIndices.js';
import { EMPTY_CELL } from '../../project/cellValue.js';
import { getCellCenters, getRunPaths } from './cellPaths.js';
import { createDots, createGroup, createPath, INK_COLORS } from './primitives.js';

// Beads are laid out at this size, so that their centers are integers.
const BEAD_UNITS = 2;
const BEAD_DIAMETERS = { outline: 2.04, ring: 1.9, hole: 0.62 };
const HOLE_OPACITY = 0.55;

// In cells. Each color overlaps its neighbors, because antialiasing would leave light seams between exact edges.
const SEAM_OVERLAP = 0.12;
const SILHOUETTE_WIDTH = 0.4;

/** Returns the largest rectangle with the proportions of `pattern` that is centered in `box`, and its `cellSize`. */
export function fitPattern({ widthCells, heightCells }, box) {
    const cellSize = Math.min(box.width / widthCells, box.height / heightCells);
    const [width, height] = [widthCells * cellSize, heightCells * cellSize];
    return { x: box.x + (box.width - width) / 2, y: box.y + (box.height - height) / 2, width, height, cellSize };
}

function downsamplePattern(pattern, maxSize) {
    const step = Math.max(1, Math.max(pattern.widthCells, pattern.heightCells) / maxSize);
    const widthCells = Math.max(1, Math.round(pattern.widthCells / step));
    const heightCells = Math.max(1, Math.round(pattern.heightCells / step));
    const sourceColumns = getSampleIndices(pattern.widthCells, widthCells);
    const sourceRows = getSampleIndices(pattern.heightCells, heightCells);
    const cells = new Uint16Array(widthCells * heightCells);
    for (let y = 0; y < heightCells; y++) {
        const rowOffset = sourceRows[y] * pattern.widthCells;
        for (let x = 0; x < widthCells; x++) {
            cells[y * widthCells + x] = pattern.cells[rowOffset + sourceColumns[x]];
        }
    }
    return { widthCells, heightCells, cells };
}

/** Returns `pattern` as flat squares in `box`, downsampled to at most `maxSize` cells on a side. */
export function createFlatPicture(pattern, box, maxSize) {
    const sampledPattern = downsamplePattern(pattern, maxSize);
    const fills = Array.from(getRunPaths(sampledPattern, 1))
        .filter(([cellValue]) => cellValue !== EMPTY_CELL)
        .map(([cellValue, pathData]) => {
            const { hex } = pattern.palette[cellValue - 1];
            return createPath(pathData, { fill: hex, stroke: hex, strokeWidth: SEAM_OVERLAP });
        });

    // The fills cover all of this stroke but its outer edge, which separates white beads from the paper.
    const beadMask = { ...sampledPattern, cells: sampledPattern.cells.map(Math.sign) };
    const silhouetteStyle = { stroke: INK_COLORS.outline, strokeWidth: SILHOUETTE_WIDTH };
    const silhouette = createPath(getRunPaths(beadMask, 1).get(1) ?? '', silhouetteStyle);

    const { x, y, cellSize } = fitPattern(sampledPattern, box);
    return createGroup([silhouette, ...fills], { x, y, scale: cellSize });
}

/** Returns `pattern` as outlined rings in `box`. */
export function createBeadPicture(pattern, box) {
    const beadEntries = Array.from(getCellCenters(pattern, BEAD_UNITS)).filter(
        ([cellValue]) => cellValue !== EMPTY_CELL,
    );
    const allPoints = beadEntries.flatMap(([, points]) => points);
    const shapes = [
        createDots(allPoints, { diameter: BEAD_DIAMETERS.outline, color: INK_COLORS.outline }),
        ...beadEntries.map(([cellValue, points]) =>
            createDots(points, { diameter: BEAD_DIAMETERS.ring, color: pattern.palette[cellValue - 1].hex }),
        ),
        createDots(allPoints, { diameter: BEAD_DIAMETERS.hole, color: INK_COLORS.paper, opacity: HOLE_OPACITY }),
    ];
    const { x, y, cellSize } = fitPattern(pattern, box);
    return createGroup(shapes, { x, y, scale: cellSize / BEAD_UNITS });
}
