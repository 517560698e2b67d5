export const PRESET_IDS = {
    trueToPhoto: 'trueToPhoto',
    easyToBuild: 'easyToBuild',
    flatArtwork: 'flatArtwork',
    pixelForPixel: 'pixelForPixel',
};

const PRESET_OPTIONS = {
    [PRESET_IDS.trueToPhoto]: {},
    [PRESET_IDS.easyToBuild]: {
        colorLimit: 20,
        shouldPreserveHue: true,
        shouldSharpenEdges: true,
        shouldMergeIsolatedCells: true,
    },
    [PRESET_IDS.flatArtwork]: { samplingMode: 'dominant' },
    [PRESET_IDS.pixelForPixel]: { samplingMode: 'dominant' },
};

// The options that describe the subject and the user's beads, and so apply under every preset.
const RETAINED_OPTION_NAMES = ['subjectMask', 'maskStrokes', 'ownedCodes', 'excludedCodes', 'lockedCodes'];

/** Returns `conversionOptions` with the style of the preset in place of their own. */
export function applyPreset(conversionOptions, presetId) {
    const retainedEntries = Object.entries(conversionOptions).filter(([name]) => RETAINED_OPTION_NAMES.includes(name));
    return { ...Object.fromEntries(retainedEntries), ...PRESET_OPTIONS[presetId], presetId };
}
