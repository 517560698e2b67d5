import { useInventory } from '../contexts/InventoryContext.js';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { getOwnedCount } from '../core/inventory/ownedCounts.js';
import Text from './Text.js';

/** The user's stock of `color`, highlighted when there is any. */
export default function OwnedCountText({ color }) {
    const { getText } = useLocalization();
    const { getOwnedCounts } = useInventory();
    const ownedCount = getOwnedCount(getOwnedCounts(color.brandId), color.code);

    return (
        <Text
            variant="caption"
            align="center"
            isBold={ownedCount > 0}
            color={ownedCount > 0 ? 'successText' : 'textSecondary'}
        >
            {getText('colorPicker.ownedCount', { ownedCount })}
        </Text>
    );
}
