import {
    applyCartoonFilter,
    CARTOON_ANALYSIS_SIZE,
} from 'pegwise-frontend/src/core/conversion/cartoon/applyCartoonFilter.js';
import { encodePixels } from 'pegwise-frontend/src/device/pixelCodec.js';

/** Returns a PNG that stands in for every cloud style: the local cartoon of `imageUri` at full strength. */
export async function renderFakeCartoon(imageDecoder, imageUri) {
    const image = await imageDecoder.decodeImage(imageUri, { maxDimension: CARTOON_ANALYSIS_SIZE });
    return encodePixels(await applyCartoonFilter(image, { strength: 1 }));
}
