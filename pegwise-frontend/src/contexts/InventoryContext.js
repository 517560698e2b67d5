import { createContext, use, useMemo } from 'react';
import DataResetDialog from '../components/DataResetDialog.js';
import { applyCountDeltas, getOwnedCount } from '../core/inventory/ownedCounts.js';
import { useStoredValue } from '../hooks/useStoredValue.js';
import { inventoryRepository } from '../storage/inventoryRepository.js';

const EMPTY_OWNED_COUNTS = {};

function createInventoryActions(updateInventory) {
    function updateBrand(brandId, getDeltas) {
        updateInventory((inventory) => {
            const ownedCounts = inventory[brandId] ?? EMPTY_OWNED_COUNTS;
            return { ...inventory, [brandId]: applyCountDeltas(ownedCounts, getDeltas(ownedCounts)) };
        });
    }

    return {
        addOwnedCounts: (brandId, deltas) => updateBrand(brandId, () => deltas),
        setOwnedCount: (brandId, code, ownedCount) =>
            updateBrand(brandId, (ownedCounts) => ({ [code]: ownedCount - getOwnedCount(ownedCounts, code) })),
    };
}

const InventoryContext = createContext(null);

export function InventoryProvider({ children }) {
    const { value: inventory, isReset, updateValue } = useStoredValue(inventoryRepository);
    const actions = useMemo(() => createInventoryActions(updateValue), [updateValue]);
    const context = useMemo(
        () => ({ ...actions, getOwnedCounts: (brandId) => inventory[brandId] ?? EMPTY_OWNED_COUNTS }),
        [actions, inventory],
    );

    if (!inventory) {
        return null;
    }
    return (
        <InventoryContext value={context}>
            {children}
            {isReset && <DataResetDialog storageKey="inventory" />}
        </InventoryContext>
    );
}

/** Returns `{ getOwnedCounts, setOwnedCount, addOwnedCounts }`. */
export function useInventory() {
    return use(InventoryContext);
}
