import { layoutPage } from '../../../../src/core/chartExport/pdf/layoutPage.js';
import { planPdf } from '../../../../src/core/chartExport/pdf/planPdf.js';
import { createLocalization } from '../../../../src/locales/createLocalization.js';
import { listShapes, listTexts } from '../../../support/chartShapes.js';
import { createDenseProject } from '../../../support/createDenseProject.js';
import { createTestProject } from '../../../support/createTestProject.js';

const GRAY_PATTERN = /^#(..)\1\1$/i;

function layoutShapes(project, pageIndex, options) {
    const plan = planPdf(project, { localization: createLocalization('en'), paperSize: 'a4', ...options });
    return layoutPage(plan, pageIndex).shapes;
}

const findLabels = (shapes, text) =>
    listShapes(shapes).filter((shape) => shape.type === 'labels' && shape.text === text);

describe('the cover', () => {
    const project = createDenseProject({ size: 58, brandId: 'perler-midi', colorCount: 1 });

    test('states the size, brand and boards', () => {
        expect(listTexts(layoutShapes(project, 0))).toEqual(
            expect.arrayContaining(['Autumn fox', '58 × 58', '29 × 29 cm', 'Perler Midi', '4 boards of 29 × 29']),
        );
    });

    test("lists a color's label, count, code and name", () => {
        const color = { ...project.palette[0], label: '04', code: '80-19004', name: 'Orange' };

        expect(listTexts(layoutShapes({ ...project, palette: [color] }, 0))).toEqual(
            expect.arrayContaining(['04', '×3,364', '80-19004  Orange']),
        );
    });
});

describe('a board page', () => {
    test('names the board, its position and its totals', () => {
        expect(listTexts(layoutShapes(createDenseProject({ size: 41 }), 2))).toEqual(
            expect.arrayContaining(['Board 2 of 4', 'Row 1, column 2 · 348 beads · 3 colors']),
        );
    });

    test('names the pegs of a tile', () => {
        const shapes = layoutShapes(createDenseProject({ size: 100, boardW: 100, boardH: 100 }), 2);

        expect(listTexts(shapes)).toContain('Columns 35–68, rows 1–34 · 1,156 beads · 3 colors');
    });

    test('names the boards that share it', () => {
        const shapes = layoutShapes(createDenseProject({ size: 50, boardW: 10, boardH: 10 }), 1);

        expect(listTexts(shapes)).toContain('Boards 1–3, 6–8, 11–13');
    });

    test('labels a white bead and not an empty cell', () => {
        const [cellLabels] = findLabels(layoutShapes(createTestProject({ rows: ['3.'] }), 1), 'H2');

        expect(cellLabels.points).toEqual([{ x: 10, y: 10 }]);
    });

    test('labels a black bead in white', () => {
        const [cellLabels] = findLabels(layoutShapes(createTestProject({ rows: ['2'] }), 1), 'H7');

        expect(cellLabels.color).toBe('#FFFFFF');
    });

    test('has rulers on all four sides', () => {
        const rulerLabels = findLabels(layoutShapes(createDenseProject({ size: 29 }), 1), '29');

        expect(rulerLabels.flatMap(({ points }) => points)).toHaveLength(4);
    });

    test("puts a mirrored partial board's beads against its neighbor", () => {
        const project = createTestProject({ rows: ['111111111114'], boardW: 11, boardH: 11, isMirrored: true });

        const [cellLabels] = findLabels(layoutShapes(project, 2), 'C8');

        expect(cellLabels.points).toEqual([{ x: 210, y: 10 }]);
    });
});

test.each([0, 1])('page %i of a black-and-white PDF uses only grays', (pageIndex) => {
    const shapes = listShapes(
        layoutShapes(createTestProject({ rows: ['1234'] }), pageIndex, { isBlackAndWhite: true }),
    );

    const inkColors = shapes.flatMap(({ fill, stroke, color }) => [fill, stroke, color]).filter(Boolean);

    expect(inkColors.filter((hex) => !GRAY_PATTERN.test(hex))).toEqual([]);
});
