import { mixColors } from '../raster/color.js';
import { getSmoothStep } from '../raster/math.js';
import { getPixelIndex, mapColors } from '../raster/raster.js';

// Positions are fractions of the image size, and radii are fractions of its longer side.
const STARS = [
    { x: 0.12, y: 0.12, radius: 0.075 },
    { x: 0.25, y: 0.06, radius: 0.03 },
    { x: 0.06, y: 0.3, radius: 0.035 },
    { x: 0.88, y: 0.15, radius: 0.06 },
    { x: 0.75, y: 0.06, radius: 0.03 },
    { x: 0.94, y: 0.36, radius: 0.035 },
    { x: 0.09, y: 0.68, radius: 0.055 },
    { x: 0.18, y: 0.88, radius: 0.035 },
    { x: 0.9, y: 0.82, radius: 0.065 },
    { x: 0.94, y: 0.62, radius: 0.028 },
];
const MAX_COVERED_IMPORTANCE = 0.4;
const STAR_COLOR = [99, 0, 8];
// A superellipse with an exponent under 1 has four points.
const STAR_EXPONENT = 0.55;
const STAR_SOFTNESS = 0.06;
const HALO_OPACITY = 0.35;

function getStarCoverage(offsetX, offsetY) {
    if (offsetX >= 1 || offsetY >= 1) {
        return 0;
    }
    const halo = HALO_OPACITY * getSmoothStep(1, 0, Math.hypot(offsetX, offsetY));
    return Math.max(halo, getSmoothStep(1, 1 - STAR_SOFTNESS, offsetX ** STAR_EXPONENT + offsetY ** STAR_EXPONENT));
}

/** Draws four-pointed stars around the border of `canvas`, except where they would cover something important. */
export function drawStars(canvas, importance) {
    const { width, height } = canvas;
    const getImportance = ({ x, y }) =>
        importance.data[getPixelIndex(importance, x * importance.width, y * importance.height)];
    const stars = STARS.filter((star) => getImportance(star) < MAX_COVERED_IMPORTANCE).map((star) => ({
        x: star.x * width,
        y: star.y * height,
        radius: star.radius * Math.max(width, height),
    }));
    return mapColors(canvas, (color, _, x, y) => {
        let coverage = 0;
        for (const star of stars) {
            coverage = Math.max(
                coverage,
                getStarCoverage(Math.abs(x - star.x) / star.radius, Math.abs(y - star.y) / star.radius),
            );
        }
        return mixColors(color, STAR_COLOR, coverage);
    });
}
