export const CARTOON_STYLES = [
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

/** `cost` is in points, and `outputSize` is the result's longer side in pixels. */
export const CARTOON_TIERS = {
    basic: { cost: 1, outputSize: 512, optionNames: [] },
    standard: { cost: 3, outputSize: 1024, optionNames: ['detail', 'outlines'] },
    premium: { cost: 6, outputSize: 1536, optionNames: ['detail', 'outlines', 'shouldCutOutSubject'] },
};

export const DETAIL_LEVELS = ['low', 'medium', 'high'];
export const OUTLINE_LEVELS = ['none', 'normal', 'bold'];

export const DEFAULT_CLOUD_OPTIONS = {
    style: 'cute',
    tier: 'basic',
    detail: 'medium',
    outlines: 'normal',
    shouldCutOutSubject: false,
};
