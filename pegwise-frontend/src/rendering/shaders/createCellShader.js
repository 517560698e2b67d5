import { Skia } from '@shopify/react-native-skia';
import { clampNumber } from '../../core/math/clampNumber.js';
import { BEADS_VIEW_SOURCE } from './beadsViewSource.js';
import { CHART_VIEW_SOURCE } from './chartViewSource.js';
import { createCellShaderSource } from './createCellShaderSource.js';
import { IRONED_VIEW_SOURCE } from './ironedViewSource.js';

const VIEW_SOURCES = { chart: CHART_VIEW_SOURCE, beads: BEADS_VIEW_SOURCE, ironed: IRONED_VIEW_SOURCE };

// Edges are softer on small beads, where a sharp edge would beat against the pixel grid.
const EDGE_PIXELS = { smallBead: 1.25, largeBead: 0.8 };
const DETAIL_RANGE_PIXELS = { min: 4, max: 28 };

const effectsByView = new Map();

function getEffect(view) {
    if (!effectsByView.has(view)) {
        const effect = Skia.RuntimeEffect.Make(createCellShaderSource(VIEW_SOURCES[view]));
        if (!effect) {
            throw new Error(`The cell shader of view "${view}" does not compile`);
        }
        effectsByView.set(view, effect);
    }
    return effectsByView.get(view);
}

/** Returns the shader that draws `view` from `tileShader`, for cells `cellPixels` wide. The caller disposes it. */
export function createCellShader(tileShader, { view, cellPixels, hasPegs }) {
    const { min, max } = DETAIL_RANGE_PIXELS;
    const detail = clampNumber(Math.log(cellPixels / min) / Math.log(max / min), 0, 1);
    const edgePixels = EDGE_PIXELS.smallBead + (EDGE_PIXELS.largeBead - EDGE_PIXELS.smallBead) * detail;
    const uniforms = [edgePixels / cellPixels, detail, Number(hasPegs)];
    return getEffect(view).makeShaderWithChildren(uniforms, [tileShader]);
}
