import { clusterColors } from '../operations/clusterColors.js';
import { findContourLines } from '../operations/findContourLines.js';
import { flattenTexture } from '../operations/flattenTexture.js';
import { gradeColor } from '../operations/gradeColor.js';
import { findFeatureLines } from '../operations/lines.js';
import { getNeighborIndices, mergeRegions } from '../operations/regions.js';
import { boostLocalContrast } from '../operations/tones.js';
import { cv } from '../raster/openCv.js';
import { createImage, fitSize, mapColors, mapValues, resizeRaster } from '../raster/raster.js';

const MAX_SPRITE_SIZE = 116;
const CONTRAST_GAIN = 1.5;
const SMOOTHING = { spatialSigma: 8, colorSigma: 20, textureSigma: 1 };
const GRADE = { exposure: 1.4, saturation: 2 };
const COLOR_COUNT = 18;
const MERGE_COST = 130;
const FEATURE_LINES = { sigma: 1.5, minContrast: 0.022 };
const CONTOUR_WIDTH = 3.6;
const MIN_LINE_COVERAGE = 0.3;
const INK = { lightnessRatio: 0.36, chromaRatio: 0.65 };

function getInkColor([lightness, a, b]) {
    return [lightness * INK.lightnessRatio, a * INK.chromaRatio, b * INK.chromaRatio];
}

/** Returns the field, of the size of the sprite's `opacity`, that is 1 on its outline pixels. */
function findOutlinePixels(scene, opacity) {
    const coverages = [findFeatureLines(scene, FEATURE_LINES), findContourLines(scene, CONTOUR_WIDTH)]
        .map((lines) => mapValues(lines, (value) => Number(value > 1)))
        .map((mask) => resizeRaster(mask, opacity).data);
    const isOnSilhouette = (index) => getNeighborIndices(opacity, index).some((other) => opacity.data[other] === 0);
    const isOnLine = (index) => coverages.some((coverage) => coverage[index] > MIN_LINE_COVERAGE);
    return mapValues(opacity, (_, index) =>
        Number(isOnLine(index) || (scene.outlineWeight > 0 && isOnSilhouette(index))),
    );
}

/** Enlarges to the bead grid first, so that each border lies between two beads for any `gridSize`. */
function enlargeSprite(sprite, { gridSize, outputSize }) {
    const beads = resizeRaster(sprite, fitSize(outputSize, gridSize), cv.INTER_NEAREST_EXACT);
    return resizeRaster(beads, outputSize, cv.INTER_NEAREST_EXACT);
}

/**
 * A sprite with a small palette and outlines of one pixel. It has one pixel for each bead of the scene's `gridSize`,
 * or for each square of beads on a large grid, so the pattern reproduces it without blended cells.
 */
export function renderPixelArt(scene) {
    const { image, gridSize, outputSize, detailScale } = scene;
    const spriteSize = fitSize(outputSize, gridSize / Math.ceil(gridSize / MAX_SPRITE_SIZE));
    const opacity = mapValues(resizeRaster(scene.opacity, spriteSize), Math.round);
    const importance = resizeRaster(scene.importance, spriteSize);
    const outline = findOutlinePixels(scene, opacity).data;

    const smoothImage = flattenTexture(boostLocalContrast(image, CONTRAST_GAIN), SMOOTHING);
    const samples = mapColors(resizeRaster(smoothImage, spriteSize, cv.INTER_LINEAR), (color, pixelIndex) => {
        const fillColor = gradeColor(color, GRADE);
        return outline[pixelIndex] ? getInkColor(fillColor) : fillColor;
    });
    const clusters = clusterColors(samples, importance, Math.round(COLOR_COUNT * detailScale));
    const { palette, labels } = mergeRegions(clusters, importance, MERGE_COST);
    const sprite = createImage(spriteSize, (pixelIndex) => palette[labels.data[pixelIndex]]);
    return { image: enlargeSprite(sprite, scene), opacity: enlargeSprite(opacity, scene) };
}
