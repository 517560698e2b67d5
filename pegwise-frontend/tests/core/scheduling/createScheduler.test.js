import { createScheduler } from '../../../src/core/scheduling/createScheduler.js';

/** Returns a step that advances the mocked clock by `durationMs`. */
function createTimedStep(durationMs) {
    let currentTime = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => currentTime);
    return () => {
        currentTime += durationMs;
    };
}

afterEach(() => jest.restoreAllMocks());

test('runSteps reports progress after each 12 ms of work', async () => {
    const runStep = createTimedStep(6);
    const onProgress = jest.fn();

    await createScheduler({ onProgress }).runSteps(4, runStep);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('a stage reports progress within its range', async () => {
    const runStep = createTimedStep(12);
    const onProgress = jest.fn();

    await createScheduler({ onProgress }).createStage(0.5, 1).runSteps(2, runStep);

    expect(onProgress.mock.calls).toEqual([[0.75], [1]]);
});

test('runSteps rejects when signal is aborted during a yield', async () => {
    const runStep = createTimedStep(12);
    const controller = new AbortController();

    const result = createScheduler({ signal: controller.signal }).runSteps(2, runStep);
    controller.abort();

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});
