import { BRANDS } from '../../../../src/core/catalog/brands.js';
import { getBrandColors } from '../../../../src/core/catalog/getBrandColors.js';
import { CROPPED_IMAGE_LIMITS, SOURCE_IMAGE_LIMITS } from '../../../../src/core/image/imageLimits.js';
import { parseProjectFile } from '../../../../src/core/project/projectFile/parseProjectFile.js';
import { serializeProjectFile } from '../../../../src/core/project/projectFile/serializeProjectFile.js';
import { createDenseProject } from '../../../support/createDenseProject.js';
import { createTestProject } from '../../../support/createTestProject.js';

const createJpegBase64 = (byteCount) => '/9j/'.repeat(Math.ceil(byteCount / 3));

test('a parsed file equals the exported project', () => {
    const subjectMask = { width: 2, height: 1, data: Uint8Array.of(0, 255) };
    const project = createTestProject({
        name: '<b>猫 & "dog"</b>/.. 🦊',
        progress: Uint8Array.of(0, 1, 1, 0),
        conversionOptions: { colorLimit: 8, subjectMask },
    });

    expect(parseProjectFile(serializeProjectFile(project, {}), project.id).project).toEqual(project);
});

test('a round trip preserves cell values above 255', () => {
    const project = createDenseProject({ size: 20, colorCount: 291 });

    expect(parseProjectFile(serializeProjectFile(project, {}), 'new-id').project.cells[290]).toBe(291);
});

test.each(BRANDS)('a round trip preserves every color of $id', ({ id: brandId }) => {
    const palette = getBrandColors(brandId);

    const text = serializeProjectFile(createTestProject({ brandId, palette }), {});

    expect(parseProjectFile(text, 'new-id').project.palette).toEqual(palette);
});

test('a paid cartoon stays paid under a new job id', () => {
    const text = serializeProjectFile(createTestProject({ cartoonJobId: 'job' }), { cartoonUri: createJpegBase64(3) });

    expect(parseProjectFile(text, 'new-id').project.cartoonJobId).toBe('new-id');
});

test('cells are little-endian 16-bit values in base64', () => {
    const text = serializeProjectFile(createTestProject({ rows: ['12.'] }), {});

    expect(JSON.parse(text).project.cells).toBe('AQACAAAA');
});

test('characters outside ASCII are escaped', () => {
    expect(serializeProjectFile(createTestProject({ name: '猫' }), {})).toContain('"name":"\\u732b"');
});

test('the largest pattern with the largest images fits 40 MB', () => {
    const subjectMask = { width: 1024, height: 1024, data: new Uint8Array(1024 * 1024) };
    const project = createDenseProject({ size: 600, colorCount: 291, conversionOptions: { subjectMask } });
    const photo = createJpegBase64(SOURCE_IMAGE_LIMITS.maxByteCount);
    const crop = createJpegBase64(CROPPED_IMAGE_LIMITS.maxByteCount);

    const text = serializeProjectFile(project, {
        sourceUri: photo,
        finishedPhotoUri: photo,
        croppedUri: crop,
        cartoonUri: crop,
    });

    expect(text.length).toBeLessThan(40_000_000);
});

test('a file over 40 MB is not exported', () => {
    const serialize = () => serializeProjectFile(createTestProject(), { sourceUri: createJpegBase64(30_000_000) });

    expect(serialize).toThrow(expect.objectContaining({ code: 'tooLarge' }));
});

test('a project that an import would refuse is not exported', () => {
    const serialize = () => serializeProjectFile(createTestProject({ rows: ['9'] }), {});

    expect(serialize).toThrow(expect.objectContaining({ code: 'unrecognized' }));
});
