import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { startBackend } from './support/startBackend.js';
import { createPlainPng, drawFace, FACE_PNG } from './support/testImages.js';

const backend = await startBackend();
after(backend.stopBackend);

beforeEach(async () => {
    await backend.database.query('DELETE FROM cartoon_jobs; DELETE FROM cartoon_workers');
    await backend.addStalledWorker();
});

function getRefusal({ statusCode, body }) {
    return [statusCode, body.parameter];
}

async function countAcceptedPremiumJobs(submissionCount) {
    const submissions = Array.from({ length: submissionCount }, () => ({ imageBytes: FACE_PNG, tier: 'premium' }));
    const responses = await Promise.all(submissions.map(backend.postJob));
    return responses.filter(({ statusCode }) => statusCode === 202).length;
}

const INVALID_SUBMISSIONS = [
    ['an unknown style', { style: 'cubist' }, [400, 'style']],
    ['an unknown tier', { tier: 'gold' }, [400, 'tier']],
    ['a gridSize over 600', { gridSize: 601 }, [400, 'gridSize']],
    ['adjusted detail in the basic tier', { detail: 'high' }, [400, 'detail']],
    ['a cut-out in the standard tier', { tier: 'standard', shouldCutOutSubject: true }, [400, 'shouldCutOutSubject']],
    ['a missing image', { imageBytes: null }, [400, 'image']],
    ['a file that is not an image', { imageBytes: Buffer.from('plain text') }, [415, 'image']],
    ['a GIF', { imageBytes: await drawFace().gif().toBuffer() }, [415, 'image']],
    ['a file over 10 MB', { imageBytes: Buffer.alloc(10 * 1024 * 1024 + 1) }, [413, 'image']],
    ['an image over 25 megapixels', { imageBytes: await createPlainPng(5001, 5000) }, [413, 'image']],
];

for (const [description, fields, expectedRefusal] of INVALID_SUBMISSIONS) {
    test(`refuses ${description} and names the parameter`, async () => {
        const response = await backend.postJob({ imageBytes: FACE_PNG, ...fields });

        assert.deepEqual(getRefusal(response), expectedRefusal);
    });
}

test('refuses a multipart body that ends early', async () => {
    const headers = { 'Content-Type': 'multipart/form-data; boundary=part' };

    const response = await backend.sendRequest('/cartoon/jobs', { method: 'POST', headers, body: '--part\r\n' });

    assert.deepEqual(getRefusal(response), [400, 'body']);
});

test('answers 404 for a jobId that is not a UUID', async () => {
    assert.deepEqual(getRefusal(await backend.sendRequest('/cartoon/jobs/1')), [404, 'jobId']);
});

test('creates one job for concurrent submissions with the same idempotency key', async () => {
    const submission = { imageBytes: FACE_PNG, idempotencyKey: 'key' };

    const jobIds = await Promise.all([submission, submission, submission].map(backend.submitJob));

    assert.equal(new Set(jobIds).size, 1);
});

test('does not reveal a job to the same idempotency key with another image', async () => {
    const firstJobId = await backend.submitJob({ imageBytes: FACE_PNG, idempotencyKey: 'key' });

    const secondJobId = await backend.submitJob({ imageBytes: await createPlainPng(8, 8), idempotencyKey: 'key' });

    assert.notEqual(secondJobId, firstJobId);
});

test('accepts only the jobs that one worker can finish before the timeout', async () => {
    assert.equal(await countAcceptedPremiumJobs(20), 8);
});

test('accepts more jobs with a second worker', async () => {
    await backend.addStalledWorker();

    assert.equal(await countAcceptedPremiumJobs(20), 15);
});

test('answers 503 when the queue is full', async () => {
    await countAcceptedPremiumJobs(8);

    assert.deepEqual(getRefusal(await backend.postJob({ imageBytes: FACE_PNG })), [503, 'queueSeconds']);
});

test('answers 503 when no worker runs', async () => {
    await backend.database.query('DELETE FROM cartoon_workers');

    assert.deepEqual(getRefusal(await backend.postJob({ imageBytes: FACE_PNG })), [503, 'workerCount']);
});

for (const [variableName, parameter] of [
    ['SUBMISSIONS_PER_MINUTE', 'submissionsPerMinute'],
    ['REQUESTS_PER_MINUTE', 'requestsPerMinute'],
]) {
    test(`answers 429 above ${variableName}`, async (testContext) => {
        const limitedBackend = await startBackend({ serverEnvironment: { [variableName]: 1 } });
        testContext.after(limitedBackend.stopBackend);
        await limitedBackend.postJob({ imageBytes: FACE_PNG });

        assert.deepEqual(getRefusal(await limitedBackend.postJob({ imageBytes: FACE_PNG })), [429, parameter]);
    });
}

test('the health check reports the number of workers', async () => {
    assert.deepEqual((await backend.sendRequest('/health')).body, { status: 'ok', workerCount: 1 });
});
