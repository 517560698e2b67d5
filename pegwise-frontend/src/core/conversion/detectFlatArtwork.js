import { createScheduler } from '../scheduling/createScheduler.js';
import { assertValidImage } from './assertValidInput.js';
import { hasFlatAreas } from './detection/hasFlatAreas.js';
import { samplePixelRows } from './sampling/pixelReaders.js';

/** Returns whether `image` is a cartoon, logo or sprite, which `samplingMode: 'dominant'` converts best. */
export async function detectFlatArtwork(image, options) {
    assertValidImage(image);
    return hasFlatAreas(await samplePixelRows(image, createScheduler(options)));
}
