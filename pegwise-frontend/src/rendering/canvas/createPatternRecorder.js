import { hasOverlap } from '../../core/math/rectangle.js';
import { getDisplayedArea } from '../appearance.js';
import { TILE_MARGIN } from '../cellTexels.js';
import { getDetailLevel, shouldDrawLabels } from '../detailLevel.js';
import { createTileCache } from './createTileCache.js';
import { getChangedAreas } from './getChangedAreas.js';

const CELL_TILE_SIZE = 64;

/** Label tiles are smaller than cell tiles, because each label is one call into Skia. */
export const LABEL_TILE_SIZE = 16;

/** Returns whether `pattern` gives another color to a cell than `previous` did, without a change of its value. */
function hasReplacedColors(previous, pattern) {
    return (
        previous.cells !== pattern.cells ||
        (previous.palette !== pattern.palette &&
            previous.palette.some((color, index) => index < pattern.palette.length && color !== pattern.palette[index]))
    );
}

/**
 * Returns the recorder of a pattern that changes in place. It keeps one picture per tile, so an edit rebuilds only its
 * own tiles. Tile pictures never leave the JavaScript thread: the pattern's picture holds its own references to them.
 */
export function createPatternRecorder({ renderer, appearance, typeface, pixelRatio }) {
    const { recordPicture, drawCells, drawLabels } = renderer;
    const bounds = getDisplayedArea(appearance.region, appearance);
    const cellTiles = createTileCache({ bounds, tileSize: CELL_TILE_SIZE, margin: TILE_MARGIN, recordPicture });
    const labelTiles = createTileCache({ bounds, tileSize: LABEL_TILE_SIZE, margin: 0, recordPicture });
    let recordedPattern = null;

    function clearTiles() {
        cellTiles.removeTiles();
        labelTiles.removeTiles();
    }

    function invalidateCells(pattern, cellIndices) {
        for (const storedArea of getChangedAreas(pattern, cellIndices)) {
            const area = getDisplayedArea(storedArea, appearance);
            if (hasOverlap(area, bounds)) {
                cellTiles.invalidateArea(area);
                labelTiles.invalidateArea(area);
            }
        }
    }

    /**
     * Returns a picture of the whole region, in units of one cell. `detailArea` has labels and the detail that suits
     * `cellSize`. The rest keeps its last detail, so a fast pan never shows a blank tile.
     */
    function recordPattern(pattern, { detailArea, cellSize }) {
        if (recordedPattern && hasReplacedColors(recordedPattern, pattern)) {
            clearTiles();
        }
        recordedPattern = pattern;

        const options = { appearance, typeface, cellSize, pixelRatio };
        const detailLevel = getDetailLevel(options);
        cellTiles.removeTiles((tile) => tile.detailLevel !== detailLevel && hasOverlap(tile.area, detailArea));
        labelTiles.removeTiles((tile) => !hasOverlap(tile.area, detailArea));

        return recordPicture(bounds, (canvas) => {
            cellTiles.drawTiles(canvas, {
                area: bounds,
                detailLevel,
                drawTile: (tileCanvas, area) => drawCells(tileCanvas, pattern, { ...options, area }),
            });
            if (shouldDrawLabels(options)) {
                labelTiles.drawTiles(canvas, {
                    area: detailArea,
                    drawTile: (tileCanvas, area) => drawLabels(tileCanvas, pattern, { ...options, area }),
                });
            }
        });
    }

    return { recordPattern, invalidateCells, clearTiles };
}
