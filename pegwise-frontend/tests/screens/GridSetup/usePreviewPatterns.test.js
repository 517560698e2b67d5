import { renderHook, waitFor } from '@testing-library/react-native';
import * as coarsePattern from '../../../src/core/conversion/coarsePattern.js';
import { usePreviewPatterns } from '../../../src/screens/GridSetup/usePreviewPatterns.js';
import { createTestImage } from '../../support/testImages.js';

const image = createTestImage();

function createDraft(size) {
    return {
        widthCells: size,
        heightCells: size,
        fitMode: 'fit',
        brandId: 'mard',
        kitId: 'all',
        conversionOptions: {},
    };
}

function renderPreviewPatterns(size) {
    const visibleWidths = new Set();
    const hook = renderHook(
        (draft) => {
            const preview = usePreviewPatterns(image, draft, null);
            visibleWidths.add(preview.visiblePattern?.widthCells);
            return preview;
        },
        { initialProps: createDraft(size) },
    );
    const waitForThumbnails = () =>
        waitFor(() => expect(hook.result.current.presetPatterns).not.toBeNull(), { timeout: 15_000 });
    return { ...hook, visibleWidths, waitForThumbnails };
}

test('a large grid shows a coarse preview before its pattern', async () => {
    const { visibleWidths, waitForThumbnails } = renderPreviewPatterns(200);

    await waitForThumbnails();

    expect([...visibleWidths]).toEqual([undefined, 87, 200]);
});

test('a changed size never shows the stale result', async () => {
    const { rerender, visibleWidths, waitForThumbnails } = renderPreviewPatterns(200);

    rerender(createDraft(10));
    await waitForThumbnails();

    expect([...visibleWidths]).toEqual([undefined, 10]);
});

test('unmounting aborts the coarse preview and the three preset conversions', async () => {
    const conversionSpy = jest.spyOn(coarsePattern, 'generateCoarsePattern');
    const { unmount, waitForThumbnails } = renderPreviewPatterns(200);
    await waitForThumbnails();

    unmount();

    expect(conversionSpy.mock.calls.map(([, , { signal }]) => signal?.aborted)).toEqual([true, true, true, true]);
});
