// Stroked outlines in a 4 × 6 box. Installed fonts differ between machines, so generated charts use none.
const GLYPH_PATHS = {
    0: 'M1 0H3L4 1V5L3 6H1L0 5V1Z',
    1: 'M1 1L2.5 0V6',
    2: 'M0 1L1 0H3L4 1V2L0 6H4',
    3: 'M0 0H4L2 2.5L4 3.5V5L3 6H0',
    4: 'M3 6V0L0 4H4',
    5: 'M4 0H0V2.5H3L4 3.5V5L3 6H0',
    6: 'M3 0H2L0 2V5L1 6H3L4 5V3.5L3 2.5H0',
    7: 'M0 0H4L1.5 6',
    8: 'M1 0H3L4 1.5L0 4.5L1 6H3L4 4.5L0 1.5Z',
    9: 'M1 6H2L4 4V1L3 0H1L0 1V2.5L1 3.5H4',
    A: 'M0 6L2 0L4 6M1 4H3',
    B: 'M0 3H3L4 4.5L3 6H0V0H3L3.7 1.5L3 3',
    C: 'M4 0H1L0 1V5L1 6H4',
    D: 'M0 0H2.5L4 1.5V4.5L2.5 6H0Z',
    E: 'M4 0H0V6H4M0 3H3',
    F: 'M4 0H0V6M0 3H3',
    G: 'M4 0H1L0 1V5L1 6H4V3H2',
    H: 'M0 0V6M4 0V6M0 3H4',
    ' ': '',
};
const GLYPH_WIDTH = 4;
const GLYPH_HEIGHT = 6;
const GLYPH_ADVANCE = 5.8;
const HORIZONTAL_SCALE = 0.8;

/** Returns SVG markup of `text`, centered on (`x`, `y`), with characters `height` units high. */
export function createTextMarkup(text, { x, y, height, color }) {
    const scale = height / GLYPH_HEIGHT;
    const startX = -((text.length - 1) * GLYPH_ADVANCE + GLYPH_WIDTH) / 2;
    const paths = [...text].map(
        (character, index) =>
            `<path transform="translate(${startX + index * GLYPH_ADVANCE} ${-GLYPH_HEIGHT / 2})" d="${GLYPH_PATHS[character]}"/>`,
    );
    const transform = `translate(${x} ${y}) scale(${scale * HORIZONTAL_SCALE} ${scale})`;
    return `<g transform="${transform}" fill="none" stroke="${color}" stroke-linejoin="round">${paths.join('')}</g>`;
}
