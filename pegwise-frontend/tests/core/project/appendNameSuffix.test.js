import { appendNameSuffix } from '../../../src/core/project/appendNameSuffix.js';

test('a long name is shortened to make room for the suffix', () => {
    expect(appendNameSuffix('a'.repeat(80), ' copy')).toBe(`${'a'.repeat(75)} copy`);
});

test('shortening does not split a surrogate pair', () => {
    expect(appendNameSuffix('🦊'.repeat(40), ' copy')).toBe(`${'🦊'.repeat(37)} copy`);
});
