import { getActionTransform } from '../fakes/getActionTransform.js';

function applyAction(image, action) {
    const { width, height, translateX, translateY, degrees, scaleX, scaleY } = getActionTransform(image, action);
    const canvas = new OffscreenCanvas(width, height);
    // A canvas that is read frequently stays off the GPU, whose texture size is limited.
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.setTransform(
        new DOMMatrix()
            .translate(width / 2 + translateX, height / 2 + translateY)
            .rotate(degrees)
            .scale(scaleX, scaleY),
    );
    context.drawImage(image, -image.width / 2, -image.height / 2);
    return canvas;
}

/** Does what device/manipulateImage.js does, on a 2D canvas. Like Android, it resizes bilinearly. */
export async function manipulateOnCanvas(uri, { actions = [], format }) {
    const response = await fetch(uri);
    const bitmap = await createImageBitmap(await response.blob());
    const copyAction = { type: 'rotate', value: 0 };
    const canvas = (actions.length > 0 ? actions : [copyAction]).reduce(applyAction, bitmap);
    bitmap.close();
    const blob = await canvas.convertToBlob({ type: `image/${format}` });
    return { uri: URL.createObjectURL(blob), width: canvas.width, height: canvas.height };
}
