import { FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';
import { createTemporaryUri } from '../../src/utilities/createTemporaryUri.js';

const ENCODINGS = {
    png: { imageFormat: ImageFormat.PNG, extension: 'png' },
    jpeg: { imageFormat: ImageFormat.JPEG, extension: 'jpg' },
};

// Each action gives the size of its result, and the canvas transform that maps the centered image onto it.
const ACTIONS = {
    rotate: ({ width, height }, degrees) => ({
        size: degrees % 180 === 0 ? { width, height } : { width: height, height: width },
        transformCanvas: (canvas) => canvas.rotate(degrees, 0, 0),
    }),
    flip: (size, direction) => ({
        size,
        transformCanvas: (canvas) => (direction === 'horizontal' ? canvas.scale(-1, 1) : canvas.scale(1, -1)),
    }),
    crop: ({ width, height }, crop) => ({
        size: crop,
        transformCanvas: (canvas) =>
            canvas.translate((width - crop.width) / 2 - crop.originX, (height - crop.height) / 2 - crop.originY),
    }),
    resize: ({ width, height }, size) => ({
        size,
        transformCanvas: (canvas) => canvas.scale(size.width / width, size.height / height),
    }),
};

function applyAction(image, { type, value }) {
    const { size, transformCanvas } = ACTIONS[type]({ width: image.width(), height: image.height() }, value);
    const surface = Skia.Surface.Make(size.width, size.height);
    const canvas = surface.getCanvas();
    canvas.translate(size.width / 2, size.height / 2);
    transformCanvas(canvas);
    canvas.drawImageOptions(image, -image.width() / 2, -image.height() / 2, FilterMode.Linear, MipmapMode.None);
    const result = surface.makeImageSnapshot();
    surface.dispose();
    image.dispose();
    return result;
}

/** Returns a stand-in for device/manipulateImage.js. Like Android, it resizes bilinearly. */
export function createSkiaManipulator(fileStore) {
    return async function manipulateImage(sourceUri, { actions = [], format }) {
        const sourceImage = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await fileStore.readBytes(sourceUri)));
        if (!sourceImage) {
            throw new Error(`sourceUri must be a decodable image, received ${sourceUri}`);
        }
        const image = actions.reduce(applyAction, sourceImage);
        const { imageFormat, extension } = ENCODINGS[format];
        const imageFile = {
            uri: createTemporaryUri(fileStore, extension),
            width: image.width(),
            height: image.height(),
        };
        fileStore.writeBytes(imageFile.uri, image.encodeToBytes(imageFormat));
        image.dispose();
        return imageFile;
    };
}
