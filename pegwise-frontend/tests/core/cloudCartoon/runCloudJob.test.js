import { createFakeCartoonService } from '../../../../dev/fakes/createFakeCartoonService.js';
import { createCartoonError } from '../../../src/core/cloudCartoon/cartoonError.js';
import { runCloudJob } from '../../../src/core/cloudCartoon/runCloudJob.js';

const RESULT_BYTES = Uint8Array.of(1, 2, 3);
const JOB_DURATION_MS = 3000;

const rejectWithFullDisk = () => Promise.reject(new Error('disk is full'));
const createRejection = (reason) => () => Promise.reject(createCartoonError(reason, 'request failed'));

/** Starts a standard job. `events` lists the calls to the wallet, the upload and the save, in order. */
function startJob({ serviceOutcome = 'succeed', serviceMethods, walletMethods, ...overrides } = {}) {
    const events = [];
    const controller = new AbortController();
    const onStage = jest.fn();
    const fakeService = createFakeCartoonService({
        durationMs: JOB_DURATION_MS,
        async createResult() {
            events.push('upload');
            return RESULT_BYTES;
        },
    });
    const cartoonService = { ...fakeService, poll: jest.fn(fakeService.poll), ...serviceMethods };
    cartoonService.setOutcome(serviceOutcome);

    const pendingOutcome = runCloudJob({
        requestId: 'request',
        tier: 'standard',
        cartoonService,
        wallet: {
            holdPoints: async ({ jobId, cost }) => events.push(`hold ${cost} for ${jobId}`),
            finalizeHold: async (jobId) => events.push(`finalize ${jobId}`),
            refundHold: async (jobId) => events.push(`refund ${jobId}`),
            ...walletMethods,
        },
        prepareSubmission: async () => ({ image: { uri: 'file:///upload.png' }, parameters: {} }),
        saveResult: async (bytes) => events.push(`save ${bytes}`),
        signal: controller.signal,
        onStage,
        ...overrides,
    });

    async function finishJob() {
        await jest.runAllTimersAsync();
        const outcome = await pendingOutcome;
        return { ...outcome, settlements: events.filter((event) => /^(finalize|refund)/.test(event)) };
    }

    return { events, onStage, cartoonService, finishJob, cancelJob: () => controller.abort() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('holds the points before the upload, and makes the hold final after the save', async () => {
    const { events, finishJob } = startJob();

    await finishJob();

    expect(events).toEqual(['hold 3 for request', 'upload', 'save 1,2,3', 'finalize request']);
});

test.each([
    ['basic', 1],
    ['standard', 3],
    ['premium', 6],
])('a %s job costs %i', async (tier, cost) => {
    const { events, finishJob } = startJob({ tier });

    await finishJob();

    expect(events[0]).toBe(`hold ${cost} for request`);
});

test('reports each stage in order', async () => {
    const { onStage, finishJob } = startJob();

    await finishJob();

    expect([...new Set(onStage.mock.calls.map(([stage]) => stage))]).toEqual([
        'uploading',
        'generating',
        'downloading',
        'saving',
    ]);
});

test('ignores upload progress that arrives after the job has ended', async () => {
    const submit = jest.fn(createRejection('network'));
    const { onStage, finishJob } = startJob({ serviceMethods: { submit } });
    await finishJob();

    submit.mock.lastCall[1].onProgress(0.5);

    expect(onStage).not.toHaveBeenCalledWith('uploading', 0.5);
});

test('polls at once and then every 2 s', async () => {
    const { cartoonService } = startJob({ serviceOutcome: 'hang' });

    await jest.advanceTimersByTimeAsync(10_000);

    expect(cartoonService.poll).toHaveBeenCalledTimes(6);
});

test.each([
    ['the job fails', { serviceOutcome: 'fail' }, 'generation'],
    [
        'no subject is found',
        { serviceMethods: { poll: async () => ({ status: 'failed', error: 'subjectNotFound' }) } },
        'subjectNotFound',
    ],
    ['the server cancels the job', { serviceMethods: { poll: async () => ({ status: 'cancelled' }) } }, 'generation'],
    ['the job hangs', { serviceOutcome: 'hang' }, 'timeout'],
    ['the upload has no connection', { serviceOutcome: 'offline' }, 'network'],
    ['the server is busy', { serviceOutcome: 'busy' }, 'busy'],
    ['the server refuses the upload', { serviceMethods: { submit: createRejection('server') } }, 'server'],
    ['a poll has no connection', { serviceMethods: { poll: createRejection('network') } }, 'network'],
    ['a poll gets an error status', { serviceMethods: { poll: createRejection('server') } }, 'server'],
    ['the download fails', { serviceMethods: { download: createRejection('network') } }, 'network'],
    ['the image cannot be prepared', { prepareSubmission: rejectWithFullDisk }, 'storage'],
    ['the save fails', { saveResult: rejectWithFullDisk }, 'storage'],
])('refunds once when %s', async (_, options, reason) => {
    const outcome = await startJob(options).finishJob();

    expect(outcome).toEqual({ status: 'failed', reason, settlements: ['refund request'] });
});

test('refunds once when the user cancels', async () => {
    const { cancelJob, finishJob } = startJob();
    await jest.advanceTimersByTimeAsync(1000);

    cancelJob();

    expect(await finishJob()).toEqual({ status: 'cancelled', settlements: ['refund request'] });
});

test('a cancellation does not wait for the next poll', async () => {
    const { events, cancelJob } = startJob();
    await jest.advanceTimersByTimeAsync(1000);

    cancelJob();
    await jest.advanceTimersByTimeAsync(0);

    expect(events).toContain('refund request');
});

test('times out at 90 s', async () => {
    const startTime = Date.now();

    await startJob({ serviceOutcome: 'hang' }).finishJob();

    expect(Date.now() - startTime).toBe(90_000);
});

test('cancels a timed-out job on the server', async () => {
    const { cartoonService, finishJob } = startJob({ serviceOutcome: 'hang' });

    await finishJob();

    expect(cartoonService.getJobs()).toMatchObject([{ status: 'cancelled' }]);
});

test('succeeds although the result cannot be deleted from the server', async () => {
    const outcome = await startJob({ serviceMethods: { cancel: createRejection('network') } }).finishJob();

    expect(outcome).toEqual({ status: 'succeeded', settlements: ['finalize request'] });
});

test('uploads nothing when the hold cannot be stored', async () => {
    const { events, finishJob } = startJob({ walletMethods: { holdPoints: rejectWithFullDisk } });

    await finishJob();

    expect(events).not.toContain('upload');
});
