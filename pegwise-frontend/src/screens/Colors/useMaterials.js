import { useMemo } from 'react';
import { useInventory } from '../../contexts/InventoryContext.js';
import { countBeads } from '../../core/inventory/countBeads.js';
import { compareWithInventory } from '../../core/inventory/shortages.js';

/** Returns `{ color, beadCount, markedCount, ownedCount, shortageCount }` for each color that `project` uses. */
export function useMaterials(project) {
    const ownedCounts = useInventory().getOwnedCounts(project.brandId);
    const beadCounts = useMemo(() => countBeads(project), [project]);
    return useMemo(() => compareWithInventory(beadCounts, ownedCounts), [beadCounts, ownedCounts]);
}
