// Renders each SVG in designs/ to the app's assets/gallery/: one PNG each, and all bead patterns in patterns.json.
// The `width` and `height` attributes of an SVG are its grid size in cells. Its colors are written as #RRGGBB.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CELL_CHARACTERS } from 'pegwise-frontend/src/core/gallery/parseDesignPattern.js';
import { format, resolveConfig } from 'prettier';
import sharp from 'sharp';

const INPUT_DIRECTORY = path.join(import.meta.dirname, 'designs');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../pegwise-frontend/assets/gallery');
const MAX_IMAGE_SIZE = 1024;
const CHANNEL_COUNT = 4;
const HALF_ALPHA = 128;

/** Returns the one of `hexValues` that covers most of an RGBA cell, or `null` when the cell is mostly transparent. */
function findCellColor(pixels, hexValues) {
    const opaquePixels = pixels.filter((pixel) => (pixel & 0xff) >= HALF_ALPHA);
    if (opaquePixels.length < pixels.length / 2) {
        return null;
    }
    // Antialiased pixels match no color exactly, so a blend of two colors never becomes a third.
    const pixelCounts = hexValues
        .map((hex) => parseInt(hex.slice(1), 16))
        .map((rgb) => opaquePixels.filter((pixel) => pixel >>> 8 === rgb).length);
    return hexValues[pixelCounts.indexOf(Math.max(...pixelCounts))];
}

function readCellPixels({ data, info }, cellSize, columnIndex, rowIndex) {
    return Array.from({ length: cellSize * cellSize }, (_, pixelIndex) => {
        const x = columnIndex * cellSize + (pixelIndex % cellSize);
        const y = rowIndex * cellSize + Math.floor(pixelIndex / cellSize);
        return data.readUInt32BE((y * info.width + x) * CHANNEL_COUNT);
    });
}

/** Writes the design's PNG, and resolves to its entry of patterns.json. */
async function buildDesign(designId) {
    const svg = await readFile(path.join(INPUT_DIRECTORY, `${designId}.svg`));
    const { width: widthCells, height: heightCells } = await sharp(svg).metadata();
    const cellSize = Math.floor(MAX_IMAGE_SIZE / Math.max(widthCells, heightCells));
    const renderSvg = () => sharp(svg).resize(widthCells * cellSize);
    await renderSvg()
        .png({ palette: true, dither: 0 })
        .toFile(path.join(OUTPUT_DIRECTORY, `${designId}.png`));

    const image = await renderSvg().raw().toBuffer({ resolveWithObject: true });
    const hexValues = [...new Set(svg.toString().match(/#[0-9A-F]{6}/g))];
    const colorRows = Array.from({ length: heightCells }, (_, rowIndex) =>
        Array.from({ length: widthCells }, (_, columnIndex) =>
            findCellColor(readCellPixels(image, cellSize, columnIndex, rowIndex), hexValues),
        ),
    );
    const colors = [...new Set(colorRows.flat().filter(Boolean))];
    return {
        colors,
        rows: colorRows.map((row) => row.map((hex) => CELL_CHARACTERS[colors.indexOf(hex) + 1]).join('')),
    };
}

const patterns = {};
for (const fileName of (await readdir(INPUT_DIRECTORY)).sort()) {
    const designId = path.basename(fileName, '.svg');
    patterns[designId] = await buildDesign(designId);
}

const filepath = path.join(OUTPUT_DIRECTORY, 'patterns.json');
const formatOptions = await resolveConfig(filepath, { editorconfig: true });
await writeFile(filepath, await format(JSON.stringify(patterns), { ...formatOptions, filepath }));
