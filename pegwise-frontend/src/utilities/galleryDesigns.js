import cactus from '../../assets/gallery/cactus.png';
import fox from '../../assets/gallery/fox.png';
import patterns from '../../assets/gallery/patterns.json';
import rainbow from '../../assets/gallery/rainbow.png';
import strawberry from '../../assets/gallery/strawberry.png';
import toadstool from '../../assets/gallery/toadstool.png';
import whale from '../../assets/gallery/whale.png';
import { parseDesignPattern } from '../core/gallery/parseDesignPattern.js';

const IMAGES_BY_CATEGORY = {
    animals: { fox, whale },
    food: { strawberry },
    nature: { toadstool, cactus, rainbow },
};

/** `[{ id, designs }]`, where a design is `{ id, image, pattern }`. dev/gallery/ holds the sources of both assets. */
export const GALLERY_CATEGORIES = Object.entries(IMAGES_BY_CATEGORY).map(([categoryId, images]) => ({
    id: categoryId,
    designs: Object.entries(images).map(([id, image]) => ({ id, image, pattern: parseDesignPattern(patterns[id]) })),
}));

export const GALLERY_DESIGNS = GALLERY_CATEGORIES.flatMap((category) => category.designs);

export function getGalleryDesign(designId) {
    return GALLERY_DESIGNS.find((design) => design.id === designId);
}
