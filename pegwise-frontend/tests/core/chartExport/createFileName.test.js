import { createFileName } from '../../../src/core/chartExport/createFileName.js';

test.each([
    ['Autumn fox', 'Autumn-fox.pdf'],
    ['<b>猫 & "dog"</b>/..', 'b-猫-dog-b.pdf'],
    ['../../.hidden', 'hidden.pdf'],
    ['Café 100% #1?', 'Café-100-1.pdf'],
    ['❤️🦊', 'Pegwise.pdf'],
    ['CON', 'Pegwise-CON.pdf'],
])('createFileName turns %j into %j', (projectName, expectedName) => {
    expect(createFileName(projectName, '.pdf')).toBe(expectedName);
});

test('createFileName keeps the longest name within 255 bytes', () => {
    const fileName = createFileName('𠮷'.repeat(80), '-pixels-boards-000001-360000.png');

    expect(Buffer.byteLength(fileName)).toBe(232);
});
