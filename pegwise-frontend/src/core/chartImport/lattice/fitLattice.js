import {
    composeHomographies,
    createGridHomography,
    createScaleHomography,
    invertHomography,
    projectPoint,
    swapInputAxes,
} from '../homography.js';
import { createLumaSampler } from '../pixelSamplers.js';
import { getQuadrilateralSize } from '../quadrilateral.js';
import { createUprightProfile } from './createEdgeProfile.js';
import { estimateLineFamily } from './estimateLineFamily.js';
import { findBoundaryPhase } from './findBoundaryPhase.js';
import { refinePitch } from './foldProfile.js';
import { scanEdges } from './scanEdges.js';
import { selectPitches } from './selectPitches.js';

/** Returns a rectangle of about one unit per pixel, centered on the origin, and its homography to `cornerPoints`. */
function createRegion(cornerPoints) {
    const size = getQuadrilateralSize(cornerPoints);
    const width = Math.ceil(size.width);
    const height = Math.ceil(size.height);
    const homography = composeHomographies(
        createGridHomography({ columnCount: width, rowCount: height, cornerPoints }),
        createScaleHomography({ offsetX: width / 2, offsetY: height / 2 }),
    );
    return { homography, width, height };
}

function transposeRegion({ homography, width, height }) {
    return { homography: swapInputAxes(homography), width: height, height: width };
}

function createView(image, region) {
    return { ...region, sampleLuma: createLumaSampler(image, region.homography) };
}

async function findColumnLines(view, scheduler) {
    const scan = await scanEdges(view, scheduler.createStage(0, 0.3));
    return { scan, ...(await estimateLineFamily(scan, scheduler.createStage(0.3, 1))) };
}

/** Returns the homography whose first two columns are the vanishing points of the row lines and the column lines. */
function createPerspective(columnLines, rowLines) {
    return [1, columnLines.slope, 0, rowLines.slope, 1, 0, -rowLines.convergence, -columnLines.convergence, 1];
}

/** Returns the view in which both line families are parallel to the axes, with the `edges` of the column lines. */
async function rectifyColumns(image, { region, columnLines, rowLines }, scheduler) {
    const perspective = createPerspective(columnLines, rowLines);
    const inverse = invertHomography(perspective);
    const { scanlines } = columnLines.scan;
    const edges = [];
    await scheduler.runSteps(scanlines.length, (index) =>
        scanlines[index].edges.forEach((edge) => {
            const { x, y } = projectPoint(inverse, edge.x, scanlines[index].y);
            edges.push({ x, y, polarity: edge.polarity, contrast: edge.contrast, weight: edge.weight });
        }),
    );
    return createView(image, { ...region, homography: composeHomographies(region.homography, perspective), edges });
}

/** Returns the rectified view for the columns, and the same view transposed for the rows. */
async function rectifyRegion(image, region, scheduler) {
    const transposedRegion = transposeRegion(region);
    const columnLines = await findColumnLines(createView(image, region), scheduler.createStage(0, 0.45));
    const rowLines = await findColumnLines(createView(image, transposedRegion), scheduler.createStage(0.45, 0.9));
    const transposedLines = { region: transposedRegion, columnLines: rowLines, rowLines: columnLines };
    return [
        await rectifyColumns(image, { region, columnLines, rowLines }, scheduler.createStage(0.9, 0.95)),
        await rectifyColumns(image, transposedLines, scheduler.createStage(0.95, 1)),
    ];
}

async function fitColumnSpacing(view, approximatePitch, scheduler) {
    const profile = createUprightProfile(view.edges, view.width);
    const pitch = await refinePitch(profile, approximatePitch, scheduler.createStage(0, 0.5));
    const phase = await findBoundaryPhase(view, pitch, scheduler.createStage(0.5, 1));
    // The lattice starts one cell before the view and ends after it, so that it includes the cells on the border.
    return { pitch, offset: (phase - 1) * pitch - view.width / 2, cellCount: Math.ceil(view.width / pitch) + 1 };
}

/**
 * Fits a regular lattice of cells to the part of `image` inside `cornerPoints`. Returns `null` when nothing repeats.
 * Otherwise returns `{ homography, pitch, columnCount, rowCount }`: `homography` maps cell coordinates to pixels,
 * `pitch` is the approximate cell size in pixels, and the counts cover the whole part, margins and legend included.
 */
export async function fitLattice(image, cornerPoints, scheduler) {
    const [columnView, rowView] = await rectifyRegion(image, createRegion(cornerPoints), scheduler.createStage(0, 0.7));
    const pitches = await selectPitches([columnView, rowView], scheduler.createStage(0.7, 0.8));
    if (pitches === null) {
        return null;
    }
    const columns = await fitColumnSpacing(columnView, pitches[0], scheduler.createStage(0.8, 0.9));
    const rows = await fitColumnSpacing(rowView, pitches[1], scheduler.createStage(0.9, 1));
    const spacing = { scaleX: columns.pitch, scaleY: rows.pitch, offsetX: columns.offset, offsetY: rows.offset };
    return {
        homography: composeHomographies(columnView.homography, createScaleHomography(spacing)),
        pitch: Math.min(columns.pitch, rows.pitch),
        columnCount: columns.cellCount,
        rowCount: rows.cellCount,
    };
}
