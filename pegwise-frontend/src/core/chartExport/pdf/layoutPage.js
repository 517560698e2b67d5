import { joinCaption } from '../captions.js';
import { createGroup, createPath, createText, INK_COLORS } from '../shapes/primitives.js';
import { layoutBoardPage } from './boardPage.js';
import { layoutCoverPage } from './coverPage.js';
import { layoutMaterialsPage } from './materialsPage.js';
import { CHECK_RULER_MM } from './printScale.js';

const PAGE_LAYOUTS = { cover: layoutCoverPage, materials: layoutMaterialsPage, board: layoutBoardPage };

// Lengths are in mm.
const FOOTER_BASELINE = 9.5;
const FOOTER_LINE_HEIGHT = 3.4;
const FOOTER_TEXT_STYLE = { fontSize: 2.6, color: INK_COLORS.secondaryText };
const RULER_GAP = 3;
const TICK_HEIGHTS = [
    { interval: CHECK_RULER_MM, height: 5 },
    { interval: 10, height: 3.2 },
    { interval: 5, height: 2.2 },
    { interval: 1, height: 1.2 },
];

function createCheckRuler(printScale) {
    const ticks = Array.from({ length: CHECK_RULER_MM + 1 }, (_, x) => {
        const { height } = TICK_HEIGHTS.find(({ interval }) => x % interval === 0);
        return `M${x} 0v-${height}`;
    });
    const ruler = createPath(`M0 0h${CHECK_RULER_MM}${ticks.join('')}`, {
        stroke: INK_COLORS.black,
        strokeWidth: 0.15,
    });
    return createGroup([ruler], { scale: printScale });
}

function createFooter({ project, paper, pages, isActualSize, printScale, localization: { getText } }, pageIndex) {
    const noteStyle = { ...FOOTER_TEXT_STYLE, x: CHECK_RULER_MM * printScale + RULER_GAP };
    const scaleNote = isActualSize
        ? getText('chartExport.actualSizeNote', { pitch: project.pegPitchMm })
        : getText('chartExport.fittedNote');
    const pageCaption = joinCaption([
        getText('common.appName'),
        getText('chartExport.pageNumber', { number: pageIndex + 1, total: pages.length }),
    ]);
    const shapes = [
        createCheckRuler(printScale),
        createText(getText('chartExport.checkRuler', { length: CHECK_RULER_MM }), {
            ...noteStyle,
            y: -FOOTER_LINE_HEIGHT,
            isBold: true,
        }),
        createText(scaleNote, { ...noteStyle, y: 0 }),
        createText(pageCaption, { ...FOOTER_TEXT_STYLE, x: paper.body.width, y: 0, anchor: 'end' }),
    ];
    return createGroup(shapes, { y: paper.body.height + FOOTER_BASELINE });
}

/** Returns `{ width, height, shapes }` in mm for one page of `plan` (see `planPdf`). */
export function layoutPage(plan, pageIndex) {
    const page = plan.pages[pageIndex];
    const { width, height, body } = plan.paper;
    const bodyShapes = [...PAGE_LAYOUTS[page.kind](plan, page), createFooter(plan, pageIndex)];
    return { width, height, shapes: [createGroup(bodyShapes, { x: body.x, y: body.y })] };
}
