import { createLocalization } from '../../src/locales/createLocalization.js';
import { formatDuration } from '../../src/utilities/formatDuration.js';

test.each([
    [4, '1 min'],
    [2220, '37 min'],
    [3599, '1 h'],
    [12_000, '3 h 20 min'],
])('%i seconds read as %s', (seconds, expected) => {
    expect(formatDuration(seconds, createLocalization('en').getText)).toBe(expected);
});
