import { z } from 'zod';
import { PROJECT_IMAGE_FIELDS, projectSchema } from '../../core/project/projectSchema.js';

/*
 * Revision N of a project is these files in its directory, plus the images that the manifest names:
 *
 *   cells-N.bin      one little-endian uint16 per cell, row by row
 *   progress-N.bin   one byte per cell
 *   mask-N.bin       one byte per pixel of the subject mask, when there is one
 *   manifest-N.json  { version, project }, where `project` has every field but those three arrays
 */

const FORMAT_VERSION = 1;
const MANIFEST_NAME_PATTERN = /^manifest-(\d+)\.json$/;

const manifestSchema = z.object({ version: z.literal(FORMAT_VERSION), project: z.looseObject({}) });

// Omits the project schema's pass over all cells, which is too slow for every autosave. The session keeps cells valid.
const projectFieldsSchema = z.object(projectSchema.shape);

export function getManifestName(revisionNumber) {
    return `manifest-${revisionNumber}.json`;
}

function getDataFileNames(revisionNumber) {
    return {
        cells: `cells-${revisionNumber}.bin`,
        progress: `progress-${revisionNumber}.bin`,
        mask: `mask-${revisionNumber}.bin`,
    };
}

/** Returns the numbers of the revisions that have a manifest among `fileNames`, newest first. */
export function parseRevisionNumbers(fileNames) {
    return fileNames
        .map((fileName) => MANIFEST_NAME_PATTERN.exec(fileName))
        .filter(Boolean)
        .map((match) => Number(match[1]))
        .sort((a, b) => b - a);
}

/** Returns `{ number, fileNames }`, where `fileNames` are all the files that the revision may use. */
export function describeRevision(project, revisionNumber) {
    const imageNames = PROJECT_IMAGE_FIELDS.map((field) => project[field]).filter(Boolean);
    const dataFileNames = Object.values(getDataFileNames(revisionNumber));
    return { number: revisionNumber, fileNames: [getManifestName(revisionNumber), ...dataFileNames, ...imageNames] };
}

/** Writes the manifest last, so a revision with a complete manifest has complete data files. */
export function writeRevision(fileStore, directoryUri, revisionNumber, project) {
    const { cells, progress, conversionOptions, ...fields } = projectFieldsSchema.parse(project);
    const { subjectMask } = conversionOptions;
    const maskSize = subjectMask && { width: subjectMask.width, height: subjectMask.height };
    const manifest = {
        version: FORMAT_VERSION,
        project: { ...fields, conversionOptions: { ...conversionOptions, subjectMask: maskSize } },
    };

    const fileNames = getDataFileNames(revisionNumber);
    fileStore.writeBytes(directoryUri + fileNames.cells, new Uint8Array(cells.slice().buffer));
    fileStore.writeBytes(directoryUri + fileNames.progress, progress);
    if (subjectMask) {
        fileStore.writeBytes(directoryUri + fileNames.mask, subjectMask.data);
    }
    fileStore.writeText(directoryUri + getManifestName(revisionNumber), JSON.stringify(manifest));
}

/** Returns the project. Rejects when a file of the revision is missing, truncated or invalid. */
export async function readRevision(fileStore, directoryUri, revisionNumber) {
    const manifestText = await fileStore.readText(directoryUri + getManifestName(revisionNumber));
    const { project } = manifestSchema.parse(JSON.parse(manifestText));

    const fileNames = getDataFileNames(revisionNumber);
    const cellBytes = await fileStore.readBytes(directoryUri + fileNames.cells);
    project.cells = new Uint16Array(cellBytes.slice().buffer);
    project.progress = await fileStore.readBytes(directoryUri + fileNames.progress);
    if (project.conversionOptions?.subjectMask) {
        project.conversionOptions.subjectMask.data = await fileStore.readBytes(directoryUri + fileNames.mask);
    }
    return projectSchema.parse(project);
}
