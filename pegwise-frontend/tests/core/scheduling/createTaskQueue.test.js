import { createTaskQueue } from '../../../src/core/scheduling/createTaskQueue.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function getFinalStatuses(tasks) {
    const outcomes = Promise.allSettled(tasks);
    await jest.runAllTimersAsync();
    return (await outcomes).map(({ status }) => status);
}

test('a task starts after the previous one has finished', async () => {
    const queue = createTaskQueue();
    const events = [];
    queue.enqueueTask(async () => {
        await new Promise((resolve) => setTimeout(resolve, 100));
        events.push('first');
    });
    queue.enqueueTask(() => events.push('second'));

    await jest.runAllTimersAsync();

    expect(events).toEqual(['first', 'second']);
});

test('a task that is aborted while it waits does not run', async () => {
    const controller = new AbortController();
    const runTask = jest.fn();
    const task = createTaskQueue().enqueueTask(runTask, controller.signal);

    controller.abort();

    expect(await getFinalStatuses([task])).toEqual(['rejected']);
    expect(runTask).not.toHaveBeenCalled();
});

test('a failed task does not stop the queue', async () => {
    const queue = createTaskQueue();

    const tasks = [queue.enqueueTask(() => Promise.reject(new Error('task failed'))), queue.enqueueTask(() => 1)];

    expect(await getFinalStatuses(tasks)).toEqual(['rejected', 'fulfilled']);
});

test('the queue yields to the event loop after a task that exceeds the time slice', async () => {
    const queue = createTaskQueue();
    const events = [];
    queue.enqueueTask(() => {
        setTimeout(() => events.push('timer'), 0);
        jest.setSystemTime(Date.now() + 20);
    });
    queue.enqueueTask(() => events.push('next task'));

    await jest.runAllTimersAsync();

    expect(events).toEqual(['timer', 'next task']);
});
