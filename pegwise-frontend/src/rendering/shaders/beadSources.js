const CHART_SOURCE = `
half4 drawBead(float2 center, float2 offset, half3 color) {
    return half4(color, 1);
}`;

// A ring lit from the top left, over a shadow of its own color.
const BEADS_SOURCE = `
const float RING_RADIUS = 0.335;
const float RING_HALF_WIDTH = 0.155;
const float2 LIGHT_DIRECTION = float2(-0.6, -0.8);
const float SHADOW_OFFSET = 0.05;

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

// Discs that have melted into their neighbors: a flat sheet with pinholes, faint seams and a scalloped edge.
const IRONED_SOURCE = `
const float DISC_RADIUS = 0.49;
const float PINHOLE_RADIUS = 0.075;
const float BLEND_DISTANCE = 0.5;

// Returns the signed distance to the outline: the polynomial smooth minimum of this disc and its nearest neighbor.
noinline float getOutlineDistance(float2 offset, float2 neighbors) {
    float radius = length(offset);
    float2 neighborRadii = float2(distance(abs(offset), float2(1, 0)), distance(abs(offset), float2(0, 1)));
    float2 overlaps = neighbors * saturate(1 - (neighborRadii - radius) / BLEND_DISTANCE);
    float overlap = max(overlaps.x, overlaps.y);
    return radius - DISC_RADIUS - overlap * overlap * BLEND_DISTANCE / 4;
}

noinline half4 drawBead(float2 center, float2 offset, half3 color) {
    float radius = length(offset);
    float3 neighbors = getNeighbors(center, offset);
    float edgeDistance = -1;
    if (neighbors.x * neighbors.y * neighbors.z == 0) {
        edgeDistance = getOutlineDistance(offset, neighbors.xy);
    }
    float pinhole = getCoverage(radius - PINHOLE_RADIUS);
    float seam = smoothstep(0.42, 0.72, radius);
    float shade = 1 - detail * (0.22 * pinhole + 0.13 * seam) - 0.2 * smoothstep(-0.12, 0, edgeDistance);
    float sheen = 0.07 * detail * (1 - pinhole) * saturate(1 - 2.2 * length(offset + 0.1));
    return half4(mix(color * shade, half3(1), sheen), 1) * getCoverage(edgeDistance);
}`;

/** The `drawBead` function of each view, for `createCellShaderSource`. */
export const BEAD_SOURCES = { chart: CHART_SOURCE, beads: BEADS_SOURCE, ironed: IRONED_SOURCE };
