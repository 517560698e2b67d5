import { readFileSync } from 'node:fs';
import { generatePattern } from '../../src/core/conversion/generatePattern.js';
import { checkConnectivity } from '../../src/core/editing/connectivity/checkConnectivity.js';
import { createSampleProject } from '../../src/core/gallery/createSampleProject.js';
import en from '../../src/locales/en.json';
import { GALLERY_CATEGORIES, GALLERY_DESIGNS } from '../../src/utilities/galleryDesigns.js';
import { decodePixels } from '../support/skia.js';

test('the gallery has six designs in each of four categories', () => {
    expect(GALLERY_CATEGORIES.map((category) => category.designs.length)).toEqual([6, 6, 6, 6]);
});

test('every design has a name', () => {
    expect(GALLERY_DESIGNS.map((design) => design.id).sort()).toEqual(Object.keys(en.gallery.designs).sort());
});

describe.each(GALLERY_DESIGNS)('$id', (design) => {
    test('is one piece after ironing', async () => {
        const { loosePieces } = await checkConnectivity(design.pattern);

        expect(loosePieces).toEqual([]);
    });

    test('has an image that is one piece at 58×58', async () => {
        const image = decodePixels(new Uint8Array(readFileSync(design.image.uri)));
        const options = {
            widthCells: 58,
            heightCells: 58,
            fitMode: 'proportion',
            candidateColors: design.pattern.palette,
        };

        const { loosePieces } = await checkConnectivity(await generatePattern(image, options));

        expect(loosePieces).toEqual([]);
    });

    test.each(['perler-midi', 'mard'])('keeps its colors distinct in %s', (brandId) => {
        const { palette } = createSampleProject({ design, name: design.id, settings: { brandId } });

        expect(palette).toHaveLength(design.pattern.palette.length);
    });
});
