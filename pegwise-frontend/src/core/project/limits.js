/** The inclusive range of each number that a user enters. Forms and schemas both read it from here. */
export const GRID_SIZE_RANGE = { min: 1, max: 600 };
export const BOARD_SIZE_RANGE = { min: 1, max: 100 };
export const PEG_PITCH_MM_RANGE = { min: 1, max: 15, isDecimal: true };
export const SECONDS_PER_BEAD_RANGE = { min: 0.5, max: 60, isDecimal: true };
export const OWNED_COUNT_RANGE = { min: 0, max: 999_999 };
export const BAG_SIZE_RANGE = { min: 1, max: 99_999 };

export const MAX_PROJECT_NAME_LENGTH = 80;
