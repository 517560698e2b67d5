// Usage: npm run icons --workspace dev
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { colors } from 'pegwise-frontend/src/styles/tokens.js';
import sharp from 'sharp';

const ICON_SIZE = 1024;
const TRANSPARENT = '#00000000';
const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../pegwise-frontend/assets/icons');

const shadedSvg = readFileSync(path.join(import.meta.dirname, 'beads.svg'), 'utf8');
const flatSvg = shadedSvg.replace('<defs>', '<style>.shading { display: none }</style><defs>');

// Android shows only the central 61% of an adaptive icon under every mask, and a circle of the splash image.
const ICONS = [
    { fileName: 'icon.png', svg: shadedSvg, artworkSize: 860, background: colors.primary },
    { fileName: 'adaptiveIcon.png', svg: shadedSvg, artworkSize: 580 },
    { fileName: 'monochromeIcon.png', svg: flatSvg, artworkSize: 580 },
    { fileName: 'splash.png', svg: shadedSvg, artworkSize: 900 },
];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const { fileName, svg, artworkSize, background } of ICONS) {
    const margin = (ICON_SIZE - artworkSize) / 2;
    await sharp(Buffer.from(svg))
        .resize(artworkSize)
        .flatten(background ? { background } : false)
        .extend({ top: margin, right: margin, bottom: margin, left: margin, background: background ?? TRANSPARENT })
        .png({ compressionLevel: 9 })
        .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
