/** Rings lit from the top left, each over a shadow of its own color. */
export const BEADS_VIEW_SOURCE = `
const float RING_RADIUS = 0.335;
const float RING_HALF_WIDTH = 0.155;
const float SHADOW_OFFSET = 0.05;
const float PEG_RADIUS = 0.115;
const float PEG_OPACITY = 0.22;

noinline half4 drawEmptyCell(float2 center, float2 offset) {
    return PEG_COLOR * (hasPegs * PEG_OPACITY * getCoverage(length(offset) - PEG_RADIUS));
}

noinline half4 drawBead(float2 center, float2 offset, half3 color) {
    float radius = length(offset);
    // The slope of the ring's rounded top: -1 at the hole and 1 at the outer edge.
    float slope = clamp((radius - RING_RADIUS) / RING_HALF_WIDTH, -1, 1);
    float rim = slope * slope * slope * slope;
    float light = slope * dot(offset, LIGHT_DIRECTION) / (radius + 0.001);
    float shade = 1 + detail * detail * rim * (0.07 * light - 0.17);
    float highlight = 0.3 * detail * detail * (1 - rim) * smoothstep(0.15, 0.7, light);
    half4 ring = half4(mix(color * shade, half3(1), highlight), 1);

    float shadowDistance = abs(length(offset + LIGHT_DIRECTION * SHADOW_OFFSET) - RING_RADIUS);
    float shadowOpacity = 0.46 * saturate((RING_HALF_WIDTH + 0.07 - shadowDistance) * 9);
    // The board is in shade inside the hole and between four beads. Small beads keep their color that way.
    float enclosure = 1;
    if (radius > RING_RADIUS + max(0, RING_HALF_WIDTH - edgeWidth)) {
        float3 neighbors = getNeighbors(center, offset);
        enclosure = neighbors.x * neighbors.y * neighbors.z;
    }
    shadowOpacity = mix(shadowOpacity, 1, enclosure * mix(0.95, 0.2, detail));
    half3 shadowColor = color * (color * 0.45 + mix(0.52, 0.2, detail));
    half4 shadow = half4(shadowColor, 1) * shadowOpacity;

    return mix(shadow, ring, getCoverage(abs(radius - RING_RADIUS) - RING_HALF_WIDTH));
}`;
