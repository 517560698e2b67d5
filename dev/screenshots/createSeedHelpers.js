import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { generateProjectPattern } from 'pegwise-frontend/src/core/conversion/generateProjectPattern.js';
import { getGridSize } from 'pegwise-frontend/src/core/conversion/getGridSize.js';
import { PATTERN_SOURCE_MAX_DIMENSION } from 'pegwise-frontend/src/core/image/imageLimits.js';
import { createProject } from 'pegwise-frontend/src/core/project/createProject.js';
import sharp from 'sharp';
import { drawSamplePhoto } from '../cartoon/drawSamplePhoto.js';

const GALLERY_IMAGE_PATH = fileURLToPath(import.meta.resolve('pegwise-frontend/assets/gallery/fox.png'));

/** Returns the functions that create seeds. Without `imagesDirectory`, the project's own artwork replaces every image. */
export function createSeedHelpers(imagesDirectory) {
    async function loadImage(imageName) {
        if (imagesDirectory) {
            return new Uint8Array(await readFile(path.join(imagesDirectory, imageName)));
        }
        return new Uint8Array(
            await (imageName.startsWith('photos/') ? drawSamplePhoto() : readFile(GALLERY_IMAGE_PATH)),
        );
    }

    /** Returns a project converted from an image. The beads in the top `markedFraction` of its cells are marked. */
    async function createImageProject({ imageName = 'photos/dog.png', markedFraction = 0, ...fields } = {}) {
        const imageBuffer = await sharp(await loadImage(imageName))
            .resize(PATTERN_SOURCE_MAX_DIMENSION, PATTERN_SOURCE_MAX_DIMENSION, {
                fit: 'inside',
                withoutEnlargement: true,
            })
            .png()
            .toBuffer();
        const { data, info } = await sharp(imageBuffer).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
        const image = { width: info.width, height: info.height, data: new Uint8Array(data) };

        const gridSize = getGridSize({ widthCells: 58, heightCells: 58, fitMode: 'proportion', ...fields }, image);
        const project = createProject({
            id: 'project',
            name: 'Biscuit',
            brandId: 'mard',
            kitId: 'all',
            ...gridSize,
            ...fields,
        });
        const { cells, palette } = await generateProjectPattern(image, project);
        const progress = Uint8Array.from(
            cells,
            (cellValue, cellIndex) => cellValue > 0 && cellIndex < cells.length * markedFraction,
        );
        const imageBytes = new Uint8Array(imageBuffer);
        return {
            ...project,
            cells,
            palette,
            progress,
            images: { sourceUri: imageBytes, croppedUri: imageBytes, ...fields.images },
        };
    }

    return { loadImage, createImageProject };
}
