import { generateProjectPattern } from '../../../src/core/conversion/generateProjectPattern.js';
import { applyPreset, PRESET_IDS } from '../../../src/core/conversion/presets.js';
import { toggleColorExclusion, toggleColorLock } from '../../../src/core/conversion/simplification/colorChoices.js';
import { parseImageRows } from './conversionFixtures.js';

function convertBlackImage(conversionOptions) {
    const project = { widthCells: 4, heightCells: 3, fitMode: 'proportion', brandId: 'mard', kitId: 'all' };
    return generateProjectPattern(parseImageRows(['K']), { ...project, conversionOptions });
}

test("generateProjectPattern keeps the project's size", async () => {
    expect(await convertBlackImage({})).toMatchObject({ widthCells: 4, heightCells: 3 });
});

test('generateProjectPattern uses no excluded color', async () => {
    expect((await convertBlackImage({ excludedCodes: ['H7'] })).palette).toMatchObject([{ code: 'H16' }]);
});

test('generateProjectPattern uses only owned colors when they are given', async () => {
    expect((await convertBlackImage({ ownedCodes: ['C8', 'H2'] })).palette).toMatchObject([{ code: 'C8' }]);
});

test("applyPreset replaces the style options and keeps the user's choice of beads", () => {
    const options = applyPreset({ colorLimit: 8, excludedCodes: ['H7'] }, PRESET_IDS.trueToPhoto);

    expect(options).toEqual({ presetId: 'trueToPhoto', excludedCodes: ['H7'] });
});

test('toggleColorLock raises a color limit that has no room for the color', () => {
    expect(toggleColorLock({ colorLimit: 2, lockedCodes: ['A1', 'A2'] }, 'A3').colorLimit).toBe(3);
});

test('toggleColorLock ends the exclusion of the color', () => {
    expect(toggleColorLock({ excludedCodes: ['A1'] }, 'A1')).toEqual({ lockedCodes: ['A1'], excludedCodes: [] });
});

test('toggleColorExclusion unlocks the color', () => {
    expect(toggleColorExclusion({ lockedCodes: ['A1'] }, 'A1')).toEqual({ lockedCodes: [], excludedCodes: ['A1'] });
});
