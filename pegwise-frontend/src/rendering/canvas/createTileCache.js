import { alignRectangle, expandRectangle, intersectRectangles } from '../../core/math/rectangle.js';

/**
 * Returns a cache of one picture per square tile of `bounds`. A tile's picture depends on its own cells and on those
 * within `margin` of it.
 */
export function createTileCache({ bounds, tileSize, margin, recordPicture }) {
    const columnCount = Math.ceil(bounds.width / tileSize);
    const tiles = new Map();

    /** Calls `visitTile(tileIndex, x, y)` for each tile that overlaps `area`, whether or not it is cached. */
    function forEachTile(area, visitTile) {
        const { x: left, y: top, width, height } = alignRectangle(intersectRectangles(area, bounds), tileSize);
        for (let y = top; y < top + height; y += tileSize) {
            for (let x = left; x < left + width; x += tileSize) {
                visitTile((y * columnCount + x) / tileSize, x, y);
            }
        }
    }

    function removeTile(tileIndex) {
        tiles.get(tileIndex)?.picture.dispose();
        tiles.delete(tileIndex);
    }

    return {
        invalidateArea: (area) => forEachTile(expandRectangle(area, margin), removeTile),

        /** Removes the tiles for which `shouldRemove({ area, detailLevel })` is true: by default, all of them. */
        removeTiles(shouldRemove = () => true) {
            tiles.forEach((tile, tileIndex) => {
                if (shouldRemove(tile)) {
                    removeTile(tileIndex);
                }
            });
        },

        /** Draws the tiles that overlap `area`. A missing one is recorded with `drawTile(canvas, tileArea)`. */
        drawTiles(canvas, { area, detailLevel, drawTile }) {
            forEachTile(area, (tileIndex, x, y) => {
                let tile = tiles.get(tileIndex);
                if (!tile) {
                    const tileArea = intersectRectangles({ x, y, width: tileSize, height: tileSize }, bounds);
                    const picture = recordPicture(tileArea, (tileCanvas) => drawTile(tileCanvas, tileArea));
                    tile = { area: tileArea, detailLevel, picture };
                    tiles.set(tileIndex, tile);
                }
                canvas.drawPicture(tile.picture);
            });
        },
    };
}
