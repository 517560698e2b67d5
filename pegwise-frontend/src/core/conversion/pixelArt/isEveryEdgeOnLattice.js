// Rounding moves an edge by half a pixel, and area averaging spreads it over the boundaries on both sides.
const MAX_OFFSET_PIXELS = 1.2;
const MAX_OFFSET_FRACTION = 0.25;
// Fewer edges fit some lattice by chance, so the image must then be a whole number of periods in size too.
const MIN_CROPPED_EDGE_COUNT = 20;

function isMultipleOfPeriod(length, period) {
    const offset = Math.abs(length - period * Math.round(length / period));
    return offset <= Math.min(MAX_OFFSET_PIXELS, MAX_OFFSET_FRACTION * period);
}

/** Returns whether each edge in the edge `profiles` of a lossless image lies on a line of `lattice`. */
export function isEveryEdgeOnLattice(lattice, profiles) {
    const edgePositions = profiles.map((profile) =>
        Array.from(profile.keys()).filter((position) => profile[position] > 0),
    );
    const canBeCropped = edgePositions.flat().length >= MIN_CROPPED_EDGE_COUNT;
    return lattice.every(
        ({ origin, period }, axis) =>
            (canBeCropped || isMultipleOfPeriod(profiles[axis].length - 1, period)) &&
            edgePositions[axis].every((position) => isMultipleOfPeriod(position - origin, period)),
    );
}
