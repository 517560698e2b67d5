import { DEFAULT_BOARD } from '../project/defaults.js';

/**
 * Common pegboards. `pegPitchMm` is the distance between peg centers, which exceeds a mini bead's 2.6 mm diameter.
 * An unconfirmed pitch is that of the confirmed board with the nearest peg count.
 */
export const BOARD_PROFILES = [
    { id: 'midi29', ...DEFAULT_BOARD, isPitchConfirmed: true },
    { id: 'perlerMini56', boardW: 56, boardH: 56, pegPitchMm: 2.69, isPitchConfirmed: true },
    { id: 'artkalMini50', boardW: 50, boardH: 50, pegPitchMm: 2.81, isPitchConfirmed: true },
    { id: 'mini52', boardW: 52, boardH: 52, pegPitchMm: 2.81, isPitchConfirmed: false },
    { id: 'mini57', boardW: 57, boardH: 57, pegPitchMm: 2.69, isPitchConfirmed: false },
];

/** Returns the profile with these peg counts, or `null` for a custom board. A corrected pitch keeps the profile. */
export function findBoardProfile({ boardW, boardH }) {
    return BOARD_PROFILES.find((profile) => profile.boardW === boardW && profile.boardH === boardH) ?? null;
}
