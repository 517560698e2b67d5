/** The finished piece, off the pegboard: a glossy sheet with pinholes, seams, a scalloped edge and a drop shadow. */
export const IRONED_VIEW_SOURCE = `
const float DISC_RADIUS = 0.49;
const float PINHOLE_RADIUS = 0.095;
const float DIMPLE_RADIUS = 0.27;
const float BLEND_DISTANCE = 0.5;
const float SHADOW_OFFSET = 0.3;
const float SHADOW_OPACITY = 0.42;

// Returns the signed distance to the outline: the polynomial smooth minimum of this disc and its nearest neighbor.
noinline float getOutlineDistance(float2 offset, float2 neighbors) {
    float radius = length(offset);
    float2 neighborRadii = float2(distance(abs(offset), float2(1, 0)), distance(abs(offset), float2(0, 1)));
    float2 overlaps = neighbors * saturate(1 - (neighborRadii - radius) / BLEND_DISTANCE);
    float overlap = max(overlaps.x, overlaps.y);
    return radius - DISC_RADIUS - overlap * overlap * BLEND_DISTANCE / 4;
}

// The shadow is the bilinear interpolation of hasBead, sampled toward the light.
noinline half4 drawEmptyCell(float2 center, float2 offset) {
    float2 casterPosition = center + offset + LIGHT_DIRECTION * SHADOW_OFFSET;
    float2 casterCenter = floor(casterPosition) + 0.5;
    float2 weights = abs(casterPosition - casterCenter);
    float3 neighbors = getNeighbors(casterCenter, casterPosition - casterCenter);
    float2 rows = mix(float2(hasBead(casterCenter), neighbors.y), neighbors.xz, weights.x);
    return PEG_COLOR * (SHADOW_OPACITY * smoothstep(0.05, 0.95, mix(rows.x, rows.y, weights.y)));
}

// A melted bead is a rounded square that slopes down to its seam, and down to its pinhole inside DIMPLE_RADIUS.
half3 shadeMeltedBead(float2 offset, half3 color) {
    float radius = length(offset);
    float seam = smoothstep(0.36, 0.58, sqrt(length(offset * offset)));
    float dimple = 1 - smoothstep(PINHOLE_RADIUS, DIMPLE_RADIUS, radius);
    float light = (seam - dimple) * dot(offset, LIGHT_DIRECTION) / (radius + 0.001);
    half3 plastic = mix(color * (1 - 0.2 * seam * seam + 0.1 * min(light, 0)), half3(1), 0.3 * saturate(light));
    return mix(plastic, color * (0.35 + 0.25 * color) + 0.14, getCoverage(radius - PINHOLE_RADIUS));
}

noinline half4 drawBead(float2 center, float2 offset, half3 color) {
    half4 sheet = half4(mix(color, shadeMeltedBead(offset, color), pow(detail, 0.7)), 1);
    float3 neighbors = getNeighbors(center, offset);
    if (neighbors.x * neighbors.y * neighbors.z == 1) {
        return sheet;
    }
    float outlineDistance = getOutlineDistance(offset, neighbors.xy);
    sheet.rgb *= 1 - 0.15 * smoothstep(-0.1, 0, outlineDistance);
    return mix(drawEmptyCell(center, offset), sheet, getCoverage(outlineDistance));
}`;
