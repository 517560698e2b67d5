import { useCallback, useRef, useState } from 'react';
import { useSaveErrorReport } from '../contexts/SaveErrorContext.js';
import { useAsyncTask } from './useAsyncTask.js';

/**
 * Holds the value of a repository (see storage/createValueRepository.js) in state. `value` is `null` until it has
 * loaded, and `isReset` is true when the stored value was invalid. `updateValue` resolves to whether the save
 * succeeded. After a failed save, the new value stays in memory and the user is offered a retry.
 */
export function useStoredValue(repository) {
    const [isReset, setIsReset] = useState(false);
    const loadValue = useCallback(() => repository.loadValue({ onReset: () => setIsReset(true) }), [repository]);
    const { value: loadedValue, error: loadError } = useAsyncTask(loadValue);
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

    const retrySave = useCallback(() => updateValue((value) => value), [updateValue]);
    useSaveErrorReport(hasSaveError, retrySave);

    if (loadError) {
        throw loadError;
    }
    return { value: updatedValue ?? loadedValue, isReset, updateValue };
}
