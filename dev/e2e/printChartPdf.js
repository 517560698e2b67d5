import { createChartPdf } from 'pegwise-frontend/src/core/chartExport/pdf/createChartPdf.js';
import { planPdf } from 'pegwise-frontend/src/core/chartExport/pdf/planPdf.js';
import { importLocalization } from '../scripts/importBundle.js';

const { createLocalization } = await importLocalization();

/** Returns the bytes of the project's PDF, printed in the Playwright `page`. Android prints with the same engine. */
export function printChartPdf(page, project, { language = 'en', paperSize = 'a4', ...options } = {}) {
    async function printHtml({ html }) {
        await page.setContent(html);
        return page.pdf({ preferCSSPageSize: true });
    }

    const plan = planPdf(project, { localization: createLocalization(language), paperSize, ...options });
    return createChartPdf(plan, { printHtml });
}
