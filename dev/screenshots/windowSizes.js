const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

// The safe-area insets of iPhone SE, iPhone 14 and iPad Air.
const INSETS_BY_SIZE_NAME = {
    '320x568': { top: 20 },
    '390x844': { top: 47, bottom: 34 },
    '844x390': { left: 47, right: 47, bottom: 21 },
    '820x1180': { top: 24, bottom: 20 },
    '1180x820': { top: 24, bottom: 20 },
};

export const DEFAULT_SIZE_NAMES = Object.keys(INSETS_BY_SIZE_NAME);

/** Returns `{ name, width, height, insets }` for a `name` such as `390x844`. */
export function parseWindowSize(name) {
    if (!/^\d+x\d+$/.test(name)) {
        throw new RangeError(`size must be WIDTHxHEIGHT, received ${name}`);
    }
    const [width, height] = name.split('x').map(Number);
    return { name, width, height, insets: { ...NO_INSETS, ...INSETS_BY_SIZE_NAME[name] } };
}
