import { BACKGROUND, SUBJECT } from './maskValue.js';

// Discs this many radii apart overlap enough for a smooth edge.
const DISC_SPACING = 0.3;

function paintDisc({ width, height, data }, centerX, centerY, radius, value) {
    const endY = Math.min(height, Math.round(centerY + radius));
    for (let y = Math.max(0, Math.round(centerY - radius)); y < endY; y++) {
        const halfWidth = Math.sqrt(Math.max(0, radius ** 2 - (y + 0.5 - centerY) ** 2));
        const startX = Math.max(0, Math.round(centerX - halfWidth));
        const endX = Math.min(width, Math.round(centerX + halfWidth));
        data.fill(value, y * width + startX, y * width + endX);
    }
}

/** Paints `maskStrokes` on `mask` in order. A stroke's `radius` is a fraction of the image's longer side. */
export function paintStrokes(mask, maskStrokes) {
    for (const { mode, radius, points } of maskStrokes) {
        const value = mode === 'keep' ? SUBJECT : BACKGROUND;
        const pixelRadius = Math.max(1, radius * Math.max(mask.width, mask.height));
        points.forEach((point, pointIndex) => {
            const nextPoint = points[pointIndex + 1] ?? point;
            const deltaX = (nextPoint.x - point.x) * mask.width;
            const deltaY = (nextPoint.y - point.y) * mask.height;
            const discCount = 1 + Math.floor(Math.hypot(deltaX, deltaY) / (DISC_SPACING * pixelRadius));
            for (let discIndex = 0; discIndex < discCount; discIndex++) {
                const centerX = point.x * mask.width + (deltaX * discIndex) / discCount;
                const centerY = point.y * mask.height + (deltaY * discIndex) / discCount;
                paintDisc(mask, centerX, centerY, pixelRadius, value);
            }
        });
    }
}
