import { createTaskQueue } from '../../../src/core/scheduling/createTaskQueue.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a removed task does not run', () => {
    const queue = createTaskQueue();
    const events = [];
    const removeTask = queue.enqueueTask(() => events.push('removed'));
    queue.enqueueTask(() => events.push('kept'));

    removeTask();
    jest.runAllTimers();

    expect(events).toEqual(['kept']);
});

test('the queue yields to the event loop after a task that exceeds the time slice', () => {
    const queue = createTaskQueue();
    const events = [];
    queue.enqueueTask(() => {
        events.push('slow task');
        jest.setSystemTime(Date.now() + 20);
    });
    queue.enqueueTask(() => events.push('next task'));
    setTimeout(() => events.push('timer'), 0);

    jest.runAllTimers();

    expect(events).toEqual(['slow task', 'timer', 'next task']);
});
