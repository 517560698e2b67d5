import { searchColors } from '../../../src/core/catalog/searchColors.js';

const COLORS = [
    { code: 'A30', label: 'A30', name: '' },
    { code: 'A03', label: 'A03', name: '' },
    { code: '80-19008', label: '08', name: 'Dark Blue' },
];

test.each([
    ['a3', ['A03', 'A30']],
    [' Ａ０３ ', ['A03', 'A30']],
    ['dark b', ['80-19008']],
    ['19008', ['80-19008']],
    ['z', []],
])('the query %j finds %j', (query, expectedCodes) => {
    expect(searchColors(COLORS, query).map(({ code }) => code)).toEqual(expectedCodes);
});
