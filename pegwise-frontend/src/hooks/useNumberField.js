import { useState } from 'react';
import { parseNumberInput } from '../utilities/parseNumberInput.js';

/**
 * Returns the props of a `NumberInput` for a value that has no confirm button. Each valid number goes to `onChange` as
 * it is typed. Invalid text restores the value from before the edit, so that typing 601 does not leave 60 behind, and
 * stays in the input with `isInvalid` until it is corrected. An empty input means `emptyValue`, or is invalid.
 */
export function useNumberField({ value, range, emptyValue = null, onChange }) {
    const [draft, setDraft] = useState(null);
    // A value from another source, such as a preset, discards the typed text.
    if (draft && draft.value !== value) {
        setDraft(null);
    }

    function handleChangeText(text) {
        const initialValue = draft?.initialValue ?? value;
        const parsedValue = text.trim() === '' ? emptyValue : parseNumberInput(text, range);
        const nextValue = parsedValue ?? initialValue;
        setDraft({ text, initialValue, value: nextValue, isInvalid: parsedValue === null });
        if (nextValue !== value) {
            onChange(nextValue);
        }
    }

    function handleBlur() {
        if (!draft?.isInvalid) {
            setDraft(null);
        }
    }

    return {
        range,
        text: draft?.text ?? (value === emptyValue ? '' : String(value)),
        isInvalid: draft?.isInvalid ?? false,
        onChangeText: handleChangeText,
        onBlur: handleBlur,
    };
}
