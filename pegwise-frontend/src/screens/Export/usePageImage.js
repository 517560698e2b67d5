import { strFromU8 } from 'fflate';
import { useCallback } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAsyncTask } from '../../hooks/useAsyncTask.js';
import { loadChartFonts } from '../../rendering/export/loadChartFonts.js';

const IS_LATIN1 = true;

/** Returns the `useAsyncTask` whose value is the data URI of one page of `preview` (see createPreview.js). */
export function usePageImage(preview, pageIndex, longSidePixels) {
    const { assetLoader } = useServices();

    const renderPage = useCallback(
        async ({ signal }) => {
            const fonts = await loadChartFonts(assetLoader);
            const bytes = await preview.encodePage(pageIndex, { fonts, longSidePixels, signal });
            return `data:image/png;base64,${btoa(strFromU8(bytes, IS_LATIN1))}`;
        },
        [assetLoader, preview, pageIndex, longSidePixels],
    );
    return useAsyncTask(renderPage);
}
