import { readFileSync } from 'node:fs';
import { getBrandColors } from '../../../pegwise-frontend/src/core/catalog/getBrandColors.js';
import { convertPatternColors } from '../../../pegwise-frontend/src/core/conversion/convertPatternColors.js';
import { parseDesignPattern } from '../../../pegwise-frontend/src/core/gallery/parseDesignPattern.js';
import { coverChart, photographChart } from '../../../pegwise-frontend/tests/support/charts/distortChart.js';
import { encodeChart, generateChart } from '../../../pegwise-frontend/tests/support/charts/generateChart.js';
import { suspendNextTask } from '../suspendNextTask.js';

const PATTERNS_URL = new URL('../../../pegwise-frontend/assets/gallery/patterns.json', import.meta.url);
const STAIN_BOUNDS = { left: 480, top: 540, width: 260, height: 14 };
const route = { name: 'ChartImport' };

async function createPrintoutPhoto() {
    const design = parseDesignPattern(JSON.parse(readFileSync(PATTERNS_URL)).fox);
    // The generator has glyphs for the letters A to H.
    const beadColors = getBrandColors('mard').filter(({ code }) => /^[A-H]\d/.test(code));
    const { widthCells, heightCells, cells, palette } = convertPatternColors(design, beadColors);
    const chart = await generateChart({
        columnCount: widthCells,
        rowCount: heightCells,
        cellColors: Array.from(cells, (cellValue) => palette[cellValue - 1] ?? null),
        colors: palette,
        pitch: 26,
        codeHeight: 0.3,
        boldLineInterval: 5,
        rulerStyle: 'full',
        legendPosition: 'below',
    });
    return photographChart(chart);
}

async function pickChart({ pickFile }, chart) {
    await pickFile('chartImport.source.file.title', await encodeChart(chart), 'Autumn fox.png');
}

async function openPrintout(app) {
    await pickChart(app, await createPrintoutPhoto());
    await app.waitForText('chartImport.align.status.found.title');
}

async function openStainedPrintout(app) {
    await pickChart(app, await coverChart(await createPrintoutPhoto(), STAIN_BOUNDS, '#7A6A55'));
    await app.waitForText('chartImport.align.status.found.title');
}

async function openBlankPage(app) {
    await pickChart(app, await generateChart({ figureRadius: 0, lineStyle: 'none' }));
    await app.waitForText('chartImport.align.status.notFound.title');
}

async function openReview({ pressButton, waitForText }) {
    await pressButton('common.next');
    await waitForText('chartImport.review.create');
}

async function reviewPrintout(app) {
    await openPrintout(app);
    await openReview(app);
}

async function dragCorner({ page, getText }) {
    const handle = page.getByRole('button', { name: getText('chartImport.align.corners.bottomRight') });
    const { x, y, width, height } = await handle.boundingBox();
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width / 2 - 6, y + height / 2 - 6, { steps: 4 });
}

async function pinchChart({ page, getText }) {
    const handle = page.getByRole('button', { name: getText('chartImport.align.corners.topLeft') });
    const { x, y } = await handle.boundingBox();
    const devToolsSession = await page.context().newCDPSession(page);
    for (const [index, offset] of [8, 16, 24, 32, 44, 56, 68, 80].entries()) {
        const touchPoints = [-offset, offset].map((offsetX, id) => ({ id, x: x + 70 + offsetX, y: y + 70 }));
        await devToolsSession.send('Input.dispatchTouchEvent', {
            type: index === 0 ? 'touchStart' : 'touchMove',
            touchPoints,
        });
    }
    await devToolsSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function createScenario(name, ...steps) {
    async function runSteps(app) {
        for (const runStep of steps) {
            await runStep(app);
        }
    }
    return { name: `chart-${name}`, route, runSteps };
}

function replaceDecoder(page, isFailing) {
    return page.evaluate((shouldReject) => {
        globalThis.preview.services.imageDecoder.decodeImage = () =>
            shouldReject ? Promise.reject(new Error('The image is unreadable')) : new Promise(() => {});
    }, isFailing);
}

async function pickPlainChart(app) {
    await pickChart(app, await generateChart());
}

export const scenarios = [
    createScenario('source'),
    {
        ...createScenario(
            'opening',
            ({ page }) => replaceDecoder(page, false),
            pickPlainChart,
            ({ waitForText }) => waitForText('chartImport.opening'),
        ),
        isTransient: true,
    },
    createScenario(
        'error',
        ({ page }) => replaceDecoder(page, true),
        pickPlainChart,
        ({ waitForText }) => waitForText('chartImport.errorTitle'),
    ),
    createScenario('detecting', async (app) => {
        // `findPitchCandidates` calls `Math.log2` about halfway through the detection.
        await suspendNextTask(app, 'log2');
        await pickChart(app, await createPrintoutPhoto());
        await app.waitForText('chartImport.align.finding');
    }),
    createScenario('align', openPrintout),
    { ...createScenario('zoomed', openPrintout, pinchChart), isTransient: true },
    { ...createScenario('magnifier', openPrintout, dragCorner), isTransient: true },
    createScenario('invalid-count', openPrintout, ({ page, getText }) =>
        page.getByRole('textbox', { name: getText('chartImport.align.columnCount.label') }).fill('601'),
    ),
    createScenario('no-grid', async (app) => {
        await app.pickFile('chartImport.source.file.title', await app.loadImage('photos/dog.png'), 'Dog.png');
        await app.waitForText('chartImport.align.status.notFound.title');
    }),
    createScenario('review', reviewPrintout),
    createScenario('doubtful-cells', openStainedPrintout, openReview),
    createScenario('original', reviewPrintout, ({ page, getText }) =>
        page.getByRole('radio', { name: getText('chartImport.review.views.chart') }).click(),
    ),
    createScenario('change-color', reviewPrintout, ({ page, getText }) =>
        page
            .getByRole('button', { name: new RegExp(getText('common.beadCount', { count: 2 }).replace('2', '\\d+')) })
            .first()
            .click(),
    ),
    createScenario('no-beads', openBlankPage, async ({ pressButton, waitForText }) => {
        await pressButton('common.next');
        await waitForText('chartImport.review.emptyTitle');
    }),
];
