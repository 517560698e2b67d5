/** A midi pegboard. */
export const DEFAULT_BOARD = { boardW: 29, boardH: 29, pegPitchMm: 5 };

export const DEFAULT_SECONDS_PER_BEAD = 4;
