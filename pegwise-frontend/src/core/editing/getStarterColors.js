import { convertHexToLab } from '../color/convertHexToLab.js';
import { createColorMatcher } from '../color/createColorMatcher.js';

const STARTER_HEXES = {
    red: '#E02A30',
    black: '#111111',
    white: '#FFFFFF',
    yellow: '#FBDC30',
    green: '#35B04A',
    blue: '#1C6FD4',
    orange: '#F77C31',
    pink: '#F9A0C0',
    purple: '#8450B8',
    brown: '#7D4A2C',
};

/** Returns the nearest of `candidateColors` to each of ten basic colors. */
export function getStarterColors(candidateColors) {
    const { findNearestIndex } = createColorMatcher(candidateColors);
    return Object.values(STARTER_HEXES).map((hex) => candidateColors[findNearestIndex(convertHexToLab(hex))]);
}
