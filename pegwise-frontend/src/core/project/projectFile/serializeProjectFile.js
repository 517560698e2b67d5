import { decodeProjectFile } from './decodeProjectFile.js';
import {
    assertProjectFileSize,
    binaryFieldsCodec,
    IMAGE_KEYS_BY_FIELD,
    LOCAL_FIELD_DEFAULTS,
    PROJECT_FILE_FORMAT,
    PROJECT_FILE_VERSION,
} from './projectFileFormat.js';

// One character outside ASCII would make Hermes store the whole file, images included, at two bytes per character.
function stringifyAsAscii(value) {
    return JSON.stringify(value).replace(
        /[\u0080-\uffff]/g,
        (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
}

function omitLocalFields(project) {
    return Object.fromEntries(
        Object.entries(project).filter(([field]) => field !== 'id' && !(field in LOCAL_FIELD_DEFAULTS)),
    );
}

/**
 * Returns the ASCII text of the project file for `project`. `base64ByField` maps each image field that the project fills
 * to that image. Throws the `ProjectFileError` that an import of the result would throw.
 */
export function serializeProjectFile(project, base64ByField) {
    const imageEntries = Object.entries(IMAGE_KEYS_BY_FIELD).map(([field, key]) => [key, base64ByField[field] ?? null]);
    const content = {
        format: PROJECT_FILE_FORMAT,
        version: PROJECT_FILE_VERSION,
        project: binaryFieldsCodec.encode({
            ...omitLocalFields(project),
            hasPaidCartoon: project.cartoonJobId !== null,
        }),
        images: Object.fromEntries(imageEntries),
    };
    decodeProjectFile(content, project.id);

    // Base64 needs no escapes, so the images skip the two passes of stringifyAsAscii.
    const imageMembers = imageEntries.map(([key, base64]) => (base64 ? `"${key}":"${base64}"` : `"${key}":null`));
    const text =
        `{"format":"${content.format}","version":${content.version},` +
        `"project":${stringifyAsAscii(content.project)},"images":{${imageMembers.join(',')}}}`;
    assertProjectFileSize(text.length);
    return text;
}
