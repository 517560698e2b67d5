import { z } from 'zod';
import { BRANDS } from '../core/catalog/brands.js';
import { createRangeSchema } from '../core/project/createRangeSchema.js';
import {
    BAG_SIZE_RANGE,
    BOARD_SIZE_RANGE,
    PEG_PITCH_MM_RANGE,
    SECONDS_PER_BEAD_RANGE,
} from '../core/project/limits.js';
import { createValueRepository } from './createValueRepository.js';

/** Stores only the settings that the user has changed. */
export const settingsRepository = createValueRepository({
    key: 'settings',
    version: 1,
    schema: z
        .object({
            language: z.enum(['en', 'zh-Hans']),
            brandId: z.enum(BRANDS.map(({ id }) => id)),
            boardW: createRangeSchema(BOARD_SIZE_RANGE),
            boardH: createRangeSchema(BOARD_SIZE_RANGE),
            pegPitchMm: createRangeSchema(PEG_PITCH_MM_RANGE),
            secondsPerBead: createRangeSchema(SECONDS_PER_BEAD_RANGE),
            isHapticsEnabled: z.boolean(),
            keepScreenOn: z.boolean(),
            presetId: z.string(),
            bagSize: createRangeSchema(BAG_SIZE_RANGE),
            paperSize: z.enum(['a4', 'letter']),
            checkRulerMm: z.number().positive(),
        })
        .partial(),
    createDefaultValue: () => ({}),
});
