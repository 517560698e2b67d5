import { DETAIL_SCALES, OUTLINE_WEIGHTS, TIERS } from '../config/cartoonOptions.js';
import { computeImportance } from './operations/computeImportance.js';
import { extendVisibleColors } from './operations/extendVisibleColors.js';
import { findSubjectOpacity } from './operations/findSubjectOpacity.js';
import { removeGreenCast } from './operations/removeGreenCast.js';
import { normalizeLevels } from './operations/tones.js';
import { decodeImage, encodePng, readImageSize } from './raster/codec.js';
import { fitSize } from './raster/raster.js';
import { renderAbstract } from './styles/renderAbstract.js';
import { renderComic } from './styles/renderComic.js';
import { renderCute } from './styles/renderCute.js';
import { renderDreamy } from './styles/renderDreamy.js';
import { renderMinimal } from './styles/renderMinimal.js';
import { renderPixelArt } from './styles/renderPixelArt.js';
import { renderRealistic } from './styles/renderRealistic.js';
import { renderStainedGlass } from './styles/renderStainedGlass.js';
import { renderWoodcut } from './styles/renderWoodcut.js';

const STYLE_RENDERERS = {
    cute: renderCute,
    dreamy: renderDreamy,
    realistic: renderRealistic,
    pixelArt: renderPixelArt,
    minimal: renderMinimal,
    abstract: renderAbstract,
    comic: renderComic,
    stainedGlass: renderStainedGlass,
    woodcut: renderWoodcut,
};

/**
 * Returns `{ resultBytes }`, the PNG of `imageBytes` in the style of `parameters`, or `{ error: 'subjectNotFound' }`
 * when a cut-out was requested and no subject stands out.
 *
 * A style takes a scene, whose rasters have the analysis size, and returns `{ image, opacity }` at `outputSize`.
 * Its lengths are in pixels of the analysis size, so a larger analysis size gives finer shapes.
 */
export async function renderCartoon({ imageBytes, parameters }) {
    const { style, tier, detail, outlines, shouldCutOutSubject, gridSize } = parameters;
    const sourceSize = await readImageSize(imageBytes);
    const analysisSize = TIERS[tier].analysisSize * DETAIL_SCALES[detail];
    const detailScale = analysisSize / TIERS.basic.analysisSize;
    const source = await decodeImage(imageBytes, fitSize(sourceSize, analysisSize));
    const isAlreadyCutOut = source.opacity.data.includes(0);
    const opacity = shouldCutOutSubject && !isAlreadyCutOut ? findSubjectOpacity(source.image) : source.opacity;
    if (!opacity) {
        return { error: 'subjectNotFound' };
    }
    const image = extendVisibleColors(normalizeLevels(source.image, source.opacity), opacity);
    const importance = computeImportance(image, opacity);
    const artwork = STYLE_RENDERERS[style]({
        image: removeGreenCast(image, importance),
        opacity,
        importance,
        outputSize: fitSize(sourceSize, TIERS[tier].outputSize),
        detailScale,
        // Lines thin out more slowly than shapes do, so that they still cover beads at a large analysis size.
        outlineWeight: OUTLINE_WEIGHTS[outlines] * Math.sqrt(detailScale),
        gridSize,
    });
    return { resultBytes: await encodePng(artwork) };
}
