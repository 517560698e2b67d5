import sharp from 'sharp';
import { getCandidateColors } from '../../../src/core/catalog/getCandidateColors.js';
import { convertHexToLab } from '../../../src/core/color/convertHexToLab.js';
import { convertHexToRgb } from '../../../src/core/color/convertHexToRgb.js';
import { generatePattern } from '../../../src/core/conversion/generatePattern.js';

export const MARD_COLORS = getCandidateColors({ brandId: 'mard', kitId: 'all' });

// Black, white, two near grays (mid and neutral), red, dark red, green and blue.
const HEX_BY_LETTER = {
    K: '#000000',
    W: '#FFFFFF',
    M: '#808080',
    N: '#888888',
    R: '#FF0000',
    D: '#C80000',
    G: '#00A000',
    B: '#0000FF',
};

/** Returns a palette color for each letter. Its code is the letter. */
export function getLetterColors(letters = Object.keys(HEX_BY_LETTER)) {
    return Array.from(letters, (code) => ({
        brandId: 'test',
        code,
        hex: HEX_BY_LETTER[code],
        lab: convertHexToLab(HEX_BY_LETTER[code]),
    }));
}

/** Returns an image from one string per row, with a color's letter for each pixel and `.` for a transparent one. */
export function parseImageRows(rows) {
    const pixels = Array.from(rows.join(''), (letter) =>
        letter === '.' ? [0, 0, 0, 0] : [...convertHexToRgb(HEX_BY_LETTER[letter]), 255],
    );
    return { width: rows[0].length, height: rows.length, data: new Uint8Array(pixels.flat()) };
}

/** Returns the color codes of a pattern in the format of `parseImageRows`. */
export function formatCodeRows({ widthCells, cells, palette }) {
    const codes = Array.from(cells, (cellValue) => palette[cellValue - 1]?.code ?? '.');
    return codes.join('').match(new RegExp(`.{${widthCells}}`, 'g'));
}

/** Converts `image`, by default to the letter colors with one cell per pixel. */
export function convertImage(image, options) {
    const defaults = { widthCells: image.width, heightCells: image.height, fitMode: 'proportion' };
    return generatePattern(image, { ...defaults, candidateColors: getLetterColors(), ...options });
}

export async function convertToRows(image, options) {
    return formatCodeRows(await convertImage(image, options));
}

export function getCellColor({ widthCells, cells, palette }, x, y) {
    return palette[cells[y * widthCells + x] - 1];
}

async function readImage(pipeline) {
    const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, data };
}

function createPipeline({ width, height, data }) {
    return sharp(Buffer.from(data), { raw: { width, height, channels: 4 } });
}

/** Returns antialiased SVG `elements` as an image of 200 × 200 pixels. */
export function renderSvg(elements) {
    return readImage(
        sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="200" height="200">${elements}</svg>`)),
    );
}

/** Returns an image with the gradual shading and the many colors of a photo. */
export function renderPhoto() {
    return renderSvg(`
        <filter id="noise"><feTurbulence type="fractalNoise" baseFrequency="0.03" numOctaves="5"/></filter>
        <radialGradient id="shading"><stop stop-color="#F6D3A8"/><stop offset="1" stop-color="#33200F"/></radialGradient>
        <rect width="200" height="200" fill="#4A7A50"/><circle cx="100" cy="100" r="70" fill="url(#shading)"/>
        <rect width="200" height="200" filter="url(#noise)" opacity="0.6"/>`);
}

export function enlargeImage(image, factor, kernel = 'nearest') {
    const [width, height] = [image.width, image.height].map((size) => Math.round(size * factor));
    return readImage(createPipeline(image).resize(width, height, { kernel, fit: 'fill' }));
}

export function cropImage(image, region) {
    return readImage(createPipeline(image).extract(region));
}

export async function addJpegArtifacts(image) {
    return readImage(
        sharp(await createPipeline(image).flatten({ background: 'white' }).jpeg({ quality: 80 }).toBuffer()),
    );
}
