import { z } from 'zod';
import { importedProjectSchema } from './importedProjectSchema.js';
import { ProjectFileError } from './ProjectFileError.js';
import {
    binaryFieldsCodec,
    IMAGE_KEYS_BY_FIELD,
    LOCAL_FIELD_DEFAULTS,
    PROJECT_FILE_FORMAT,
    PROJECT_FILE_VERSION,
} from './projectFileFormat.js';

// Each prefix is the base64 of the format's signature bytes.
const IMAGE_FORMATS = [
    { extension: 'jpg', base64Prefix: '/9j/' },
    { extension: 'png', base64Prefix: 'iVBORw0KGgo' },
];

const headerSchema = z.object({ format: z.literal(PROJECT_FILE_FORMAT), version: z.int().min(1) });

// Some JSON formatters rewrite a timestamp with their own time zone's offset.
const timestampSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());

const imageSchema = z
    .base64()
    .transform((base64) => ({
        base64,
        extension: IMAGE_FORMATS.find(({ base64Prefix }) => base64.startsWith(base64Prefix))?.extension,
    }))
    .refine(({ extension }) => extension !== undefined, 'image must be a JPEG or a PNG');

const bodySchema = z
    .object({
        project: binaryFieldsCodec.extend({
            createdAt: timestampSchema,
            updatedAt: timestampSchema,
            hasPaidCartoon: z.boolean().default(false),
        }),
        images: z.object(
            Object.fromEntries(Object.values(IMAGE_KEYS_BY_FIELD).map((key) => [key, imageSchema.nullable()])),
        ),
    })
    .refine(
        ({ project, images }) => project.origin !== 'image' || (images.source && images.cropped),
        'images.source and images.cropped are required when project.origin is "image"',
    );

function parseValue(schema, value) {
    const result = schema.safeParse(value);
    if (!result.success) {
        throw new ProjectFileError('unrecognized', z.prettifyError(result.error), { cause: result.error });
    }
    return result.data;
}

/**
 * Validates `content`, the JSON value of a project file, and returns `{ project, images }` or throws a
 * `ProjectFileError`. The project has `projectId` and no image file names. `images` maps each image field that the file
 * fills to `{ base64, extension }`, so no path or id from the file reaches storage.
 */
export function decodeProjectFile(content, projectId) {
    const { version } = parseValue(headerSchema, content);
    if (version > PROJECT_FILE_VERSION) {
        const message = `version must be at most ${PROJECT_FILE_VERSION}, received ${version}`;
        throw new ProjectFileError('newerVersion', message);
    }

    const body = parseValue(bodySchema, content);
    const imageEntries = Object.entries(IMAGE_KEYS_BY_FIELD).map(([field, key]) => [field, body.images[key]]);
    // Any job id marks the cartoon as paid for. `projectId` is new, so it matches no open hold in the wallet.
    const cartoonJobId = body.project.hasPaidCartoon && body.images.cartoon ? projectId : null;
    const localFields = { ...LOCAL_FIELD_DEFAULTS, id: projectId, cartoonJobId };
    return {
        project: parseValue(importedProjectSchema, { ...body.project, ...localFields }),
        images: Object.fromEntries(imageEntries.filter(([, image]) => image !== null)),
    };
}
