import { Skia } from '@shopify/react-native-skia';

/**
 * Returns the picture of `draw(canvas)`, which Skia skips when `bounds` is out of view. Unlike Skia's `createPicture`,
 * this disposes the recorder, each of which reports 1 MB to the garbage collector.
 */
export function recordPicture(bounds, draw) {
    'worklet';
    const recorder = Skia.PictureRecorder();
    draw(recorder.beginRecording(bounds));
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
}
