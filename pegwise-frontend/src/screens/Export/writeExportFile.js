import { createFileName } from '../../core/chartExport/createFileName.js';
import { createChartPdf } from '../../core/chartExport/pdf/createChartPdf.js';
import { getImageFileName } from '../../core/chartExport/png/getImageFileName.js';
import { writeImageArchive } from '../../core/chartExport/png/writeImageArchive.js';
import { PROJECT_FILE_SUFFIX } from '../../core/project/projectFile/projectFileFormat.js';
import { assertNotAborted } from '../../core/scheduling/abortError.js';
import { encodeExportImage } from '../../rendering/export/encodeExportImage.js';
import { loadChartFonts } from '../../rendering/export/loadChartFonts.js';
import { writeProjectFile } from './writeProjectFile.js';

// A request is `{ fileKind, project, plan, imageUris, services, signal, onProgress }`.

export async function encodePng({ plan, services, signal, onProgress }, imageIndex = 0) {
    const fonts = await loadChartFonts(services.assetLoader);
    return encodeExportImage(plan, imageIndex, { fonts, signal, onProgress });
}

async function writePdf(uri, { plan, services: { fileStore, printing }, signal, onProgress }) {
    async function printHtml(printOptions) {
        const partUri = await printing.printToFile(printOptions);
        return fileStore.readBytes(partUri).finally(() => fileStore.deleteFile(partUri));
    }

    fileStore.writeBytes(uri, await createChartPdf(plan, { printHtml, signal, onProgress }));
}

async function writePng(uri, request) {
    request.services.fileStore.writeBytes(uri, await encodePng(request));
}

async function writeZip(uri, { plan, services, signal, onProgress }) {
    services.fileStore.writeText(uri, '');
    await writeImageArchive(plan, {
        encodeImage: (imageIndex) => encodePng({ plan, services, signal }, imageIndex),
        writeChunk: (chunk) => services.fileStore.appendBytes(uri, chunk),
        signal,
        onProgress,
    });
}

const FILE_KINDS = {
    pdf: {
        type: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
        getName: ({ project }) => createFileName(project.name, '.pdf'),
        writeFile: writePdf,
    },
    png: {
        type: { mimeType: 'image/png', uti: 'public.png' },
        getName: ({ plan }) => getImageFileName(plan, 0),
        writeFile: writePng,
    },
    zip: {
        type: { mimeType: 'application/zip', uti: 'public.zip-archive' },
        getName: ({ project, plan }) => createFileName(project.name, `-${plan.style}.zip`),
        writeFile: writeZip,
    },
    projectFile: {
        type: { mimeType: 'application/json', uti: 'public.json' },
        getName: ({ project }) => createFileName(project.name, PROJECT_FILE_SUFFIX),
        writeFile: writeProjectFile,
    },
};

export function getFileKind(format, plan) {
    return format === 'png' && plan?.regions.length > 1 ? 'zip' : format;
}

/** Writes the requested file in `directoryUri` and resolves to `{ uri, type }`. A failure deletes the directory. */
export async function writeExportFile(directoryUri, request) {
    const { type, getName, writeFile } = FILE_KINDS[request.fileKind];
    const uri = directoryUri + encodeURIComponent(getName(request));
    try {
        await writeFile(uri, request);
        assertNotAborted(request.signal);
        return { uri, type };
    } catch (error) {
        request.services.fileStore.deleteDirectory(directoryUri);
        throw error;
    }
}
