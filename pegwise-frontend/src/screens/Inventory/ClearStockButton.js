import Trash2 from 'lucide-react-native/icons/trash-2';
import HeaderButton from '../../components/HeaderButton.js';
import { useDialog } from '../../contexts/DialogContext.js';
import { useInventory } from '../../contexts/InventoryContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { getBrand } from '../../core/catalog/brands.js';
import { negateCountDeltas } from '../../core/inventory/ownedCounts.js';

/** Sets every owned count of `brandId` to 0, after a confirmation. */
export default function ClearStockButton({ brandId }) {
    const { getText, language } = useLocalization();
    const { confirmAction } = useDialog();
    const { getOwnedCounts, addOwnedCounts } = useInventory();
    const ownedCounts = getOwnedCounts(brandId);

    async function clearStock() {
        const isConfirmed = await confirmAction({
            title: getText('inventory.clear.title', { brand: getBrand(brandId).names[language] }),
            message: getText('inventory.clear.message'),
            confirmLabel: getText('inventory.clear.confirm'),
        });
        if (isConfirmed) {
            addOwnedCounts(brandId, negateCountDeltas(ownedCounts));
        }
    }

    return (
        <HeaderButton
            icon={Trash2}
            label={getText('inventory.clear.action')}
            isDisabled={Object.keys(ownedCounts).length === 0}
            onPress={clearStock}
        />
    );
}
