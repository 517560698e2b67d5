import { planImages } from '../../src/core/chartExport/png/planImages.js';
import { createLocalization } from '../../src/locales/createLocalization.js';
import { encodeExportImage } from '../../src/rendering/export/encodeExportImage.js';
import { loadChartFonts } from '../../src/rendering/export/loadChartFonts.js';
import { createTestServices } from './createTestServices.js';

/** Returns the PNG bytes of the coded chart that Export makes of `project`, or of its board at `boardIndex`. */
export async function renderChartPng(project, { boardIndex = null } = {}) {
    const localization = createLocalization('en');
    const plan = planImages(project, { localization, style: 'chart', isWholePattern: boardIndex === null, boardIndex });
    return encodeExportImage(plan, 0, { fonts: await loadChartFonts(createTestServices().assetLoader) });
}
