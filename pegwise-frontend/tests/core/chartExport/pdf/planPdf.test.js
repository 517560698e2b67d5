import { getBrandColors } from '../../../../src/core/catalog/getBrandColors.js';
import { planPdf } from '../../../../src/core/chartExport/pdf/planPdf.js';
import { createDenseProject } from '../../../support/createDenseProject.js';

const planProject = (fields, options) => planPdf(createDenseProject(fields), { paperSize: 'letter', ...options });
const listPageKinds = ({ pages }) => pages.map(({ kind }) => kind);

test('a cover is followed by one page per board', () => {
    expect(listPageKinds(planProject({ size: 58 }))).toEqual(['cover', 'board', 'board', 'board', 'board']);
});

test('the cover lists 60 named colors', () => {
    expect(listPageKinds(planProject({ size: 29, brandId: 'perler-midi', colorCount: 60 }))).toEqual([
        'cover',
        'board',
    ]);
});

test('materials that overflow the cover continue on the next page', () => {
    const { pages } = planProject({ size: 29, colorCount: 291 });

    expect(pages.map(({ materials }) => materials?.length)).toEqual([120, 171, undefined]);
});

test("the materials of one board's PDF count only that board", () => {
    const { materials } = planProject({ size: 30, colorCount: 1 }, { boardIndex: 1 });

    expect(materials[0].beadCount).toBe(29);
});

test('a mini board fits one page at actual size', () => {
    const plan = planProject({ size: 57, boardW: 57, boardH: 57, pegPitchMm: 2.69 }, { isActualSize: true });

    expect(listPageKinds(plan)).toEqual(['cover', 'board']);
});

test('a fitted mini board has cells of at least 6 mm', () => {
    expect(planProject({ size: 57, boardW: 57, boardH: 57, pegPitchMm: 2.69 }).cellSize).toBeGreaterThanOrEqual(6);
});

test('the cover sorts materials by the label that the cells show', () => {
    const colors = getBrandColors('perler-midi');
    const palette = ['646', '208', '04'].map((label) => colors.find((color) => color.label === label));

    const { materials } = planProject({ size: 2, brandId: 'perler-midi', palette });

    expect(materials.map(({ color }) => color.label)).toEqual(['04', '208', '646']);
});

test('a board that is too large for the page is tiled', () => {
    expect(planProject({ size: 100, boardW: 100, boardH: 100 }, { isActualSize: true }).pages).toHaveLength(1 + 9);
});

test('cells are fitted when actual size would exceed 1,000 pages', () => {
    expect(planProject({ size: 600, pegPitchMm: 15 }, { isActualSize: true }).isActualSize).toBe(false);
});

test.each([
    { boardW: 1, boardH: 1 },
    { boardW: 11, boardH: 11 },
    { boardW: 19, boardH: 19 },
    { boardW: 20, boardH: 20 },
    { boardW: 35, boardH: 35 },
    { boardW: 20, boardH: 40 },
    { boardW: 100, boardH: 4 },
])('600 × 600 on boards of $boardW × $boardH stays within 1,000 pages', (board) => {
    const { pages } = planProject({ size: 600, ...board }, { isActualSize: true });

    expect(pages.length).toBeLessThanOrEqual(1000);
});
