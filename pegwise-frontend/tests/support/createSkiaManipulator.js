import { AlphaType, ColorType, FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';
import { getActionTransform } from '../../../dev/fakes/getActionTransform.js';
import { createTemporaryUri } from '../../src/utilities/createTemporaryUri.js';

const ENCODINGS = {
    png: { imageFormat: ImageFormat.PNG, extension: 'png' },
    jpeg: { imageFormat: ImageFormat.JPEG, extension: 'jpg' },
};

// CanvasKit keeps pixels unpremultiplied, so filtering would mix in the color of transparent pixels.
function premultiplyImage(image) {
    const info = {
        width: image.width(),
        height: image.height(),
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Premul,
    };
    const result = Skia.Image.MakeImage(info, Skia.Data.fromBytes(image.readPixels(0, 0, info)), info.width * 4);
    image.dispose();
    return result;
}

function applyAction(sourceImage, action) {
    const image = premultiplyImage(sourceImage);
    const transform = getActionTransform({ width: image.width(), height: image.height() }, action);
    const surface = Skia.Surface.Make(transform.width, transform.height);
    const canvas = surface.getCanvas();
    canvas.translate(transform.width / 2 + transform.translateX, transform.height / 2 + transform.translateY);
    canvas.rotate(transform.degrees, 0, 0);
    canvas.scale(transform.scaleX, transform.scaleY);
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
