import { BRANDS } from '../../../src/core/catalog/brands.js';
import { getBrandColors } from '../../../src/core/catalog/getBrandColors.js';
import { projectSchema } from '../../../src/core/project/projectSchema.js';

const BRAND_IDS = BRANDS.map((brand) => brand.id);

function findColor(brandId, code) {
    return getBrandColors(brandId).find((color) => color.code === code);
}

test('the catalog has every color of the 14 palettes', () => {
    const colorCounts = Object.fromEntries(BRAND_IDS.map((brandId) => [brandId, getBrandColors(brandId).length]));

    expect(colorCounts).toEqual({
        'perler-midi': 131,
        'perler-mini': 41,
        'hama-midi': 92,
        'hama-mini': 78,
        'artkal-s': 199,
        'artkal-c': 197,
        'artkal-a': 157,
        'artkal-m': 221,
        nabbi: 30,
        mard: 291,
        coco: 291,
        manman: 278,
        panpan: 291,
        mixiaowo: 286,
    });
});

test('a color has its name, finish and Lab value', () => {
    expect(findColor('perler-midi', '80-19018')).toEqual({
        brandId: 'perler-midi',
        code: '80-19018',
        label: '18',
        name: 'Black',
        hex: '#323234',
        lab: [expect.closeTo(20.9, 1), expect.closeTo(0.5, 1), expect.closeTo(-1.25, 1)],
        finish: 'solid',
    });
});

test.each([
    ['perler-midi', '80-19001', '01'],
    ['perler-midi', '80-15200', '200'],
    ['perler-midi', 'PER17646', '646'],
    ['perler-mini', '80-14110', '110'],
    ['artkal-s', 'S100', '100'],
    ['artkal-c', 'CE01', 'E01'],
    ['artkal-m', 'MM10', 'M10'],
    ['hama-midi', '01', '01'],
    ['mard', 'A10', 'A10'],
])('the label of %s %s is %s', (brandId, code, expectedLabel) => {
    expect(findColor(brandId, code).label).toBe(expectedLabel);
});

describe.each(BRAND_IDS)('%s', (brandId) => {
    const colors = getBrandColors(brandId);

    test('has unique labels', () => {
        expect(new Set(colors.map((color) => color.label)).size).toBe(colors.length);
    });

    test('has no label over 4 characters', () => {
        expect(colors.filter((color) => color.label.length > 4)).toEqual([]);
    });

    test('is a valid project palette', () => {
        expect(projectSchema.shape.palette.safeParse(colors).error).toBeUndefined();
    });
});

test('getBrandColors rejects an unknown brandId', () => {
    expect(() => getBrandColors('acme')).toThrow('brandId must be the id of a catalog brand, received acme');
});
