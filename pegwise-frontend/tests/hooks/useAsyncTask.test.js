import { act, renderHook } from '@testing-library/react-native';
import { useAsyncTask } from '../../src/hooks/useAsyncTask.js';

const runEndlessTask = () => new Promise(() => {});

async function renderTask(runTask) {
    const hook = renderHook((props) => useAsyncTask(props.runTask), { initialProps: { runTask } });
    await act(async () => {});
    return hook;
}

test('the previous value stays while the next run is pending', async () => {
    const { result, rerender } = await renderTask(async () => 'first');

    rerender({ runTask: runEndlessTask });

    expect(result.current).toMatchObject({ value: 'first', isPending: true });
});

test('a new task aborts the stale run', async () => {
    const runStaleTask = jest.fn(runEndlessTask);
    const { rerender } = await renderTask(runStaleTask);

    rerender({ runTask: runEndlessTask });

    expect(runStaleTask.mock.calls[0][0].signal.aborted).toBe(true);
});

test('retryTask runs a failed task again', async () => {
    const runTask = jest.fn().mockRejectedValueOnce(new Error('first run failed')).mockResolvedValue('second');
    const { result } = await renderTask(runTask);

    await act(async () => result.current.retryTask());

    expect(result.current).toMatchObject({ value: 'second', error: null });
});
