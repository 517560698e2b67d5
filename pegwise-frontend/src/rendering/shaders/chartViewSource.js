/** Flat squares of the exact bead color. Empty cells are gray, so that a white bead stands out without its label. */
export const CHART_VIEW_SOURCE = `
const float EMPTY_CELL_OPACITY = 0.09;

half4 drawEmptyCell(float2 center, float2 offset) {
    return mix(drawPeg(offset), PEG_COLOR, hasPegs * EMPTY_CELL_OPACITY);
}

half4 drawBead(float2 center, float2 offset, half3 color) {
    return half4(color, 1);
}`;
