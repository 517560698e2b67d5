import { findHighestScoring, getMedian, listIndices } from '../statistics.js';
import { compressProfile, createUprightProfile } from './createEdgeProfile.js';
import { findColorChangePhase } from './findColorChangePhase.js';
import { foldProfile, PHASE_BIN_COUNT } from './foldProfile.js';

// Edges up to this many phase bins from a boundary belong to it: both sides of a line, or of the gap between beads.
const BOUNDARY_RADIUS = PHASE_BIN_COUNT / 4;

// A straight edge keeps this share of its contrast at these distances along it, in cells. No code or circle does.
const STRAIGHT_EDGE_OFFSETS = [0.5, -0.5, 0.25, -0.25];
const MIN_STRAIGHT_CONTRAST_RATIO = 0.3;

// The contrast is measured between points this many pixels to either side, for a sample of the edges.
const EDGE_HALF_WIDTH = 0.75;
const MAX_TESTED_EDGE_COUNT = 4000;

// Straight edges show the boundaries when they lie on this many lines, their symmetry peaks this far above its median,
// and they are this fraction of all edges. Round beads give too few, and a textured surface gives them at every phase.
const MIN_STRAIGHT_EDGE_FRACTION = 0.04;
const MIN_STRAIGHT_LINE_COUNT = 5;
const MIN_SYMMETRY_PEAK_RATIO = 4;

// An edge lies on a line within this fraction of a cell, plus half a pixel.
const MAX_LINE_PHASE_ERROR = 0.15;

// A hole or a code is also symmetric, so this odd power confines the search to where the colors change.
const PROXIMITY_EXPONENT = 3;

function findStraightEdges({ edges, sampleLuma }, pitch) {
    const testedEdges = listIndices(0, edges.length, MAX_TESTED_EDGE_COUNT).map((index) => edges[index]);
    return testedEdges.filter(({ x, y, polarity, contrast }) =>
        STRAIGHT_EDGE_OFFSETS.every((offset) => {
            const change =
                sampleLuma(x + EDGE_HALF_WIDTH, y + offset * pitch) -
                sampleLuma(x - EDGE_HALF_WIDTH, y + offset * pitch);
            return (polarity === 1 ? change : -change) > MIN_STRAIGHT_CONTRAST_RATIO * contrast;
        }),
    );
}

/** Scores each phase bin as an axis of symmetry, where a falling edge on one side mirrors a rising edge on the other. */
function measureSymmetries(profile, pitch) {
    const [fallingWeights, risingWeights] = foldProfile(profile, pitch);
    return listIndices(0, PHASE_BIN_COUNT).map((bin) => {
        let symmetry = 0;
        for (let offset = -BOUNDARY_RADIUS; offset <= BOUNDARY_RADIUS; offset++) {
            symmetry +=
                (1 - Math.abs(offset) / (BOUNDARY_RADIUS + 1)) *
                fallingWeights[(bin + offset + PHASE_BIN_COUNT) % PHASE_BIN_COUNT] *
                risingWeights[(bin - offset + PHASE_BIN_COUNT) % PHASE_BIN_COUNT];
        }
        return { phase: bin / PHASE_BIN_COUNT, symmetry };
    });
}

/** Returns 1 for equal phases and -1 for phases half a period apart. */
function getProximity(phaseA, phaseB) {
    return Math.cos(2 * Math.PI * (phaseA - phaseB));
}

function findStraightEdgePhase(view, pitch, colorChangePhase) {
    const edges = findStraightEdges(view, pitch);
    const symmetries = measureSymmetries(compressProfile(createUprightProfile(edges, view.width)), pitch);
    // A checkerboard has lines inside the cells too, and the change of colors decides between them.
    const best = findHighestScoring(
        symmetries,
        ({ phase, symmetry }) => symmetry * (2 + getProximity(phase, colorChangePhase)),
    );
    const lineIndices = edges
        .map(({ x }) => (x + view.width / 2) / pitch - best.phase)
        .filter((position) => Math.abs(position - Math.round(position)) < MAX_LINE_PHASE_ERROR + 0.5 / pitch)
        .map(Math.round);
    const isConclusive =
        lineIndices.length > MIN_STRAIGHT_EDGE_FRACTION * Math.min(view.edges.length, MAX_TESTED_EDGE_COUNT) &&
        new Set(lineIndices).size >= MIN_STRAIGHT_LINE_COUNT &&
        best.symmetry > MIN_SYMMETRY_PEAK_RATIO * getMedian(symmetries.map(({ symmetry }) => symmetry));
    return isConclusive ? best.phase : null;
}

function findBeadGapPhase(view, pitch, colorChangePhase) {
    return findHighestScoring(
        measureSymmetries(createUprightProfile(view.edges, view.width), pitch),
        ({ phase, symmetry }) => symmetry * getProximity(phase, colorChangePhase) ** PROXIMITY_EXPONENT,
    ).phase;
}

/**
 * Returns the phase of the cell boundaries along x: their distance from the left side of `view`, as a fraction of
 * `pitch`. `view` is the rectified `{ edges, sampleLuma, width, height }`.
 */
export async function findBoundaryPhase(view, pitch, scheduler) {
    const colorChangePhase = await findColorChangePhase(view, pitch, scheduler);
    return findStraightEdgePhase(view, pitch, colorChangePhase) ?? findBeadGapPhase(view, pitch, colorChangePhase);
}
