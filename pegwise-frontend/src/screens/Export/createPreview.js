import { measureImage } from '../../core/chartExport/png/planImages.js';
import { encodeExportImage } from '../../rendering/export/encodeExportImage.js';
import { encodePdfPage } from '../../rendering/export/encodePdfPage.js';

function createPdfPreview(plan) {
    return {
        pageCount: plan.pages.length,
        aspectRatio: plan.paper.width / plan.paper.height,
        summary: plan.localization.getText('export.pageCount', { count: plan.pages.length }),
        encodePage: (pageIndex, options) => encodePdfPage(plan, pageIndex, options),
    };
}

function createPngPreview(plan) {
    const { getText } = plan.localization;
    const { width, height } = measureImage(plan, 0);
    const pageCount = plan.regions.length;
    return {
        pageCount,
        aspectRatio: width / height,
        summary:
            pageCount > 1
                ? getText('export.archiveSummary', { total: pageCount })
                : getText('export.imageSize', { width, height }),
        encodePage: (pageIndex, options) => encodeExportImage(plan, pageIndex, options),
    };
}

/** Returns `{ pageCount, aspectRatio, summary, encodePage }` for the pages or images that `plan` exports. */
export function createPreview(format, plan) {
    return format === 'pdf' ? createPdfPreview(plan) : createPngPreview(plan);
}
