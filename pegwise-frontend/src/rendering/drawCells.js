import { AlphaType, ColorType, FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';
import { expandRectangle } from '../core/math/rectangle.js';
import { createCellTexels, TILE_MARGIN } from './cellTexels.js';
import { createFillPaint } from './createFillPaint.js';
import { getDetailLevel } from './detailLevel.js';
import { createCellShader } from './shaders/createCellShader.js';

// Replaces pegs that are too small to draw, so that an off-white bead still differs from an empty cell.
const PEG_TINT = 'rgba(52, 46, 55, 0.16)';

function createTileShader(pattern, { area, appearance, isMinified }) {
    const { width, height } = area;
    const texels = createCellTexels(pattern, area, appearance);
    const data = Skia.Data.fromBytes(new Uint8Array(texels.buffer));
    const imageInfo = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const image = Skia.Image.MakeImage(imageInfo, data, width * texels.BYTES_PER_ELEMENT);
    const shader = isMinified
        ? image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.Linear)
        : image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None);
    image.dispose();
    data.dispose();
    return shader;
}

/** Draws the cells of `area` on a canvas whose unit is one cell. `cellSize` and `pixelRatio` set the level of detail. */
export function drawCells(canvas, pattern, { area, appearance, cellSize, pixelRatio }) {
    const { view, hasPegs } = appearance;
    const cellPixels = cellSize * pixelRatio;
    const detailLevel = getDetailLevel({ appearance, cellSize, pixelRatio });
    const isMinified = detailLevel === 'minified';
    const isFlat = isMinified || detailLevel === 'flat';
    const tileArea = expandRectangle(area, TILE_MARGIN);
    const tileShader = createTileShader(pattern, { area: tileArea, appearance, isMinified });
    const cellShader = isFlat ? null : createCellShader(tileShader, { view, cellPixels, hasPegs });
    const bounds = { x: TILE_MARGIN, y: TILE_MARGIN, width: area.width, height: area.height };

    const paint = createFillPaint(PEG_TINT);
    // Antialiased edges would show as seams between adjacent areas.
    paint.setAntiAlias(false);
    canvas.save();
    canvas.translate(tileArea.x, tileArea.y);
    if (isFlat && hasPegs) {
        canvas.drawRect(bounds, paint);
    }
    paint.setAlphaf(1);
    paint.setShader(cellShader ?? tileShader);
    canvas.drawRect(bounds, paint);
    canvas.restore();

    paint.dispose();
    cellShader?.dispose();
    tileShader.dispose();
}
