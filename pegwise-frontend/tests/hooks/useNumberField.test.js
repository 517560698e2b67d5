import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { GRID_SIZE_RANGE } from '../../src/core/project/limits.js';
import { useNumberField } from '../../src/hooks/useNumberField.js';

function typeTexts(texts) {
    const { result } = renderHook(() => {
        const [value, setValue] = useState(29);
        return { value, setValue, ...useNumberField({ value, range: GRID_SIZE_RANGE, onChange: setValue }) };
    });
    texts.forEach((text) => act(() => result.current.onChangeText(text)));
    return result;
}

test('a valid number is reported as it is typed', () => {
    expect(typeTexts(['', '5', '58']).current).toMatchObject({ value: 58, isInvalid: false });
});

test('invalid text restores the value from before the edit', () => {
    expect(typeTexts(['6', '60', '601']).current).toMatchObject({ value: 29, text: '601', isInvalid: true });
});

test('a value from another source discards invalid text', () => {
    const result = typeTexts(['601']);

    act(() => result.current.setValue(56));
    act(() => result.current.setValue(29));

    expect(result.current).toMatchObject({ text: '29', isInvalid: false });
});
