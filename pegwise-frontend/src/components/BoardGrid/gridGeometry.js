import { getBoardGridSize } from '../../core/boards/boardLayout.js';
import { clampNumber } from '../../core/math/clampNumber.js';
import { sizes, spacing } from '../../styles/tokens.js';

export const TILE_BORDER_WIDTH = 2;
export const TILE_PADDING = spacing.xs;

const TILE_GAP = 6;
const TILE_INSET = 2 * (TILE_BORDER_WIDTH + TILE_PADDING);
const CAPTION_HEIGHT = 18;
const CAPTION_CHARACTER_WIDTH = 9;
const MIN_THUMBNAIL_SIZE = 56;
const MAX_CELL_SIZE = 32;
const OVERSCAN_TILE_COUNT = 1;

/** Returns the cell size at which the tiles of one axis fill `viewportSize`. */
function getFittingCellSize({ tileCount, cellCount, boardCellCount, inset, minTileSize, viewportSize }) {
    const fullTileCount = tileCount - 1;
    const freeSize = viewportSize - fullTileCount * (TILE_GAP + inset);
    const proportionalSize = (freeSize - inset) / cellCount;
    // The tile of a narrow partial board takes `minTileSize`, which is more than its share.
    return fullTileCount === 0
        ? proportionalSize
        : Math.min(proportionalSize, (freeSize - minTileSize) / (fullTileCount * boardCellCount));
}

function createAxis({ tileCount, cellCount, boardCellCount, inset, minTileSize, viewportSize, isReversed }, cellSize) {
    const measureTile = (tileCellCount) => Math.max(minTileSize, Math.floor(tileCellCount * cellSize + inset));
    const fullSize = measureTile(boardCellCount);
    const partialSize = measureTile(cellCount - (tileCount - 1) * boardCellCount);
    const partialIndex = isReversed ? 0 : tileCount - 1;
    const stride = fullSize + TILE_GAP;
    const contentSize = (tileCount - 1) * stride + partialSize;
    const getTileSize = (index) => (index === partialIndex ? partialSize : fullSize);
    const getTileOffset = (index) => index * stride - (index > partialIndex ? fullSize - partialSize : 0);

    return {
        stride,
        contentSize,
        getTileSize,
        getTileOffset,

        /** Returns the scroll offset that centers a tile. */
        getCenteringOffset(index) {
            const offset = getTileOffset(index) + (getTileSize(index) - viewportSize) / 2;
            return clampNumber(offset, 0, Math.max(0, contentSize - viewportSize));
        },

        /** Returns the indices of the tiles to render while the scroll offset rounds to `scrollIndex` strides. */
        getRenderedIndices(scrollIndex) {
            const length = Math.min(tileCount, Math.ceil(viewportSize / stride) + 1 + 2 * OVERSCAN_TILE_COUNT);
            const firstIndex = clampNumber(scrollIndex - OVERSCAN_TILE_COUNT, 0, tileCount - length);
            return Array.from({ length }, (_, offset) => firstIndex + offset);
        },
    };
}

/**
 * Returns `{ cellSize, columnAxis, rowAxis }` for the tiles of `layout`. They fit `viewport` when they stay large
 * enough to read and tap, and overflow it otherwise.
 */
export function createGridGeometry(layout, viewport, fontScale) {
    const { columnCount, rowCount } = getBoardGridSize(layout);
    const longestCaption = `${columnCount * rowCount}100%`;
    const columns = {
        tileCount: columnCount,
        cellCount: layout.widthCells,
        boardCellCount: Math.min(layout.boardW, layout.widthCells),
        inset: TILE_INSET,
        minTileSize: TILE_INSET + longestCaption.length * CAPTION_CHARACTER_WIDTH * fontScale,
        viewportSize: viewport.width,
        isReversed: layout.isMirrored,
    };
    const rows = {
        tileCount: rowCount,
        cellCount: layout.heightCells,
        boardCellCount: Math.min(layout.boardH, layout.heightCells),
        inset: TILE_INSET + CAPTION_HEIGHT * fontScale,
        minTileSize: sizes.touchTarget,
        viewportSize: viewport.height,
        isReversed: false,
    };
    const minThumbnailSize = Math.max(MIN_THUMBNAIL_SIZE, columns.minTileSize - TILE_INSET);
    const minCellSize = minThumbnailSize / Math.max(columns.boardCellCount, rows.boardCellCount);
    const fittingCellSize = Math.min(getFittingCellSize(columns), getFittingCellSize(rows));
    const cellSize = clampNumber(fittingCellSize, minCellSize, MAX_CELL_SIZE);
    return { cellSize, columnAxis: createAxis(columns, cellSize), rowAxis: createAxis(rows, cellSize) };
}
