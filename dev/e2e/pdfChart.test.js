import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createDenseProject } from 'pegwise-frontend/tests/support/createDenseProject.js';
import { createTestProject } from 'pegwise-frontend/tests/support/createTestProject.js';
import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { launchChromium } from './launchChromium.js';
import { printChartPdf } from './printChartPdf.js';

const MM_PER_POINT = 25.4 / 72;
const TOLERANCE_MM = 0.3;
const CHECK_RULER_BOUNDS = '0,-5,50,0';

const browser = await launchChromium();
const page = await browser.newPage();
after(() => browser.close());

async function printProject(project, options) {
    return getDocumentProxy(await printChartPdf(page, project, options));
}

/** Returns one 30 × 30 board with bead H7 in each corner, so that the labels are 29 pitches apart. */
function createCornerProject(pegPitchMm) {
    const edgeRow = `2${'.'.repeat(28)}2`;
    const rows = [edgeRow, ...Array(28).fill('.'.repeat(30)), edgeRow];
    return createTestProject({ rows, boardW: 30, boardH: 30, pegPitchMm });
}

async function measureCornerSpans(pdf) {
    const { items } = await (await pdf.getPage(2)).getTextContent();
    const [topLeft, , , bottomRight] = items
        .filter(({ str }) => str === 'H7')
        .map(({ transform: [, , , , x, y] }) => ({ x: x * MM_PER_POINT, y: y * MM_PER_POINT }));
    return { widthMm: bottomRight.x - topLeft.x, heightMm: topLeft.y - bottomRight.y };
}

/** Follows the page's transforms to the path of the check ruler, and returns its printed length in mm. */
async function measureCheckRuler(pdf, pageNumber) {
    const { OPS } = await getResolvedPDFJS();
    const { fnArray: operators, argsArray: operands } = await (await pdf.getPage(pageNumber)).getOperatorList();
    const scales = [1];
    for (const [index, operator] of operators.entries()) {
        if (operator === OPS.save) {
            scales.push(scales.at(-1));
        } else if (operator === OPS.restore) {
            scales.pop();
        } else if (operator === OPS.transform) {
            scales.push(scales.pop() * operands[index][0]);
        } else if (operator === OPS.constructPath && String(operands[index].at(-1)) === CHECK_RULER_BOUNDS) {
            return 50 * scales.at(-1) * MM_PER_POINT;
        }
    }
    return NaN;
}

function assertLength(actualMm, expectedMm) {
    assert.ok(Math.abs(actualMm - expectedMm) <= TOLERANCE_MM, `expected ${expectedMm} mm, measured ${actualMm} mm`);
}

for (const { paperSize, pegPitchMm, expectedMm } of [
    { paperSize: 'a4', pegPitchMm: 5, expectedMm: 145 },
    { paperSize: 'letter', pegPitchMm: 5, expectedMm: 145 },
    { paperSize: 'a4', pegPitchMm: 2.69, expectedMm: 78.01 },
]) {
    test(`29 pitches of ${pegPitchMm} mm measure ${expectedMm} mm on ${paperSize}`, async (testContext) => {
        const pdf = await printProject(createCornerProject(pegPitchMm), { paperSize, isActualSize: true });

        const { widthMm, heightMm } = await measureCornerSpans(pdf);

        testContext.diagnostic(`measured ${widthMm.toFixed(3)} × ${heightMm.toFixed(3)} mm`);
        assertLength(widthMm, expectedMm);
        assertLength(heightMm, expectedMm);
    });
}

test('every page has a check ruler of 50 mm', async () => {
    const pdf = await printProject(createCornerProject(5));

    assertLength(await measureCheckRuler(pdf, 1), 50);
    assertLength(await measureCheckRuler(pdf, 2), 50);
});

test('a ruler that printed at 48 mm enlarges the grid and the ruler by 50/48', async () => {
    const pdf = await printProject(createCornerProject(5), { isActualSize: true, checkRulerMm: 48 });

    assertLength((await measureCornerSpans(pdf)).widthMm, 151.04);
    assertLength(await measureCheckRuler(pdf, 2), 52.08);
});

for (const { paperSize, size, expectedCount } of [
    { paperSize: 'a4', size: 100, expectedCount: 17 },
    { paperSize: 'letter', size: 41, expectedCount: 5 },
]) {
    test(`${size} × ${size} prints on ${expectedCount} sheets of ${paperSize}`, async () => {
        const pdf = await printProject(createDenseProject({ size, colorCount: 60 }), { paperSize });

        assert.equal(pdf.numPages, expectedCount);
    });
}

test('a name with markup appears literally', async () => {
    const pdf = await printProject(createTestProject({ name: '<b>猫 & "dog"</b>/..' }));

    const { text: pageTexts } = await extractText(pdf);

    assert.equal(pageTexts[0].split('\n')[0], '<b>猫 & "dog"</b>/..');
});

test('a Chinese chart has Chinese text', async () => {
    const pdf = await printProject(createTestProject(), { language: 'zh-Hans' });

    const { text: pageTexts } = await extractText(pdf);

    assert.match(pageTexts[0].normalize('NFKC'), /用料清单/);
});
