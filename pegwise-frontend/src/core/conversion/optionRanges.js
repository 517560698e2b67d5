export const MIN_COLOR_LIMIT = 2;
export const SAMPLING_MODES = ['average', 'dominant'];

export const NEUTRAL_TONE = { brightness: 0, contrast: 0, saturation: 0 };
export const TONE_NAMES = Object.keys(NEUTRAL_TONE);
export const TONE_RANGE = { min: -1, max: 1 };
