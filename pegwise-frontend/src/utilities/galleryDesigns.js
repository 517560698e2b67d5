import avocado from '../../assets/gallery/avocado.png';
import balloon from '../../assets/gallery/balloon.png';
import bubbleTea from '../../assets/gallery/bubbleTea.png';
import butterfly from '../../assets/gallery/butterfly.png';
import cactus from '../../assets/gallery/cactus.png';
import camper from '../../assets/gallery/camper.png';
import cat from '../../assets/gallery/cat.png';
import cupcake from '../../assets/gallery/cupcake.png';
import fox from '../../assets/gallery/fox.png';
import frog from '../../assets/gallery/frog.png';
import iceCream from '../../assets/gallery/iceCream.png';
import lighthouse from '../../assets/gallery/lighthouse.png';
import panda from '../../assets/gallery/panda.png';
import patterns from '../../assets/gallery/patterns.json';
import penguin from '../../assets/gallery/penguin.png';
import planet from '../../assets/gallery/planet.png';
import rainbow from '../../assets/gallery/rainbow.png';
import rocket from '../../assets/gallery/rocket.png';
import sailboat from '../../assets/gallery/sailboat.png';
import strawberry from '../../assets/gallery/strawberry.png';
import sunflower from '../../assets/gallery/sunflower.png';
import toadstool from '../../assets/gallery/toadstool.png';
import tulip from '../../assets/gallery/tulip.png';
import watermelon from '../../assets/gallery/watermelon.png';
import whale from '../../assets/gallery/whale.png';
import { parseDesignPattern } from '../core/gallery/parseDesignPattern.js';

const IMAGES_BY_CATEGORY = {
    animals: { fox, whale, cat, panda, penguin, frog },
    food: { strawberry, watermelon, cupcake, bubbleTea, avocado, iceCream },
    nature: { toadstool, cactus, rainbow, tulip, butterfly, sunflower },
    adventure: { rocket, balloon, sailboat, planet, camper, lighthouse },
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
