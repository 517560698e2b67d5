import { PDFDocument } from 'pdf-lib/cjs/index.js';
import { createChartPdf } from '../../../../src/core/chartExport/pdf/createChartPdf.js';
import { planPdf } from '../../../../src/core/chartExport/pdf/planPdf.js';
import { createLocalization } from '../../../../src/locales/createLocalization.js';
import { createDenseProject } from '../../../support/createDenseProject.js';

function planProject(fields, options) {
    return planPdf(createDenseProject(fields), { localization: createLocalization('en'), paperSize: 'a4', ...options });
}

/** Returns a `printHtml` whose sheets are as many points wide as their page number. */
function createPrinter({ hasExtraSheets = false } = {}) {
    return jest.fn(async ({ html }) => {
        const pdf = await PDFDocument.create();
        for (const [, pageNumber] of html.matchAll(/Page (\d+) of/g)) {
            pdf.addPage([Number(pageNumber), 100]);
            if (hasExtraSheets) {
                pdf.addPage();
            }
        }
        return pdf.save();
    });
}

async function listPageNumbers(bytes) {
    return (await PDFDocument.load(bytes)).getPages().map((page) => page.getWidth());
}

test('a long PDF is printed in several parts', async () => {
    const printHtml = createPrinter();

    await createChartPdf(planProject({ size: 145 }), { printHtml });

    expect(printHtml.mock.calls.length).toBeGreaterThan(1);
});

test('the parts are merged in page order', async () => {
    const bytes = await createChartPdf(planProject({ size: 145 }), { printHtml: createPrinter() });

    expect(await listPageNumbers(bytes)).toEqual(Array.from({ length: 26 }, (_, pageIndex) => pageIndex + 1));
});

test('a blank sheet that the print engine adds after each page is dropped', async () => {
    const printHtml = createPrinter({ hasExtraSheets: true });

    const bytes = await createChartPdf(planProject({ size: 30 }), { printHtml });

    expect(await listPageNumbers(bytes)).toEqual([1, 2, 3, 4, 5]);
});

test('the densest pages keep every print call under 5 MB', async () => {
    const printHtml = createPrinter();
    const plan = planProject(
        { size: 200, colorCount: 291, boardW: 100, boardH: 100, pegPitchMm: 1 },
        { isActualSize: true },
    );

    await createChartPdf(plan, { printHtml });

    const byteCounts = printHtml.mock.calls.map(([{ html }]) => Buffer.byteLength(html));
    expect(Math.max(...byteCounts)).toBeLessThan(5_000_000);
});

test('an abort during a print call stops before the next one', async () => {
    const controller = new AbortController();
    const printHtml = jest.fn(async () => controller.abort());

    const result = createChartPdf(planProject({ size: 145 }), { printHtml, signal: controller.signal });

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
    expect(printHtml).toHaveBeenCalledTimes(1);
});

test('the PDF asks viewers not to scale it when printing', async () => {
    const bytes = await createChartPdf(planProject({ size: 2 }), { printHtml: createPrinter() });

    const { catalog } = await PDFDocument.load(bytes);
    expect(catalog.getViewerPreferences().getPrintScaling()).toBe('None');
});
