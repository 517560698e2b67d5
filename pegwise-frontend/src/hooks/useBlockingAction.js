import { assertNotAborted } from '../core/scheduling/abortError.js';
import { ANIMATION_DURATION_MS } from '../styles/tokens.js';
import { useCancellableAction } from './useCancellableAction.js';

/** Resolves once a progress indicator that was just requested has faded in. Await it before work that blocks JavaScript. */
export function waitForIndicator() {
    return new Promise((resolve) => setTimeout(resolve, ANIMATION_DURATION_MS));
}

/**
 * `useCancellableAction` for a task with a step that cannot yield, such as PNG encoding. The task starts once the
 * caller's `<ProgressDialog isImmediate />` is on screen.
 */
export function useBlockingAction() {
    const action = useCancellableAction();

    function runAction(runTask) {
        return action.runAction(async (taskOptions) => {
            await waitForIndicator();
            assertNotAborted(taskOptions.signal);
            return runTask(taskOptions);
        });
    }

    return { ...action, runAction };
}
