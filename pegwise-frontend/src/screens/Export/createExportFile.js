import { createFileName } from '../../core/chartExport/createFileName.js';
import { createChartPdf } from '../../core/chartExport/pdf/createChartPdf.js';
import { createImageArchive } from '../../core/chartExport/png/createImageArchive.js';
import { getImageFileName } from '../../core/chartExport/png/getImageFileName.js';
import { PROJECT_FILE_SUFFIX } from '../../core/project/projectFile/projectFileFormat.js';
import { serializeProjectFile } from '../../core/project/projectFile/serializeProjectFile.js';
import { encodeExportImage } from '../../rendering/export/encodeExportImage.js';
import { loadChartFonts } from '../../rendering/export/loadChartFonts.js';

const FILE_TYPES = {
    pdf: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
    png: { mimeType: 'image/png', uti: 'public.png' },
    zip: { mimeType: 'application/zip', uti: 'public.zip-archive' },
    json: { mimeType: 'application/json', uti: 'public.json' },
};

async function createPdfFile({ plan, services: { fileStore, printing } }, taskOptions) {
    async function printHtml(printOptions) {
        const uri = await printing.printToFile(printOptions);
        return fileStore.readBytes(uri).finally(() => fileStore.deleteFile(uri));
    }

    const bytes = await createChartPdf(plan, { printHtml, ...taskOptions });
    return { name: createFileName(plan.project.name, '.pdf'), type: FILE_TYPES.pdf, bytes };
}

async function createImageFile({ plan, services: { assetLoader } }, { signal, onProgress }) {
    const fonts = await loadChartFonts(assetLoader);
    if (plan.regions.length === 1) {
        const bytes = await encodeExportImage(plan, 0, { fonts, signal, onProgress });
        return { name: getImageFileName(plan, 0), type: FILE_TYPES.png, bytes };
    }
    const encodeImage = (imageIndex) => encodeExportImage(plan, imageIndex, { fonts, signal });
    const bytes = await createImageArchive(plan, { encodeImage, signal, onProgress });
    return { name: createFileName(plan.project.name, `-${plan.style}.zip`), type: FILE_TYPES.zip, bytes };
}

async function createProjectFile({ project, imageUris, services: { fileStore } }, { onProgress }) {
    const imageEntries = Object.entries(imageUris);
    const base64ByField = {};
    for (const [imageIndex, [field, uri]] of imageEntries.entries()) {
        onProgress((imageIndex + 1) / (imageEntries.length + 1));
        base64ByField[field] = await fileStore.readBase64(uri);
    }
    const text = serializeProjectFile(project, base64ByField);
    return { name: createFileName(project.name, PROJECT_FILE_SUFFIX), type: FILE_TYPES.json, text };
}

const FILE_FACTORIES = { pdf: createPdfFile, png: createImageFile, projectFile: createProjectFile };

/** Resolves to `{ name, type }` with the file's `bytes` or `text`. `taskOptions` is `{ signal, onProgress }`. */
export function createExportFile({ format, ...source }, taskOptions) {
    return FILE_FACTORIES[format](source, taskOptions);
}
