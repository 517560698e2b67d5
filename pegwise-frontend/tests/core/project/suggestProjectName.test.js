import { suggestProjectName } from '../../../src/core/project/suggestProjectName.js';

test.each([
    ['purple-octopus_chart.png', 'Purple octopus chart'],
    ['Hot-air balloon', 'Hot-air balloon'],
    ['Christmas 2026.JPG', 'Christmas 2026'],
    ['小猫.webp', '小猫'],
])('suggestProjectName turns "%s" into "%s"', (fileName, expectedName) => {
    expect(suggestProjectName(fileName)).toBe(expectedName);
});

test.each([
    'IMG_0042.HEIC',
    'PXL_20260314_091502.jpg',
    'Screenshot 2026-03-14 at 9.15.02.png',
    'c3a9f1b07be24d6e.jpg',
    'download (2).png',
    '.png',
])('suggestProjectName returns null for the generated name "%s"', (fileName) => {
    expect(suggestProjectName(fileName)).toBeNull();
});
