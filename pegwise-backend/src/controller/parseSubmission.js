import sharp from 'sharp';
import { z } from 'zod';
import { DEFAULT_OPTIONS, DETAIL_SCALES, OUTLINE_WEIGHTS, STYLES, TIERS } from '../config/cartoonOptions.js';
import { IMAGE_FORMATS, MAX_GRID_SIZE, MAX_IMAGE_PIXELS } from '../config/limits.js';
import { RequestError } from '../service/RequestError.js';

const parametersSchema = z.object({
    style: z.enum(STYLES),
    tier: z.enum(Object.keys(TIERS)),
    detail: z.enum(Object.keys(DETAIL_SCALES)).default(DEFAULT_OPTIONS.detail),
    outlines: z.enum(Object.keys(OUTLINE_WEIGHTS)).default(DEFAULT_OPTIONS.outlines),
    shouldCutOutSubject: z.stringbool().default(DEFAULT_OPTIONS.shouldCutOutSubject),
    gridSize: z.coerce.number().int().min(1).max(MAX_GRID_SIZE).default(DEFAULT_OPTIONS.gridSize),
});

function parseParameters(fields) {
    const { data: parameters, error } = parametersSchema.safeParse(fields);
    if (error) {
        const [{ path, message }] = error.issues;
        throw new RequestError(400, path[0], `${path[0]}: ${message}`);
    }
    const unavailableName = TIERS.premium.optionNames.find(
        (name) => parameters[name] !== DEFAULT_OPTIONS[name] && !TIERS[parameters.tier].optionNames.includes(name),
    );
    if (unavailableName) {
        throw new RequestError(400, unavailableName, `${unavailableName} is not adjustable in tier ${parameters.tier}`);
    }
    return parameters;
}

/** Reads only the image's header, on the thread pool. */
async function validateImage(imageBytes) {
    if (!imageBytes?.length) {
        throw new RequestError(400, 'image', 'image must be a file that is not empty');
    }
    const formatError = new RequestError(415, 'image', `image must be one of ${IMAGE_FORMATS.join(', ')}`);
    const { format, width, height } = await sharp(imageBytes, { limitInputPixels: false })
        .metadata()
        .catch(() => Promise.reject(formatError));
    if (!IMAGE_FORMATS.includes(format)) {
        throw formatError;
    }
    if (width * height > MAX_IMAGE_PIXELS) {
        throw new RequestError(
            413,
            'image',
            `image must have at most ${MAX_IMAGE_PIXELS} pixels, received ${width * height}`,
        );
    }
}

/** Returns `{ idempotencyKey, parameters, imageBytes }` for a multipart request, or throws a `RequestError`. */
export async function parseSubmission(request) {
    const parameters = parseParameters({ ...request.body });
    const imageBytes = request.file?.buffer;
    await validateImage(imageBytes);
    return { idempotencyKey: request.get('Idempotency-Key'), parameters, imageBytes };
}
