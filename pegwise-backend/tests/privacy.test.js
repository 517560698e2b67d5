import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { startBackend } from './support/startBackend.js';
import { drawFace, FACE_PNG, TRUNCATED_PNG } from './support/testImages.js';
import { waitUntil } from './support/waitUntil.js';

const PHOTO_WITH_EXIF = await drawFace()
    .withExif({ IFD0: { Artist: 'private-artist' } })
    .jpeg()
    .toBuffer();
const PRIVATE_DATA_PATTERN = /127\.0\.0\.1|private-artist|private-name/;

const backend = await startBackend({ workerCount: 1 });
after(backend.stopBackend);

async function runJob(imageBytes) {
    const jobId = await backend.submitJob({ imageBytes });
    return { jobId, ...(await backend.waitForJobEnd(jobId)) };
}

test('deletes the upload when the job succeeds', async () => {
    const { jobId } = await runJob(FACE_PNG);

    const { status, upload } = await backend.getJobRow(jobId);
    assert.deepEqual({ status, upload }, { status: 'succeeded', upload: null });
});

test('deletes the upload when the job fails', async () => {
    const { jobId } = await runJob(TRUNCATED_PNG);

    const { status, upload } = await backend.getJobRow(jobId);
    assert.deepEqual({ status, upload }, { status: 'failed', upload: null });
});

test('keeps no image of a job that is cancelled while it renders', async () => {
    const jobId = await backend.submitJob({ imageBytes: FACE_PNG, style: 'cute', tier: 'standard' });
    await waitUntil(async () => (await backend.getJob(jobId)).status !== 'pending');

    await backend.deleteJob(jobId);
    // The worker runs jobs in order, so it has finished the cancelled job when this one ends.
    await runJob(TRUNCATED_PNG);

    const { status, upload, result } = await backend.getJobRow(jobId);
    assert.deepEqual({ status, upload, result }, { status: 'cancelled', upload: null, result: null });
});

test('deletes a job and its result after 10 minutes', async () => {
    const { jobId, resultUrl } = await runJob(FACE_PNG);

    await backend.setJobAge(jobId, 601);
    await waitUntil(async () => !(await backend.getJobRow(jobId)));

    assert.equal((await backend.sendRequest(resultUrl)).statusCode, 404);
});

test('a result has no EXIF data', async () => {
    const { resultUrl } = await runJob(PHOTO_WITH_EXIF);

    const { body } = await backend.sendRequest(resultUrl);

    assert.equal((await sharp(body).metadata()).exif, undefined);
});

test('a result may not be cached', async () => {
    const { resultUrl } = await runJob(FACE_PNG);

    const { headers } = await backend.sendRequest(resultUrl);

    assert.equal(headers.get('Cache-Control'), 'no-store');
});

test('the job table holds no client address, file name or image metadata', async () => {
    const { jobId } = await runJob(PHOTO_WITH_EXIF);

    assert.doesNotMatch(JSON.stringify(await backend.getJobRow(jobId)), PRIVATE_DATA_PATTERN);
});

test('the logs hold no client address, file name or image metadata', async () => {
    await runJob(PHOTO_WITH_EXIF);

    const logEntries = [backend.server, ...backend.workers].flatMap((process) => process.logEntries);
    assert.doesNotMatch(JSON.stringify(logEntries), PRIVATE_DATA_PATTERN);
});

test('the logs hold no client address that a proxy forwards with a port', async (testContext) => {
    const { sendRequest, server, stopBackend } = await startBackend({ serverEnvironment: { TRUSTED_PROXY_COUNT: 1 } });
    testContext.after(stopBackend);

    await sendRequest('/cartoon/jobs/1', { headers: { 'X-Forwarded-For': '127.0.0.1:50000' } });
    await server.stopProcess('SIGTERM');

    assert.doesNotMatch(JSON.stringify(server.logEntries), PRIVATE_DATA_PATTERN);
});
