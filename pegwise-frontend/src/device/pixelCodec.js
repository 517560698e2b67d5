import { AlphaType, ColorType, FilterMode, ImageFormat, Skia, TileMode } from '@shopify/react-native-skia';
import { IMAGE_ERROR_CODES, ImageError } from '../core/image/ImageError.js';
import { createScheduler } from '../core/scheduling/createScheduler.js';

const BYTES_PER_PIXEL = 4;

// A band converts in a few ms. Skia would lower the resolution of a picture shader with over 2048 x 2048 pixels.
const BAND_PIXEL_COUNT = 512 * 512;

function getRgbaInfo(width, height) {
    return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
}

function disposeResources(...resources) {
    resources.forEach((resource) => resource.dispose());
}

// An encoded image is decoded again for each draw when its pixels exceed Skia's cache. A raster image is not.
function decodeRasterImage(bytes) {
    const encodedData = Skia.Data.fromBytes(bytes);
    const encodedImage = Skia.Image.MakeImageFromEncoded(encodedData);
    const rasterImage = encodedImage?.makeNonTextureImage();
    encodedImage?.dispose();
    encodedData.dispose();
    if (!rasterImage) {
        throw new ImageError(IMAGE_ERROR_CODES.undecodable, `Skia cannot decode ${bytes.length} bytes as an image`);
    }
    return rasterImage;
}

// On the phone, a Skia surface has no color space, so `drawImage` would copy Display P3 values unconverted. A picture
// shader is rasterized in sRGB when its destination has no color space, which converts from the image's own profile.
function readBandInSrgb(image, top, height) {
    const width = image.width();
    const recorder = Skia.PictureRecorder();
    recorder.beginRecording(Skia.XYWHRect(0, 0, width, height)).drawImage(image, 0, -top);
    const picture = recorder.finishRecordingAsPicture();
    const shader = picture.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest);
    const paint = Skia.Paint();
    paint.setShader(shader);

    const surface = Skia.Surface.Make(width, height);
    surface.getCanvas().drawPaint(paint);
    const snapshot = surface.makeImageSnapshot();
    const bandData = snapshot.readPixels(0, 0, getRgbaInfo(width, height));
    disposeResources(snapshot, surface, paint, shader, picture, recorder);
    return bandData;
}

/** Decodes a PNG, JPEG or WebP file to `{ width, height, data }`: unpremultiplied sRGB RGBA bytes. */
export async function decodePixels(bytes) {
    const scheduler = createScheduler();
    const image = decodeRasterImage(bytes);
    try {
        const width = image.width();
        const height = image.height();
        const data = new Uint8Array(width * height * BYTES_PER_PIXEL);
        const bandHeight = Math.ceil(BAND_PIXEL_COUNT / width);
        await scheduler.runSteps(Math.ceil(height / bandHeight), (bandIndex) => {
            const top = bandIndex * bandHeight;
            data.set(readBandInSrgb(image, top, Math.min(bandHeight, height - top)), top * width * BYTES_PER_PIXEL);
        });
        return { width, height, data };
    } finally {
        image.dispose();
    }
}

/** The inverse of `decodePixels`. */
export function encodePixels({ width, height, data }, format = ImageFormat.PNG) {
    // The copy starts at offset 0 of its buffer: `fromBytes` ignores the offset of a subarray.
    const pixelData = Skia.Data.fromBytes(new Uint8Array(data));
    const image = Skia.Image.MakeImage(getRgbaInfo(width, height), pixelData, width * BYTES_PER_PIXEL);
    const bytes = image.encodeToBytes(format);
    disposeResources(image, pixelData);
    return bytes;
}
