// Renders each SVG in designs/ to the app's assets/gallery/: one PNG each, and all bead patterns in patterns.json.
// The `width` and `height` attributes of an SVG are its grid size in cells.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import sharp from 'sharp';
import { generatePattern } from '../../pegwise-frontend/src/core/conversion/generatePattern.js';
import { CELL_CHARACTERS, createDesignColor } from '../../pegwise-frontend/src/core/gallery/parseDesignPattern.js';

const INPUT_DIRECTORY = path.join(import.meta.dirname, 'designs');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../pegwise-frontend/assets/gallery');
const MAX_IMAGE_SIZE = 1024;

async function buildDesign(designId) {
    const svg = await readFile(path.join(INPUT_DIRECTORY, `${designId}.svg`));
    const { width: widthCells, height: heightCells } = await sharp(svg).metadata();
    const cellSize = Math.floor(MAX_IMAGE_SIZE / Math.max(widthCells, heightCells));
    const imagePath = path.join(OUTPUT_DIRECTORY, `${designId}.png`);
    await sharp(svg)
        .resize(widthCells * cellSize)
        .png({ palette: true, dither: 0 })
        .toFile(imagePath);

    const { data, info } = await sharp(imagePath).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    const hexValues = new Set(svg.toString().match(/#[0-9A-F]{6}/g));
    const { cells, palette } = await generatePattern(
        { width: info.width, height: info.height, data },
        {
            widthCells,
            heightCells,
            fitMode: 'proportion',
            samplingMode: 'dominant',
            candidateColors: [...hexValues].map(createDesignColor),
        },
    );
    const characters = Array.from(cells, (cellValue) => CELL_CHARACTERS[cellValue]).join('');
    return {
        colors: palette.map((color) => color.hex),
        rows: Array.from({ length: heightCells }, (_, y) => characters.slice(y * widthCells, (y + 1) * widthCells)),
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
