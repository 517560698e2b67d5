import path from 'node:path';
import sharp from 'sharp';
import { DEFAULT_OPTIONS, STYLES } from '../../pegwise-backend/src/config/cartoonOptions.js';
import { renderCartoon } from '../../pegwise-backend/src/filters/renderCartoon.js';
import { drawSamplePhoto } from './drawSamplePhoto.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../pegwise-frontend/assets/cartoonStyles');

// The thumbnails show the cheapest tier, so no tier delivers less than they promise.
const imageBytes = await drawSamplePhoto();
for (const style of STYLES) {
    const { resultBytes } = await renderCartoon({
        imageBytes,
        parameters: { ...DEFAULT_OPTIONS, style, tier: 'basic' },
    });
    await sharp(resultBytes)
        .jpeg({ quality: 82, mozjpeg: true })
        .toFile(path.join(OUTPUT_DIRECTORY, `${style}.jpg`));
}
