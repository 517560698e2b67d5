import { act, renderHook } from '@testing-library/react-native';
import { SnackbarProvider, useActiveSnackbar, useSnackbar } from '../../src/contexts/SnackbarContext.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderSnackbar(onAction) {
    const { result } = renderHook(() => ({ ...useSnackbar(), snackbar: useActiveSnackbar() }), {
        wrapper: SnackbarProvider,
    });
    let dismissSnackbar;
    act(() => {
        dismissSnackbar = result.current.showSnackbar({ message: 'First', onAction });
    });
    return { result, dismissSnackbar };
}

test('a snackbar is dismissed after five seconds', () => {
    const { result } = renderSnackbar();

    act(() => jest.advanceTimersByTime(5000));

    expect(result.current.snackbar).toBeNull();
});

test('the action runs and dismisses its snackbar', () => {
    const onAction = jest.fn();
    const { result } = renderSnackbar(onAction);

    act(() => result.current.snackbar.onAction());

    expect(onAction).toHaveBeenCalledTimes(1);
    expect(result.current.snackbar).toBeNull();
});

test('dismissing a replaced snackbar keeps the newer one', () => {
    const { result, dismissSnackbar } = renderSnackbar();
    act(() => result.current.showSnackbar({ message: 'Second' }));

    act(dismissSnackbar);

    expect(result.current.snackbar.message).toBe('Second');
});
