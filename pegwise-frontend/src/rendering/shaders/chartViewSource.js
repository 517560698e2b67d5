/**
 * Flat squares of the exact bead color. Some brands' white is as gray as an empty cell, so an empty cell also has a
 * bold peg, and a contour along each side that touches a bead.
 */
export const CHART_VIEW_SOURCE = `
const float TINT_OPACITY = 0.11;
const float PEG_OPACITY = 0.42;
const float PEG_RADIUS = 0.14;
const float CONTOUR_INSET = 0.42;

noinline half4 drawEmptyCell(float2 center, float2 offset) {
    float2 contourOffsets = getNeighbors(center, offset).xy * abs(offset);
    float contourDistance = CONTOUR_INSET - max(contourOffsets.x, contourOffsets.y);
    float coverage = getCoverage(min(contourDistance, length(offset) - PEG_RADIUS));
    return PEG_COLOR * (hasPegs * mix(TINT_OPACITY, PEG_OPACITY, coverage));
}

half4 drawBead(float2 center, float2 offset, half3 color) {
    return half4(color, 1);
}`;
