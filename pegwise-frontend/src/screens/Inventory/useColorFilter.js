import { useMemo, useState } from 'react';
import { useInventory } from '../../contexts/InventoryContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { getBrandColors } from '../../core/catalog/getBrandColors.js';
import { searchColors } from '../../core/catalog/searchColors.js';

/** Holds the brand, search text and owned-only filter of the inventory, and returns the `matchingColors`. */
export function useColorFilter(initialBrandId) {
    const { settings } = useSettings();
    const { getOwnedCounts } = useInventory();
    const [brandId, setBrandId] = useState(initialBrandId ?? settings.brandId);
    const [query, setQuery] = useState('');
    // The codes in stock when the filter was switched on. A live filter would remove a row while it is being retyped.
    const [listedCodes, setListedCodes] = useState(null);

    const matchingColors = useMemo(
        () => searchColors(getBrandColors(brandId), query).filter(({ code }) => listedCodes?.includes(code) ?? true),
        [brandId, query, listedCodes],
    );

    return {
        brandId,
        query,
        isOwnedOnly: listedCodes !== null,
        matchingColors,
        setQuery,
        setOwnedOnly: (isOwnedOnly) => setListedCodes(isOwnedOnly ? Object.keys(getOwnedCounts(brandId)) : null),
        includeCodes: (codes) => setListedCodes(listedCodes && [...listedCodes, ...codes]),
        selectBrand(nextBrandId) {
            setBrandId(nextBrandId);
            setListedCodes(listedCodes && Object.keys(getOwnedCounts(nextBrandId)));
        },
    };
}
