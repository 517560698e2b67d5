/* Runs the phone's build of axios over React Native's own FormData and XMLHttpRequest, down to the native module. */
import { DeviceEventEmitter, Networking } from 'react-native';
import { createCartoonService } from '../../src/api/createCartoonService.js';
import { encodeTestImage } from '../support/testImages.js';

// axios looks for these globals when it loads.
jest.mock('axios', () => {
    globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
    globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
    return jest.requireActual('axios/dist/browser/axios.cjs');
});

const JOB_ID = '6f1c1f0e-3b7a-4c58-9d2e-0a4b8c7d6e5f';
const NATIVE_REQUEST_ID = 1;

const cartoonService = createCartoonService({ baseUrl: 'http://localhost' });

/** Answers the next request with status 200 and `body`, and resolves to that request. */
function answerRequest(body) {
    return new Promise((resolve) => {
        jest.spyOn(Networking, 'sendRequest').mockImplementationOnce((...nativeArguments) => {
            const [, , , headers, data, responseType, , , onRequestCreated] = nativeArguments;
            const encodedBody = responseType === 'base64' ? btoa(String.fromCharCode(...body)) : body;
            onRequestCreated(NATIVE_REQUEST_ID);
            DeviceEventEmitter.emit('didReceiveNetworkResponse', [NATIVE_REQUEST_ID, 200, {}]);
            DeviceEventEmitter.emit('didReceiveNetworkData', [NATIVE_REQUEST_ID, encodedBody]);
            DeviceEventEmitter.emit('didCompleteNetworkResponse', [NATIVE_REQUEST_ID]);
            resolve({ headers, data });
        });
    });
}

async function captureSubmission() {
    const pendingRequest = answerRequest(JSON.stringify({ jobId: JOB_ID }));
    await cartoonService.submit({
        requestId: 'request',
        image: { uri: 'file:///upload.png', mimeType: 'image/png' },
        parameters: { style: 'cute' },
    });
    return pendingRequest;
}

// Android throws on a multipart body with any other type, such as the default of axios.
test('submit leaves Content-Type to the platform', async () => {
    const { headers } = await captureSubmission();

    expect(Object.keys(headers)).toEqual(['accept', 'idempotency-key']);
});

test('submit sends the image as a file part with a URI and a type', async () => {
    const { data } = await captureSubmission();

    expect(data.getParts().at(-1)).toMatchObject({
        uri: 'file:///upload.png',
        headers: { 'content-disposition': 'form-data; name="image"; filename="image"', 'content-type': 'image/png' },
    });
});

test('download returns the bytes of the result', async () => {
    const resultBytes = encodeTestImage();
    answerRequest(resultBytes);

    const downloadedBytes = await cartoonService.download('/result');

    expect([...downloadedBytes]).toEqual([...resultBytes]);
});

test('download rejects a truncated image with the reason server', async () => {
    answerRequest(encodeTestImage().slice(0, 60));

    await expect(cartoonService.download('/result')).rejects.toMatchObject({ reason: 'server' });
});
