import { BRANDS } from './brands.js';
import { RETAIL_KITS } from './retailKits.js';
import { splitCodeList } from './splitCodeList.js';

export const ALL_COLORS_KIT_ID = 'all';

const KITS = [
    ...BRANDS.map((brand) => ({
        id: ALL_COLORS_KIT_ID,
        brandId: brand.id,
        names: { en: 'All colors', 'zh-Hans': '全部色号' },
        codes: brand.paletteRows.map(([code]) => code),
    })),
    ...RETAIL_KITS.map(({ codeList, ...kit }) => ({ ...kit, codes: splitCodeList(codeList) })),
];

/** Returns the brand's kits as `{ id, brandId, names, codes }`, starting with "All colors". */
export function getKits(brandId) {
    return KITS.filter((kit) => kit.brandId === brandId);
}

export function isCatalogKit({ brandId, kitId }) {
    return getKits(brandId).some(({ id }) => id === kitId);
}

export function getKit({ brandId, kitId }) {
    const kit = getKits(brandId).find(({ id }) => id === kitId);
    if (!kit) {
        throw new RangeError(`brandId and kitId must identify a catalog kit, received ${brandId} and ${kitId}`);
    }
    return kit;
}
