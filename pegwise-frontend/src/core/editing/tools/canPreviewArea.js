// Each step of a preview reverts, rewrites and redraws its cells. This many take about one frame on Hermes.
const MAX_PREVIEW_CELL_COUNT = 20_000;

/** Returns whether a drag can redraw all of `area` at each step. A larger area is previewed as its outline. */
export function canPreviewArea({ width, height }) {
    return width * height <= MAX_PREVIEW_CELL_COUNT;
}
