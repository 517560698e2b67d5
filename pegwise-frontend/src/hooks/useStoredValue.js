import { useCallback, useRef, useState } from 'react';
import { useAsyncTask } from './useAsyncTask.js';

/**
 * Holds the value of a repository (see storage/createValueRepository.js) in state. `value` is `null` until it has
 * loaded. `updateValue` resolves to whether the save succeeded. After a failed save, the new value stays in memory and
 * `hasSaveError` is true until a save succeeds.
 */
export function useStoredValue(repository) {
    const { value: loadedValue, error: loadError } = useAsyncTask(repository.loadValue);
    const [updatedValue, setUpdatedValue] = useState(null);
    const [hasSaveError, setHasSaveError] = useState(false);
    const latestValueRef = useRef(null);

    const updateValue = useCallback(
        async (getNextValue) => {
            latestValueRef.current = getNextValue(latestValueRef.current ?? loadedValue);
            setUpdatedValue(latestValueRef.current);
            const isSaved = await repository.saveValue(latestValueRef.current).then(
                () => true,
                () => false,
            );
            setHasSaveError(!isSaved);
            return isSaved;
        },
        [repository, loadedValue],
    );

    if (loadError) {
        throw loadError;
    }
    return {
        value: updatedValue ?? loadedValue,
        updateValue,
        hasSaveError,
        retrySave: () => updateValue((value) => value),
    };
}
