/** `licenseId` is a key of licenseTexts.json. A `copyright` is quoted from its source, and is not translated. */
export const PALETTE_CREDITS = [
    { name: 'beadcolors', copyright: 'Copyright (c) 2020 maxcleme', licenseId: 'MIT' },
    { name: 'pindou-color-data', copyright: 'Copyright (c) 2026 HansBug', licenseId: 'MIT' },
    { name: 'ai-bead-pattern', copyright: 'Copyright (c) 2026 Teddy', licenseId: 'MIT' },
    { name: 'Image2PinDouDesign', copyright: 'Copyright (c) 2026 Image2PinDouDesign Contributors', licenseId: 'MIT' },
    { name: 'perler-beads', copyright: 'Copyright 2024 Zippland', licenseId: 'Apache-2.0' },
    { name: 'SeaRyanC/firaga-io', copyright: null, licenseId: 'Apache-2.0' },
];

export const TYPEFACE_CREDITS = [
    { name: 'DM Sans', copyright: 'Copyright 2014 The DM Sans Project Authors', licenseId: 'OFL-1.1' },
];
