import { GRID_SIZE_RANGE } from '../project/limits.js';
import { MIN_COLOR_LIMIT, SAMPLING_MODES, TONE_NAMES, TONE_RANGE } from './optionRanges.js';

const FIT_MODES = ['proportion', 'fit', 'stretch'];
const RGBA_CHANNEL_COUNT = 4;

function assertInteger(name, value, { min, max = Infinity }) {
    if (!Number.isInteger(value) || value < min || value > max) {
        const range = max === Infinity ? `of at least ${min}` : `from ${min} to ${max}`;
        throw new RangeError(`${name} must be an integer ${range}, received ${value}`);
    }
}

function assertNumber(name, value, { min, max }) {
    if (!Number.isFinite(value) || value < min || value > max) {
        throw new RangeError(`${name} must be a number from ${min} to ${max}, received ${value}`);
    }
}

function assertOneOf(name, value, allowedValues) {
    if (!allowedValues.includes(value)) {
        throw new RangeError(`${name} must be one of ${allowedValues.join(', ')}, received ${value}`);
    }
}

function assertValidBitmap(name, { width, height, data }, channelCount) {
    assertInteger(`${name}.width`, width, { min: 1 });
    assertInteger(`${name}.height`, height, { min: 1 });
    const expectedLength = width * height * channelCount;
    if (data?.length !== expectedLength) {
        throw new RangeError(`${name}.data must have ${expectedLength} bytes, received ${data?.length}`);
    }
}

export function assertValidImage(image) {
    assertValidBitmap('image', image, RGBA_CHANNEL_COUNT);
}

/** Throws a `RangeError` that names the first invalid option of `generatePattern`. */
export function assertValidOptions(options) {
    assertInteger('widthCells', options.widthCells, GRID_SIZE_RANGE);
    assertInteger('heightCells', options.heightCells, GRID_SIZE_RANGE);
    assertOneOf('fitMode', options.fitMode, FIT_MODES);
    assertInteger('candidateColors.length', options.candidateColors?.length, { min: 1 });
    assertInteger('colorLimit', options.colorLimit ?? MIN_COLOR_LIMIT, { min: MIN_COLOR_LIMIT });
    assertOneOf('samplingMode', options.samplingMode ?? 'average', SAMPLING_MODES);
    assertNumber('ditherStrength', options.ditherStrength ?? 0, { min: 0, max: 1 });
    for (const name of TONE_NAMES) {
        assertNumber(`toneAdjustments.${name}`, options.toneAdjustments?.[name] ?? 0, TONE_RANGE);
    }
    if (options.subjectMask) {
        assertValidBitmap('subjectMask', options.subjectMask, 1);
    }
}
