import { AlphaType, ColorType, FilterMode, ImageFormat, Skia, TileMode } from '@shopify/react-native-skia';
import { IMAGE_ERROR_CODES, ImageError } from '../core/image/ImageError.js';

const BYTES_PER_PIXEL = 4;

// Skia lowers the resolution of a picture shader whose tile has more pixels than this.
const MAX_SHADER_TILE_PIXEL_COUNT = 2048 * 2048;

function getRgbaInfo(width, height) {
    return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
}

// On the phone, a Skia surface has no color space, so `drawImage` would copy Display P3 values unconverted. A picture
// shader is rasterized in sRGB when its destination has no color space, which converts from the image's own profile.
function drawBandInSrgb(canvas, image, top, bandHeight) {
    const bandRect = Skia.XYWHRect(0, 0, image.width(), bandHeight);
    const recorder = Skia.PictureRecorder();
    recorder.beginRecording(bandRect).drawImage(image, 0, -top);
    const picture = recorder.finishRecordingAsPicture();
    const shader = picture.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest);
    const paint = Skia.Paint();
    paint.setShader(shader);

    canvas.save();
    canvas.translate(0, top);
    canvas.drawRect(bandRect, paint);
    canvas.restore();
    [paint, shader, picture, recorder].forEach((resource) => resource.dispose());
}

/** Decodes a PNG, JPEG or WebP file to `{ width, height, data }`: unpremultiplied sRGB RGBA bytes. */
export function decodePixels(bytes) {
    const encodedData = Skia.Data.fromBytes(bytes);
    const image = Skia.Image.MakeImageFromEncoded(encodedData);
    encodedData.dispose();
    if (!image) {
        throw new ImageError(IMAGE_ERROR_CODES.undecodable, `Skia cannot decode ${bytes.length} bytes as an image`);
    }
    const width = image.width();
    const height = image.height();
    const surface = Skia.Surface.Make(width, height);
    const bandHeight = Math.min(height, Math.floor(MAX_SHADER_TILE_PIXEL_COUNT / width));
    for (let top = 0; top < height; top += bandHeight) {
        drawBandInSrgb(surface.getCanvas(), image, top, bandHeight);
    }
    const snapshot = surface.makeImageSnapshot();
    const data = snapshot.readPixels(0, 0, getRgbaInfo(width, height));
    [snapshot, surface, image].forEach((resource) => resource.dispose());
    return { width, height, data };
}

/** The inverse of `decodePixels`. */
export function encodePixels({ width, height, data }, format = ImageFormat.PNG) {
    // The copy starts at offset 0 of its buffer: `fromBytes` ignores the offset of a subarray.
    const pixelData = Skia.Data.fromBytes(new Uint8Array(data));
    const image = Skia.Image.MakeImage(getRgbaInfo(width, height), pixelData, width * BYTES_PER_PIXEL);
    const bytes = image.encodeToBytes(format);
    [image, pixelData].forEach((resource) => resource.dispose());
    return bytes;
}
