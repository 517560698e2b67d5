import { z } from 'zod';
import { MIN_COLOR_LIMIT, SAMPLING_MODES, TONE_RANGE } from '../conversion/optionRanges.js';
import { createRangeSchema } from './createRangeSchema.js';
import {
    BOARD_SIZE_RANGE,
    GRID_SIZE_RANGE,
    MAX_PROJECT_NAME_LENGTH,
    PEG_PITCH_MM_RANGE,
    SECONDS_PER_BEAD_RANGE,
} from './limits.js';

/** The fields that hold the name of an image file in the project's directory, or `null`. */
export const PROJECT_IMAGE_FIELDS = ['sourceUri', 'croppedUri', 'cartoonUri', 'finishedPhotoUri'];

const fractionSchema = z.number().min(0).max(1);
const toneSchema = z.number().min(TONE_RANGE.min).max(TONE_RANGE.max);

// A file name has no separator and no leading dot, so it cannot address a file outside the project's directory.
const imageFileNameSchema = z
    .string()
    .regex(/^[\w-]+\.\w+$/)
    .nullable();

const paletteColorSchema = z.object({
    brandId: z.string().min(1),
    code: z.string().min(1).max(20),
    label: z.string().min(1).max(6),
    name: z.string().max(80),
    hex: z.string().regex(/^#[0-9A-F]{6}$/i),
    lab: z.tuple([z.number(), z.number(), z.number()]),
    finish: z.enum(['solid', 'translucent', 'glow', 'pearl', 'glitter', 'metallic', 'neon', 'uv', 'thermal']),
});

// Applied to the source image in this order: rotation, flips, crop.
const imageAdjustmentsSchema = z.object({
    quarterTurnCount: z.int().min(0).max(3),
    isFlippedHorizontally: z.boolean(),
    isFlippedVertically: z.boolean(),
    cropRect: z.object({ x: fractionSchema, y: fractionSchema, width: fractionSchema, height: fractionSchema }),
});

const maskStrokeSchema = z.object({
    mode: z.enum(['keep', 'remove']),
    radius: fractionSchema,
    points: z.array(z.object({ x: fractionSchema, y: fractionSchema })).min(1),
});

const subjectMaskSchema = z
    .object({ width: z.int().positive(), height: z.int().positive(), data: z.instanceof(Uint8Array) })
    .refine(({ width, height, data }) => data.length === width * height, 'data.length must equal width * height');

const conversionOptionsSchema = z
    .object({
        presetId: z.string(),
        colorLimit: z.int().min(MIN_COLOR_LIMIT),
        lockedCodes: z.array(z.string()),
        excludedCodes: z.array(z.string()),
        // Present while "Use only beads I own" is on: the codes that were in stock at the last conversion.
        ownedCodes: z.array(z.string()),
        shouldMergeIsolatedCells: z.boolean(),
        shouldPreserveHue: z.boolean(),
        shouldSharpenEdges: z.boolean(),
        samplingMode: z.enum(SAMPLING_MODES),
        ditherStrength: fractionSchema,
        toneAdjustments: z.object({ brightness: toneSchema, contrast: toneSchema, saturation: toneSchema }),
        subjectMask: subjectMaskSchema,
        maskStrokes: z.array(maskStrokeSchema),
    })
    .partial();

function hasValidCells({ widthCells, heightCells, cells, progress, palette }) {
    const cellCount = widthCells * heightCells;
    if (cells.length !== cellCount || progress.length !== cellCount) {
        return false;
    }
    const colorCount = palette.length;
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
        const cellValue = cells[cellIndex];
        const maxMark = cellValue === 0 ? 0 : 1;
        if (cellValue > colorCount || progress[cellIndex] > maxMark) {
            return false;
        }
    }
    return true;
}

/** A project in memory. Storage and the project file decode their data, then validate it with this schema. */
export const projectSchema = z
    .object({
        id: z.string().regex(/^[\w-]+$/),
        name: z.string().min(1).max(MAX_PROJECT_NAME_LENGTH),
        createdAt: z.iso.datetime(),
        updatedAt: z.iso.datetime(),
        isSample: z.boolean(),
        origin: z.enum(['image', 'chart', 'blank']),

        widthCells: createRangeSchema(GRID_SIZE_RANGE),
        heightCells: createRangeSchema(GRID_SIZE_RANGE),
        cells: z.instanceof(Uint16Array),
        palette: z.array(paletteColorSchema),
        brandId: z.string().min(1),
        kitId: z.string().min(1),
        hasManualEdits: z.boolean(),

        sourceUri: imageFileNameSchema,
        croppedUri: imageFileNameSchema,
        cartoonUri: imageFileNameSchema,
        finishedPhotoUri: imageFileNameSchema,
        cartoonJobId: z.string().nullable(),
        imageAdjustments: imageAdjustmentsSchema.nullable(),
        fitMode: z.enum(['proportion', 'fit']),
        conversionOptions: conversionOptionsSchema,

        boardW: createRangeSchema(BOARD_SIZE_RANGE),
        boardH: createRangeSchema(BOARD_SIZE_RANGE),
        pegPitchMm: createRangeSchema(PEG_PITCH_MM_RANGE),
        isMirrored: z.boolean(),
        progress: z.instanceof(Uint8Array),
        secondsPerBead: createRangeSchema(SECONDS_PER_BEAD_RANGE),
        buildPosition: z
            .object({
                boardIndex: z.int().min(0),
                colorCode: z.string().nullable(),
                rowIndex: z.int().min(0).nullable(),
            })
            .nullable(),
        hasDeductedInventory: z.boolean(),
    })
    .refine(
        hasValidCells,
        'cells and progress must have widthCells * heightCells values, cells must index palette, and progress must be 0 or 1 on a bead and 0 elsewhere',
    );
