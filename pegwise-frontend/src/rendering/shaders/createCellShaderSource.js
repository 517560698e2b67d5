import { convertHexToRgb } from '../../core/color/convertHexToRgb.js';
import { colors } from '../../styles/tokens.js';
import { STATE_ALPHAS } from '../cellTexels.js';

const formatColor = (hex) => `half4(half3(${convertHexToRgb(hex).join(', ')}) / 255, 1)`;
const formatThreshold = (lowerAlpha, upperAlpha) => ((lowerAlpha + upperAlpha) / 2 / 255).toFixed(3);

/**
 * Returns the SkSL that draws the cells of a tile. `viewSource` defines the look of one view as the functions
 * `drawBead(center, offset, color)` and `drawEmptyCell(center, offset)`. Lengths are in cells, `offset` is relative to
 * the cell's center, and returned colors are premultiplied.
 *
 * Skia's CPU backend evaluates both sides of a branch, but skips a call that no pixel reaches: hence `noinline`.
 */
export function createCellShaderSource(viewSource) {
    return `
uniform shader tile;
// The width of an antialiased edge.
uniform float edgeWidth;
// From 0 for the smallest beads to 1 for large ones. Small beads have less contrast, which prevents moire.
uniform float detail;
// 1 or 0.
uniform float hasPegs;

const half4 PEG_COLOR = ${formatColor(colors.textPrimary)};
const half4 MARK_COLOR = ${formatColor(colors.success)};
const half4 FLAG_COLOR = ${formatColor(colors.error)};
const float2 LIGHT_DIRECTION = float2(-0.6, -0.8);
const float MARK_STROKE_RADIUS = 0.06;
const float FLAG_INSET = 0.38;

// Returns the coverage of a pixel at a signed distance from an edge. Inside is negative.
float getCoverage(float edgeDistance) {
    return 1 - smoothstep(-edgeWidth, edgeWidth, edgeDistance);
}

float hasBead(float2 center) {
    return step(${formatThreshold(0, STATE_ALPHAS.faded)}, tile.eval(center).a);
}

// Returns 1 or 0 for the horizontal, vertical and diagonal neighbor at the corner nearest to offset.
noinline float3 getNeighbors(float2 center, float2 offset) {
    float2 direction = sign(offset);
    return float3(
        hasBead(center + float2(direction.x, 0)),
        hasBead(center + float2(0, direction.y)),
        hasBead(center + direction)
    );
}

float getSegmentDistance(float2 point, float2 start, float2 end) {
    float2 segment = end - start;
    return distance(point, start + segment * saturate(dot(point - start, segment) / dot(segment, segment)));
}

noinline half4 drawMark(half4 bead, float2 offset, half3 color) {
    const float2 corner = float2(-0.07, 0.18);
    float checkDistance = min(
        getSegmentDistance(offset, float2(-0.23, 0.02), corner),
        getSegmentDistance(offset, corner, float2(0.24, -0.17))
    );
    // A dark bead fades more, so that the check stays legible on it.
    half opacity = mix(0.2, 0.6, dot(color, half3(0.3, 0.6, 0.1)));
    return mix(bead * opacity, MARK_COLOR, getCoverage(checkDistance - MARK_STROKE_RADIUS));
}

noinline half4 drawFlag(half4 bead, float2 offset) {
    // The border of a small cell fills it.
    float borderDistance = mix(-1, FLAG_INSET, sqrt(detail)) - max(abs(offset.x), abs(offset.y));
    half4 separatedBead = mix(bead, half4(1), getCoverage(borderDistance - 0.07));
    return mix(separatedBead, FLAG_COLOR, getCoverage(borderDistance));
}

${viewSource}

noinline half4 drawState(half4 bead, float2 offset, half4 texel) {
    if (texel.a > ${formatThreshold(STATE_ALPHAS.marked, STATE_ALPHAS.flagged)}) {
        return drawFlag(bead, offset);
    }
    if (texel.a > ${formatThreshold(STATE_ALPHAS.faded, STATE_ALPHAS.marked)}) {
        return drawMark(bead, offset, texel.rgb / texel.a);
    }
    return bead * texel.a;
}

half4 main(float2 position) {
    float2 center = floor(position) + 0.5;
    float2 offset = position - center;
    half4 texel = tile.eval(center);
    if (texel.a == 0) {
        return drawEmptyCell(center, offset);
    }
    half4 bead = drawBead(center, offset, texel.rgb / texel.a);
    if (texel.a < ${formatThreshold(STATE_ALPHAS.flagged, STATE_ALPHAS.normal)}) {
        return drawState(bead, offset, texel);
    }
    return bead;
}`;
}
