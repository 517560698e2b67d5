import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { createChartPdf } from 'pegwise-frontend/src/core/chartExport/pdf/createChartPdf.js';
import { planPdf } from 'pegwise-frontend/src/core/chartExport/pdf/planPdf.js';

// Node cannot load the module directly, because it imports JSON files without an import attribute.
async function importLocalization() {
    const modulePath = fileURLToPath(import.meta.resolve('pegwise-frontend/src/locales/createLocalization.js'));
    const { outputFiles } = await build({ entryPoints: [modulePath], bundle: true, format: 'esm', write: false });
    return import(`data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`);
}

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
