import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.92;

async function renderSource(source, actions, format) {
    const context = ImageManipulator.manipulate(source);
    let renderedImage = null;
    try {
        actions.forEach(({ type, value }) => context[type](value));
        renderedImage = await context.renderAsync();
        const { uri, width, height } = await renderedImage.saveAsync({ format, compress: JPEG_QUALITY });
        return { uri, width, height };
    } finally {
        renderedImage?.release();
        context.release();
    }
}

/**
 * Decodes the image at `uri` upright, applies `actions` (see core/image/imageActions.js) and saves it without EXIF
 * data as `format`, all off the JavaScript thread. Returns `{ uri, width, height }` of the temporary file.
 */
export async function manipulateImage(uri, { maxDecodeDimension, actions = [], format }) {
    if (!maxDecodeDimension) {
        return renderSource(uri, actions, format);
    }
    // The manipulator decodes at full size, which takes 800 MB for 200 megapixels. expo-image reduces as it decodes.
    const reducedImage = await Image.loadAsync(uri, { maxWidth: maxDecodeDimension, maxHeight: maxDecodeDimension });
    try {
        return await renderSource(reducedImage, actions, format);
    } finally {
        reducedImage.release();
        // `loadAsync` always caches on disk, which would keep a copy of the photo after its project is deleted.
        await Image.clearDiskCache();
    }
}
