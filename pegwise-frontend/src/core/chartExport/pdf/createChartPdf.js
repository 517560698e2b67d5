// The CommonJS build, because the ES module build fails to load its tslib 1.x under Metro.
import { PDFDocument, PrintScaling } from 'pdf-lib/cjs/index.js';
import { assertNotAborted } from '../../scheduling/abortError.js';
import { createScheduler } from '../../scheduling/createScheduler.js';
import { layoutPage } from './layoutPage.js';
import { formatDocument, formatPage } from './markup.js';

// A part ends with the page that takes it past this many characters. A page is under 2 MB, so a part stays under 5 MB.
const PART_LENGTH_THRESHOLD = 1_000_000;

// The share of the progress that is complete before the merged file is written.
const PRINTING_PROGRESS = 0.95;

/** Returns the markup of the consecutive pages from `firstPageIndex` that go into one print call. */
async function formatPart(plan, firstPageIndex, scheduler) {
    const pageCount = plan.pages.length;
    const pageMarkups = [];
    let partLength = 0;
    for (let pageIndex = firstPageIndex; pageIndex < pageCount && partLength < PART_LENGTH_THRESHOLD; pageIndex++) {
        const pageStage = scheduler.createStage(pageIndex / pageCount, (pageIndex + 1) / pageCount);
        await pageStage.runSteps(1, () => pageMarkups.push(formatPage(layoutPage(plan, pageIndex))));
        partLength += pageMarkups.at(-1).length;
    }
    return pageMarkups;
}

/**
 * Prints `pageMarkups` and appends one sheet for each to `mergedPdf`. When the print engine returns another number of
 * sheets, it has added a blank one or ignored a page break, so each page is printed alone and its first sheet is kept.
 */
async function appendPages(mergedPdf, pageMarkups, printPages) {
    const partPdf = await printPages(pageMarkups);
    if (pageMarkups.length === 1 || partPdf.getPageCount() === pageMarkups.length) {
        const pages = await mergedPdf.copyPages(partPdf, [...pageMarkups.keys()]);
        pages.forEach((page) => mergedPdf.addPage(page));
        return;
    }
    for (const pageMarkup of pageMarkups) {
        await appendPages(mergedPdf, [pageMarkup], printPages);
    }
}

/**
 * Returns the bytes of the PDF for `plan` (see `planPdf`). `printHtml({ html, width, height })` resolves to the bytes of
 * `html` printed on paper of that size in points. A long document is printed in parts, which are then merged.
 */
export async function createChartPdf(plan, { printHtml, signal, onProgress }) {
    const scheduler = createScheduler({ signal, onProgress }).createStage(0, PRINTING_PROGRESS);
    const paperPoints = { width: plan.paper.widthPoints, height: plan.paper.heightPoints };
    const mergedPdf = await PDFDocument.create();
    mergedPdf.setTitle(plan.project.name);
    // Asks PDF viewers to preselect 100% instead of "fit to page".
    mergedPdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);

    async function printPages(pageMarkups) {
        const partBytes = await printHtml({ html: formatDocument(plan, pageMarkups), ...paperPoints });
        assertNotAborted(signal);
        return PDFDocument.load(partBytes);
    }

    let printedPageCount = 0;
    while (printedPageCount < plan.pages.length) {
        const pageMarkups = await formatPart(plan, printedPageCount, scheduler);
        await appendPages(mergedPdf, pageMarkups, printPages);
        printedPageCount += pageMarkups.length;
    }
    return mergedPdf.save({ useObjectStreams: false });
}
