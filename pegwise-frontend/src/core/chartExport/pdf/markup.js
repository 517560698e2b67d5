import { getCenteredBaseline, roundLength } from '../shapes/primitives.js';

const FONT_FAMILIES = "'Helvetica Neue', Roboto, Arial, 'PingFang SC', 'Noto Sans CJK SC', sans-serif";
const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

// A page element ends this far into the bottom margin, so that rounding never pushes it onto a second sheet.
const PAGE_BREAK_CLEARANCE_MM = 4;

function escapeText(text) {
    return text.replace(/[&<>]/g, (character) => ESCAPES[character]);
}

const SHAPE_FORMATTERS = {
    group: ({ shapes, x, y, scale }) =>
        `<g transform="translate(${roundLength(x)} ${roundLength(y)}) scale(${roundLength(scale)})">` +
        `${formatShapes(shapes)}</g>`,

    path: ({ pathData, fill, stroke, strokeWidth, isRound, opacity }) =>
        `<path d="${pathData}" fill="${fill ?? 'none'}"` +
        (stroke ? ` stroke="${stroke}" stroke-width="${strokeWidth}"` : '') +
        (isRound ? ' stroke-linecap="round"' : '') +
        (opacity < 1 ? ` fill-opacity="${opacity}" stroke-opacity="${opacity}"` : '') +
        '/>',

    text: ({ text, x, y, fontSize, anchor, isBold, color }) =>
        `<text x="${roundLength(x)}" y="${roundLength(y)}" font-size="${roundLength(fontSize)}" fill="${color}" ` +
        `text-anchor="${anchor}" font-weight="${isBold ? 'bold' : 'normal'}" xml:space="preserve">` +
        `${escapeText(text)}</text>`,

    labels({ text, points, fontSize, anchor, color }) {
        const content = escapeText(text);
        return (
            `<g transform="translate(0 ${roundLength(getCenteredBaseline(0, fontSize))})" ` +
            `font-size="${roundLength(fontSize)}" fill="${color}" text-anchor="${anchor}" font-weight="bold">` +
            `${points.map(({ x, y }) => `<text x="${x}" y="${y}">${content}</text>`).join('')}</g>`
        );
    },
};

function formatShapes(shapes) {
    return shapes.map((shape) => SHAPE_FORMATTERS[shape.type](shape)).join('');
}

/**
 * Returns the SVG element of a page from `layoutPage`. WebKit shrinks CSS lengths when it prints and Chromium does not,
 * so the element has no absolute size: it fills the paper's width, and its viewBox is that width in mm.
 */
export function formatPage({ width, height, shapes }) {
    const viewBox = [0, 0, width, height - PAGE_BREAK_CLEARANCE_MM].map(roundLength).join(' ');
    return (
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" font-family="${FONT_FAMILIES}" ` +
        `text-rendering="geometricPrecision">${formatShapes(shapes)}</svg>`
    );
}

/** Returns the HTML document that prints each of `pageMarkups` on its own sheet of the plan's paper. */
export function formatDocument({ paper, localization }, pageMarkups) {
    return `<!DOCTYPE html>
<html lang="${localization.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
@page { size: ${paper.widthPoints}pt ${paper.heightPoints}pt; margin: 0; }
body { margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
svg { display: block; width: 100%; break-inside: avoid; }
svg + svg { break-before: page; }
</style>
</head>
<body>${pageMarkups.join('')}</body>
</html>`;
}
