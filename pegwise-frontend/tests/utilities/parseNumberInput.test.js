import { GRID_SIZE_RANGE, OWNED_COUNT_RANGE, PEG_PITCH_MM_RANGE } from '../../src/core/project/limits.js';
import { parseNumberInput } from '../../src/utilities/parseNumberInput.js';

test.each(['58', ' 58 ', '５８', '\u3000５８\u00a0', '058'])('%j is the grid size 58', (text) => {
    expect(parseNumberInput(text, GRID_SIZE_RANGE)).toBe(58);
});

test.each(['0', '601', '2.5', '2,5', '', ' ', '-5', '1e2', '0x10', '5 8', 'abc'])('%j is not a grid size', (text) => {
    expect(parseNumberInput(text, GRID_SIZE_RANGE)).toBeNull();
});

test.each(['1000', '1,000', '1 000', '１，０００'])('%j is the quantity 1000', (text) => {
    expect(parseNumberInput(text, OWNED_COUNT_RANGE)).toBe(1000);
});

test.each(['2.69', '2,69', '２．６９', '2。69'])('%j is the pitch 2.69', (text) => {
    expect(parseNumberInput(text, PEG_PITCH_MM_RANGE)).toBe(2.69);
});
