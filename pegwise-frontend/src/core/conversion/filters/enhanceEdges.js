import { packRgb } from '../../color/packedRgb.js';
import { createRamp } from '../../math/createRamp.js';
import { getNeighborIndices } from '../getNeighborIndices.js';
import { getRgbDistance, mapColorGrid, MAX_RGB_DISTANCE } from '../sampling/colorGrid.js';

// An RGB distance between neighbors is texture under this value, and an edge over it.
const EDGE_DISTANCE = 65;
const getTextureWeight = createRamp(EDGE_DISTANCE, 0);
const getEdgeWeight = createRamp(EDGE_DISTANCE, 110);
// A strong edge needs no more contrast, and would get a halo.
const getWeakEdgeWeight = createRamp(260, 110);
const SMOOTHING_FRACTION = 0.22;
const SHARPENING_FRACTION = 0.15;

/** Returns how far a cell moves toward a neighbor: a positive fraction across texture, a negative one across an edge. */
function getNeighborWeight(distance) {
    return distance < EDGE_DISTANCE
        ? SMOOTHING_FRACTION * getTextureWeight(distance)
        : -SHARPENING_FRACTION * getEdgeWeight(distance) * getWeakEdgeWeight(distance);
}

const NEIGHBOR_WEIGHTS = Array.from({ length: MAX_RGB_DISTANCE + 1 }, (_, distance) => getNeighborWeight(distance));

/** Smooths texture, which would become scattered beads, and raises the contrast of edges. */
export function enhanceEdges(colorGrid, scheduler) {
    const { colors } = colorGrid;

    function getEnhancedColor(color, cellIndex) {
        const neighborIndices = getNeighborIndices(colorGrid, cellIndex);
        let ownWeight = 1;
        let red = 0;
        let green = 0;
        let blue = 0;
        for (let index = 0; index < neighborIndices.length; index++) {
            // An empty neighbor is at the maximum distance, whose weight is 0.
            const neighborColor = colors[neighborIndices[index]];
            const weight = NEIGHBOR_WEIGHTS[getRgbDistance(color, neighborColor)];
            ownWeight -= weight;
            red += weight * (neighborColor >> 16);
            green += weight * ((neighborColor >> 8) & 0xff);
            blue += weight * (neighborColor & 0xff);
        }
        return packRgb(
            red + ownWeight * (color >> 16),
            green + ownWeight * ((color >> 8) & 0xff),
            blue + ownWeight * (color & 0xff),
        );
    }
    return mapColorGrid(colorGrid, getEnhancedColor, scheduler);
}
