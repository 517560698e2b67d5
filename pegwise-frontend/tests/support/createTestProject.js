import { converter } from 'culori';
import { createProject } from '../../src/core/project/createProject.js';

const convertToLab = converter('lab65');

function createTestColor(code, hex) {
    const { l: lightness, a, b } = convertToLab(hex);
    return { brandId: 'mard', code, label: code, name: '', hex, lab: [lightness, a, b], finish: 'solid' };
}

/** MARD's orange, black, white and blue: cell values 1 to 4 of a test pattern. */
export const TEST_PALETTE = [
    createTestColor('A10', '#F77C31'),
    createTestColor('H7', '#000000'),
    createTestColor('H2', '#FEFFFF'),
    createTestColor('C8', '#0F54C0'),
];

/** Returns a pattern from one string per row. A digit is a cell value and `.` is an empty cell. */
export function parsePatternRows(rows) {
    const cells = Uint16Array.from(rows.join(''), (character) => (character === '.' ? 0 : Number(character)));
    return { widthCells: rows[0].length, heightCells: rows.length, cells, palette: TEST_PALETTE };
}

/** The inverse of `parsePatternRows`. */
export function formatPatternRows({ widthCells, heightCells, cells }) {
    const characters = Array.from(cells, (cellValue) => cellValue || '.');
    return Array.from({ length: heightCells }, (_, y) =>
        characters.slice(y * widthCells, (y + 1) * widthCells).join(''),
    );
}

/** Returns a project without images whose pattern is `rows` (see `parsePatternRows`). */
export function createTestProject({ rows = ['12', '1.'], ...fields } = {}) {
    return createProject({
        id: 'test-project',
        name: 'Autumn fox',
        origin: 'blank',
        brandId: 'mard',
        kitId: 'all',
        ...parsePatternRows(rows),
        ...fields,
    });
}
