import { isLightColor } from '../../color/isLightColor.js';

// A chart is a list of shapes. The PDF markup, the on-screen preview and the PNG export all draw the same list.

// Only `accent` has a hue, so that a black-and-white chart needs no color ink.
export const INK_COLORS = {
    text: '#202020',
    secondaryText: '#606060',
    rule: '#D4D4D4',
    outline: '#747474',
    peg: '#BBBBBB',
    paper: '#FFFFFF',
    black: '#000000',
    accent: '#DC1262',
};

// Upper bounds of the advance, in em, in the bold sans-serif fonts of iOS, Android and the app.
const CHARACTER_WIDTHS = [
    { pattern: /[ .,:;'|!ijlI·]/, width: 0.32 },
    { pattern: /[mwMW@%]/, width: 0.95 },
    { pattern: /[A-Z&]/, width: 0.72 },
    { pattern: /[ -~×–]/, width: 0.59 },
];
const FULL_WIDTH = 1.05;

function estimateTextWidth(text) {
    return Array.from(text).reduce(
        (sum, character) =>
            sum + (CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ?? FULL_WIDTH),
        0,
    );
}

function fitFontSize(text, fontSize, maxWidth) {
    return text.length * FULL_WIDTH * fontSize <= maxWidth
        ? fontSize
        : Math.min(fontSize, maxWidth / estimateTextWidth(text));
}

export function roundLength(length) {
    return Math.round(length * 1e5) / 1e5;
}

/** One line in any script, with its baseline at `y`. The font shrinks when the line would exceed `maxWidth`. */
export function createText(
    text,
    { x, y, fontSize, maxWidth = Infinity, anchor = 'start', isBold = false, color = INK_COLORS.text },
) {
    return { type: 'text', text, x, y, fontSize: fitFontSize(text, fontSize, maxWidth), anchor, isBold, color };
}

/** A short bold `text`, vertically centered on each `{ x, y }` of `points`. Latin only: it has no font fallback. */
export function createLabels(
    text,
    { points, fontSize, maxWidth = Infinity, anchor = 'middle', color = INK_COLORS.text },
) {
    return { type: 'labels', text, points, fontSize: fitFontSize(text, fontSize, maxWidth), anchor, color };
}

/** `pathData` is SVG path data. A `null` color paints nothing. */
export function createPath(pathData, { fill = null, stroke = null, strokeWidth = 0, isRound = false, opacity = 1 }) {
    return { type: 'path', pathData, fill, stroke, strokeWidth, isRound, opacity };
}

export function createRectangle({ x, y, width, height }, style) {
    const [left, top, right, bottom] = [x, y, x + width, y + height].map(roundLength);
    return createPath(`M${left} ${top}H${right}V${bottom}H${left}z`, style);
}

/** A disc at each `{ x, y }` of `points`. A short line with round caps takes a third of the path data of two arcs. */
export function createDots(points, { diameter, color, opacity }) {
    const pathData = points.map(({ x, y }) => `M${x} ${y}h.01`).join('');
    return createPath(pathData, { stroke: color, strokeWidth: diameter, isRound: true, opacity });
}

/** `shapes` scaled by `scale`, with their origin at `x` and `y`. */
export function createGroup(shapes, { x = 0, y = 0, scale = 1 }) {
    return { type: 'group', shapes, x, y, scale };
}

/** Returns the baseline that centers capitals and digits of `fontSize` on `centerY`. */
export function getCenteredBaseline(centerY, fontSize) {
    const halfCapHeight = 0.36;
    return centerY + halfCapHeight * fontSize;
}

/** Returns black or white, whichever contrasts more with `hex`. */
export function getLabelColor(hex) {
    return isLightColor(hex) ? INK_COLORS.black : INK_COLORS.paper;
}
