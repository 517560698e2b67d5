import { convertHexToLab } from '../color/convertHexToLab.js';
import { getBrand } from './brands.js';

const colorsByBrandId = new Map();

function createBrandColors({ id: brandId, paletteRows, codePrefix = '' }) {
    return paletteRows.map(([code, hex, name = '', finish = 'solid']) => ({
        brandId,
        code,
        // The label depends on the code alone, so adding a color to a palette changes no other label.
        label: code.replace(codePrefix, ''),
        name,
        hex,
        lab: convertHexToLab(hex),
        finish,
    }));
}

/** Returns every color of the brand, in all finishes. Each call for a brand returns the same array. */
export function getBrandColors(brandId) {
    if (!colorsByBrandId.has(brandId)) {
        colorsByBrandId.set(brandId, createBrandColors(getBrand(brandId)));
    }
    return colorsByBrandId.get(brandId);
}
