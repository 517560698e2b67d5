import { FontWeight, PaintStyle, Skia, StrokeCap } from '@shopify/react-native-skia';
import { getCenteredBaseline } from '../../core/chartExport/shapes/primitives.js';
import { createScheduler } from '../../core/scheduling/createScheduler.js';
import { fontFamilies } from '../../styles/tokens.js';
import { createFillPaint } from '../createFillPaint.js';
import { measureTextWidth } from '../measureTextWidth.js';

// Text is laid out at this size and then scaled, because glyph metrics are rounded at small font sizes.
const LAYOUT_FONT_SIZE = 64;
const UNWRAPPED_WIDTH = 100_000;
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };
const LABELS_PER_STEP = 500;

// In a small preview, smaller labels would only wash out the colors.
const MIN_LABEL_PIXELS = 3;

function drawPath(canvas, { pathData, fill, stroke, strokeWidth, isRound, opacity }) {
    const path = Skia.Path.MakeFromSVGString(pathData);

    function paintPath(color, style) {
        const paint = createFillPaint(color);
        paint.setStyle(style);
        paint.setAlphaf(opacity);
        paint.setStrokeWidth(strokeWidth);
        paint.setStrokeCap(isRound ? StrokeCap.Round : StrokeCap.Butt);
        canvas.drawPath(path, paint);
        paint.dispose();
    }

    if (fill) {
        paintPath(fill, PaintStyle.Fill);
    }
    if (stroke) {
        paintPath(stroke, PaintStyle.Stroke);
    }
    path.dispose();
}

// Only Paragraph falls back to the system's fonts, which Chinese text needs.
function drawText(canvas, { text, x, y, fontSize, anchor, isBold, color }, { fontProvider }) {
    const paragraph = Skia.ParagraphBuilder.Make({ maxLines: 1 }, fontProvider)
        .pushStyle({
            color: Skia.Color(color),
            fontSize: LAYOUT_FONT_SIZE,
            fontFamilies: [isBold ? fontFamilies.bold : fontFamilies.regular],
            fontStyle: { weight: isBold ? FontWeight.Bold : FontWeight.Normal },
        })
        .addText(text)
        .build();
    paragraph.layout(UNWRAPPED_WIDTH);
    const scale = fontSize / LAYOUT_FONT_SIZE;
    canvas.translate(x, y);
    canvas.scale(scale, scale);
    paragraph.paint(
        canvas,
        -ANCHOR_FRACTIONS[anchor] * paragraph.getLongestLine(),
        -paragraph.getLineMetrics()[0].baseline,
    );
    paragraph.dispose();
}

function drawLabels(canvas, { text, points, fontSize, anchor, color }, { labelTypeface }) {
    const font = Skia.Font(labelTypeface, LAYOUT_FONT_SIZE);
    const paint = createFillPaint(color);
    const scale = fontSize / LAYOUT_FONT_SIZE;
    canvas.scale(scale, scale);
    canvas.translate(
        -ANCHOR_FRACTIONS[anchor] * measureTextWidth(font, text),
        getCenteredBaseline(0, LAYOUT_FONT_SIZE),
    );
    points.forEach(({ x, y }) => canvas.drawText(text, x / scale, y / scale, paint, font));
    paint.dispose();
    font.dispose();
}

const SHAPE_PAINTERS = { path: drawPath, text: drawText, labels: drawLabels };

/** Returns `{ shape, transform }` for each step of drawing: no groups, no empty shapes, and labels in short batches. */
function flattenShapes(shapes, transform) {
    return shapes.flatMap((shape) => {
        if (shape.type === 'group') {
            const { x, y, scale } = transform;
            return flattenShapes(shape.shapes, {
                x: x + shape.x * scale,
                y: y + shape.y * scale,
                scale: scale * shape.scale,
            });
        }
        if (shape.type === 'labels') {
            const isVisible = shape.fontSize * transform.scale >= MIN_LABEL_PIXELS;
            const batchCount = isVisible ? Math.ceil(shape.points.length / LABELS_PER_STEP) : 0;
            return Array.from({ length: batchCount }, (_, batchIndex) => {
                const points = shape.points.slice(batchIndex * LABELS_PER_STEP, (batchIndex + 1) * LABELS_PER_STEP);
                return { shape: { ...shape, points }, transform };
            });
        }
        return shape.pathData || shape.text?.trim() ? [{ shape, transform }] : [];
    });
}

/** Draws the `shapes` of core/chartExport at `scale` pixels per unit, and yields to the event loop between them. */
export function drawShapes(canvas, shapes, { scale, fonts, signal, onProgress }) {
    const steps = flattenShapes(shapes, { x: 0, y: 0, scale });
    return createScheduler({ signal, onProgress }).runSteps(steps.length, (stepIndex) => {
        const { shape, transform } = steps[stepIndex];
        canvas.save();
        canvas.translate(transform.x, transform.y);
        canvas.scale(transform.scale, transform.scale);
        SHAPE_PAINTERS[shape.type](canvas, shape, fonts);
        canvas.restore();
    });
}
