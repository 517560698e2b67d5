import * as viewportModule from '../../../src/core/viewport/viewport.js';
import { getDisplayedArea } from '../../../src/rendering/appearance.js';
import { drawCanvasFrame } from '../../../src/rendering/canvas/drawCanvasFrame.js';
import { getRecordingRequest } from '../../../src/rendering/canvas/getRecordingRequest.js';
import { recordPicture } from '../../../src/rendering/recordPicture.js';

/**
 * Returns the path of each captured value that fails on the UI thread: a function that is no worklet, or a helper that
 * is defined after its caller. Jest and the browser have one thread, so no other test can notice either.
 */
function findInvalidCaptures(value, path) {
    if (value === undefined || (typeof value === 'function' && !value.__workletHash)) {
        return [path];
    }
    return Object.entries(value.__closure ?? {}).flatMap(([name, capture]) =>
        findInvalidCaptures(capture, `${path} > ${name}`),
    );
}

test('the functions that the canvas calls on the UI thread capture only worklets', () => {
    const entryPoints = { ...viewportModule, drawCanvasFrame, getDisplayedArea, getRecordingRequest, recordPicture };

    expect(Object.entries(entryPoints).flatMap(([name, value]) => findInvalidCaptures(value, name))).toEqual([]);
});
