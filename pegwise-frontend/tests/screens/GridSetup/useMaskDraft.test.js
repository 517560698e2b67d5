import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useMaskDraft } from '../../../src/screens/GridSetup/SubjectMask/useMaskDraft.js';
import { createTestImage } from '../../support/testImages.js';

const IMAGE = createTestImage({ width: 40, height: 4 });
const INITIAL_RESULT = { subjectMask: { width: 1, height: 1, data: Uint8Array.of(255) }, maskStrokes: [] };
const TAP = { radius: 0.025, points: [{ x: 0.5, y: 0.5 }] };

test('a draft that is submitted during the segmentation of a stroke includes that stroke', async () => {
    const onSubmit = jest.fn();
    const { result } = renderHook(() => useMaskDraft(IMAGE, INITIAL_RESULT, onSubmit));

    act(() => result.current.addStroke(TAP));
    act(() => result.current.submitDraft());

    await waitFor(() => expect(onSubmit).toHaveBeenCalledTimes(1));
    expect(onSubmit.mock.lastCall[0].maskStrokes).toEqual([{ mode: 'keep', ...TAP }]);
});
