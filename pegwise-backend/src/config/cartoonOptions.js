// The app ships separately and has its own copy of these options. tests/appOptions.test.js compares the two.
export const STYLES = [
    'cute',
    'dreamy',
    'realistic',
    'pixelArt',
    'minimal',
    'abstract',
    'comic',
    'stainedGlass',
    'woodcut',
];

/**
 * Sizes are the longer side in pixels. Shapes are found at `analysisSize` and drawn at `outputSize`.
 * `estimatedSeconds` is the worker time that the queue bound reserves for one job.
 */
export const TIERS = {
    basic: { outputSize: 512, analysisSize: 400, estimatedSeconds: 2, optionNames: [] },
    standard: { outputSize: 1024, analysisSize: 480, estimatedSeconds: 5, optionNames: ['detail', 'outlines'] },
    premium: {
        outputSize: 1536,
        analysisSize: 560,
        estimatedSeconds: 10,
        optionNames: ['detail', 'outlines', 'shouldCutOutSubject'],
    },
};

/** The factor on `analysisSize` for each value of the `detail` option. */
export const DETAIL_SCALES = { low: 0.7, medium: 1, high: 1.4 };

/** The factor on a style's line weight for each value of the `outlines` option. */
export const OUTLINE_WEIGHTS = { none: 0, normal: 1, bold: 1.7 };

export const DEFAULT_OPTIONS = { detail: 'medium', outlines: 'normal', shouldCutOutSubject: false, gridSize: 58 };
