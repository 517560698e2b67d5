import { createChartPdf } from 'pegwise-frontend/src/core/chartExport/pdf/createChartPdf.js';
import { planPdf } from 'pegwise-frontend/src/core/chartExport/pdf/planPdf.js';
import { importLocalization } from '../scripts/importBundle.js';

const { createLocalization } = await importLocalization();

/** Returns the bytes of `html` printed in the Playwright `page`. Android prints with the same engine. */
export async function printHtmlInPage(page, html) {
    await page.setContent(html);
    return new Uint8Array(await page.pdf({ preferCSSPageSize: true }));
}

/** Returns the bytes of the project's PDF, printed in the Playwright `page`. */
export function printChartPdf(
    page,
    project,
    { language = 'en', paperSize = 'a4', printHtml = ({ html }) => printHtmlInPage(page, html), ...options } = {},
) {
    const plan = planPdf(project, { localization: createLocalization(language), paperSize, ...options });
    return createChartPdf(plan, { printHtml });
}
