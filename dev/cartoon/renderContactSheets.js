import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { DEFAULT_OPTIONS, STYLES, TIERS } from '../../pegwise-backend/src/config/cartoonOptions.js';
import { renderCartoon } from '../../pegwise-backend/src/filters/renderCartoon.js';
import { convertHexToRgb } from '../../pegwise-frontend/src/core/color/convertHexToRgb.js';
import {
    applyCartoonFilter,
    CARTOON_ANALYSIS_SIZE,
} from '../../pegwise-frontend/src/core/conversion/cartoon/applyCartoonFilter.js';
import { generateProjectPattern } from '../../pegwise-frontend/src/core/conversion/generateProjectPattern.js';
import { applyPreset, PRESET_IDS } from '../../pegwise-frontend/src/core/conversion/presets.js';
import { loadImage, loadPhotos, readPixels } from '../benchmarks/loadImages.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../output/contactSheets');
const GRID_SIZE = 58;
const TILE_SIZE = 4 * GRID_SIZE;
const TILE_GAP = 4;
const LOCAL_STRENGTH = 0.6;
const PROJECT = {
    widthCells: GRID_SIZE,
    heightCells: GRID_SIZE,
    fitMode: 'proportion',
    brandId: 'mard',
    kitId: 'all',
    conversionOptions: applyPreset({}, PRESET_IDS.easyToBuild),
};

function openPixels({ width, height, data }) {
    return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Returns `photo`, its local cartoon, and its cartoon in each cloud style. */
async function renderRow(photo) {
    const analysisImage = await readPixels(openPixels(photo).resize(CARTOON_ANALYSIS_SIZE));
    const row = [photo, await applyCartoonFilter(photo, { strength: LOCAL_STRENGTH, analysisImage })];
    const imageBytes = await openPixels(photo).png().toBuffer();
    for (const style of STYLES) {
        const { resultBytes } = await renderCartoon({
            imageBytes,
            parameters: { ...DEFAULT_OPTIONS, style, tier: 'basic' },
        });
        row.push(await loadImage(resultBytes));
    }
    return row;
}

async function renderPattern(image) {
    const { cells, palette } = await generateProjectPattern(image, PROJECT);
    const data = Uint8Array.from(
        [...cells].flatMap((cellValue) => [...convertHexToRgb(palette[cellValue - 1].hex), 255]),
    );
    return { width: GRID_SIZE, height: GRID_SIZE, data };
}

async function writeSheet(fileName, images, { columnCount, kernel }) {
    const tiles = await Promise.all(
        images.map((image) => openPixels(image).resize({ width: TILE_SIZE, kernel }).png().toBuffer()),
    );
    const filePath = path.join(OUTPUT_DIRECTORY, fileName);
    await sharp(tiles, { join: { across: columnCount, shim: TILE_GAP, background: 'white' } }).toFile(filePath);
    console.log(filePath);
}

const { values } = parseArgs({ options: { images: { type: 'string' } } });
const rows = [];
for (const { image } of await loadPhotos(values.images, TIERS.basic.outputSize)) {
    rows.push(await renderRow(image));
}
const columnCount = rows[0].length;
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
console.log(`Columns: photo, local, ${STYLES.join(', ')}`);
await writeSheet('images.png', rows.flat(), { columnCount, kernel: 'lanczos3' });
await writeSheet('patterns.png', await Promise.all(rows.flat().map(renderPattern)), { columnCount, kernel: 'nearest' });
