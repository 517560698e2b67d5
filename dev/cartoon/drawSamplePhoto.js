import path from 'node:path';
import sharp from 'sharp';
import { createRandomGenerator } from '../../pegwise-backend/src/filters/raster/math.js';

// Lengths are in pixels of the SVG layers.
const PHOTO_SIZE = 900;
const NOSE_POSITION = { x: 455, y: 550 };
const TUFT = { count: 9000, hairCount: 4, spread: 7, shadeRange: 0.3, angleRange: 0.45 };
const HAIR = { minLength: 3, lengthPerDistance: 0.07, width: 1.5, opacity: 0.6 };

function getLayerPath(name) {
    return path.join(import.meta.dirname, 'samplePhoto', `${name}.svg`);
}

/** Returns SVG hairs at (`x`, `y`) that point away from the nose and grow longer with their distance from it. */
function drawTuft({ x, y, coatColor }, getJitter) {
    const shade = 1 + getJitter(TUFT.shadeRange);
    const color = coatColor.map((channel) => Math.min(255, Math.round(channel * shade)));
    const angle = Math.atan2(y - NOSE_POSITION.y, x - NOSE_POSITION.x) + getJitter(TUFT.angleRange);
    const length = HAIR.minLength + HAIR.lengthPerDistance * Math.hypot(x - NOSE_POSITION.x, y - NOSE_POSITION.y);
    const hairs = Array.from({ length: TUFT.hairCount }, () => {
        const root = `${x + getJitter(TUFT.spread)} ${y + getJitter(TUFT.spread)}`;
        return `M${root}l${length * Math.cos(angle)} ${length * Math.sin(angle)}`;
    });
    return `<path d="${hairs.join('')}" stroke="rgb(${color})"/>`;
}

async function drawFur() {
    const coat = await sharp(getLayerPath('coat')).raw().toBuffer();
    const getRandomFraction = createRandomGenerator();
    const getJitter = (range) => (getRandomFraction() - 0.5) * range;
    const tufts = Array.from({ length: TUFT.count }, () => {
        const [x, y] = [getRandomFraction(), getRandomFraction()].map((fraction) => Math.floor(fraction * PHOTO_SIZE));
        const [red, green, blue, alpha] = coat.subarray((y * PHOTO_SIZE + x) * 4);
        return alpha === 255 ? drawTuft({ x, y, coatColor: [red, green, blue] }, getJitter) : '';
    });
    return Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_SIZE}" height="${PHOTO_SIZE}" stroke-linecap="round"
            stroke-width="${HAIR.width}" stroke-opacity="${HAIR.opacity}">${tufts.join('')}</svg>`,
    );
}

/** Returns a JPEG of a red panda with the shading and texture of a photo. */
export async function drawSamplePhoto() {
    const layers = [getLayerPath('coat'), await drawFur(), getLayerPath('face')];
    return sharp(getLayerPath('background'))
        .composite(layers.map((input) => ({ input })))
        .jpeg({ quality: 92 })
        .toBuffer();
}
