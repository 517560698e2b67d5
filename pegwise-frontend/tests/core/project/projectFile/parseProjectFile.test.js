import * as fc from 'fast-check';
import { parseProjectFile } from '../../../../src/core/project/projectFile/parseProjectFile.js';
import { projectSchema } from '../../../../src/core/project/projectSchema.js';
import { formatPatternRows, TEST_PALETTE } from '../../../support/createTestProject.js';
import { createProjectFileText } from '../../../support/projectFileFixture.js';

const FIXTURE_TEXT = createProjectFileText();

const parseText = (text) => parseProjectFile(text, 'new-id');
const changeProject = (fields) => createProjectFileText(({ project }) => Object.assign(project, fields));
const changeImages = (fields) => createProjectFileText(({ images }) => Object.assign(images, fields));
const changeColor = (fields) => createProjectFileText(({ project }) => Object.assign(project.palette[0], fields));
const changeCrop = (fields) =>
    createProjectFileText(({ project }) => Object.assign(project.imageAdjustments.cropRect, fields));
const changeRoot = (fields) => createProjectFileText((content) => Object.assign(content, fields));

/** Returns `'valid'`, the code of a refusal, or the unexpected error. */
function getOutcome(text) {
    try {
        projectSchema.parse(parseText(text).project);
        return 'valid';
    } catch (error) {
        return error.name === 'ProjectFileError' ? error.code : error;
    }
}

describe('the version 1 fixture', () => {
    test('gives its cells', () => {
        expect(formatPatternRows(parseText(FIXTURE_TEXT).project)).toEqual(['12.', '344']);
    });

    test('gives its progress', () => {
        expect([...parseText(FIXTURE_TEXT).project.progress]).toEqual([1, 0, 0, 1, 1, 0]);
    });

    test('gives its subject mask', () => {
        expect([...parseText(FIXTURE_TEXT).project.conversionOptions.subjectMask.data]).toEqual([255, 0, 255, 255]);
    });

    test('gives its name and build settings', () => {
        expect(parseText(FIXTURE_TEXT).project).toMatchObject({
            name: '秋天的狐狸 Fox',
            boardW: 2,
            isMirrored: true,
            buildPosition: { boardIndex: 1, colorCode: 'C8', rowIndex: 1 },
        });
    });

    test('gives each image the extension of its signature', () => {
        expect(parseText(FIXTURE_TEXT).images).toMatchObject({
            sourceUri: { extension: 'jpg' },
            croppedUri: { extension: 'png' },
            cartoonUri: { extension: 'png' },
            finishedPhotoUri: { extension: 'jpg' },
        });
    });
});

describe('equivalent files', () => {
    const indentedText = JSON.stringify(JSON.parse(FIXTURE_TEXT), null, '\t');
    const reverseKeys = (_, value) =>
        value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

    test.each([
        ['a byte order mark', `\uFEFF${FIXTURE_TEXT}`],
        ['indentation', indentedText],
        ['CRLF line ends', `${indentedText}\n`.replaceAll('\n', '\r\n')],
        ['reordered keys', JSON.stringify(JSON.parse(FIXTURE_TEXT, reverseKeys))],
        ['a time zone offset', changeProject({ createdAt: '2027-01-02T17:30:00+08:00' })],
        ['an unknown root key', changeRoot({ exportedBy: 'a later release' })],
        ['an unknown project key', changeProject({ rating: 5 })],
        ['an unknown image key', changeImages({ '../../wallet': 'not base64' })],
        ['an id', changeProject({ id: '../another-project' })],
        ['an image path', changeProject({ sourceUri: '../../photo.jpg' })],
        ['isSample', changeProject({ isSample: true })],
        ['a cartoon job id', changeProject({ cartoonJobId: 'job' })],
    ])('%s makes no difference', (_, text) => {
        expect(parseText(text)).toEqual(parseText(FIXTURE_TEXT));
    });
});

test('the project gets the given id', () => {
    expect(parseText(FIXTURE_TEXT).project.id).toBe('new-id');
});

test.each([
    ['an empty file', ''],
    ['a truncated file', FIXTURE_TEXT.slice(0, -1)],
    ['JSON that is not an object', 'null'],
    ["another app's JSON with a version", '{"version":3}'],
    ['version 0', changeRoot({ version: 0 })],
    ['too few cells', changeProject({ cells: 'AQA=' })],
    ['an odd number of cell bytes', changeProject({ cells: 'AQAB' })],
    ['cells that are not base64', changeProject({ cells: '****' })],
    ['too few marks', changeProject({ progress: 'AA==' })],
    ['a cell outside the palette', createProjectFileText(({ project }) => project.palette.pop())],
    [
        'a width of 601',
        changeProject({
            widthCells: 601,
            heightCells: 1,
            cells: btoa('\0'.repeat(1202)),
            progress: btoa('\0'.repeat(601)),
        }),
    ],
    ['an unknown brand', changeProject({ brandId: 'unknown' })],
    ['a repeated color code', changeColor({ code: 'H7' })],
    ['a color of another brand', changeColor({ brandId: 'hama-midi' })],
    ['a code that is the name of an Object member', changeColor({ code: 'constructor' })],
    ['a lab that is not that of its hex', changeColor({ lab: [1e300, 0, 0] })],
    [
        'a palette of 1,001 colors',
        changeProject({
            palette: Array.from({ length: 1001 }, (_, index) => ({ ...TEST_PALETTE[0], code: `A${index}` })),
        }),
    ],
    ['a crop without area', changeCrop({ width: 0 })],
    ['a crop outside the image', changeCrop({ x: 0.5 })],
    ['an image that is neither JPEG nor PNG', changeImages({ cartoon: btoa('<svg/>') })],
    ['a photo project without its photo', changeImages({ source: null })],
])('%s is unrecognized', (_, text) => {
    expect(getOutcome(text)).toBe('unrecognized');
});

test('a color that is not in the catalog is kept', () => {
    expect(parseText(changeColor({ code: 'Z99' })).project.palette[0].code).toBe('Z99');
});

test('a newer version is reported whatever its content', () => {
    expect(getOutcome('{"format":"pegwise-project","version":2,"layers":[]}')).toBe('newerVersion');
});

describe('seeded mutations give a valid project or a refusal', () => {
    const EXPECTED_OUTCOMES = ['valid', 'unrecognized', 'newerVersion'];
    const FUZZ_OPTIONS = { seed: 5, numRuns: 600 };

    function listPaths(value) {
        const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
        return entries.flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
    }

    test('when a span of the text is replaced', () => {
        const property = fc.property(
            fc.nat(FIXTURE_TEXT.length),
            fc.nat(8),
            fc.string({ maxLength: 4 }),
            (start, length, replacement) => {
                const text = FIXTURE_TEXT.slice(0, start) + replacement + FIXTURE_TEXT.slice(start + length);

                expect(EXPECTED_OUTCOMES).toContain(getOutcome(text));
            },
        );
        fc.assert(property, FUZZ_OPTIONS);
    });

    test('when any value is replaced or removed', () => {
        const paths = fc.constantFrom(...listPaths(JSON.parse(FIXTURE_TEXT)));
        const values = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.integer(), fc.base64String(), fc.constant(undefined));
        const property = fc.property(paths, values, (path, value) => {
            const text = createProjectFileText((content) => {
                const parent = path.slice(0, -1).reduce((node, key) => node[key], content);
                parent[path.at(-1)] = value;
            });

            expect(EXPECTED_OUTCOMES).toContain(getOutcome(text));
        });
        fc.assert(property, FUZZ_OPTIONS);
    });
});
