import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useDialog } from '../../contexts/DialogContext.js';
import { useInventory } from '../../contexts/InventoryContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { getBrand } from '../../core/catalog/brands.js';
import { getOwnedColors } from '../../core/inventory/getOwnedColors.js';
import { useDeferredRequest } from '../../hooks/useDeferredRequest.js';
import FixShortagesSheet from './FixShortagesSheet.js';

/** The two ways to fit the pattern to the user's stock: "Use only beads I own" and "Fix shortages". */
export default function StockCard({ materials, onMatchOwnedColors, onMatchKit, onReplace }) {
    const navigation = useNavigation();
    const { getText, language } = useLocalization();
    const { confirmAction } = useDialog();
    const { brandId, conversionOptions } = useOpenProject().project;
    const ownedColors = getOwnedColors(brandId, useInventory().getOwnedCounts(brandId));
    const [isFixingShortages, setIsFixingShortages] = useState(false);

    const hasStock = ownedColors.length > 0;
    const hasShortage = materials.some(({ shortageCount }) => shortageCount > 0);
    const isOwnedOnly = Boolean(conversionOptions.ownedCodes);
    const hasStockChanged =
        isOwnedOnly && conversionOptions.ownedCodes.join() !== ownedColors.map(({ code }) => code).join();
    const deferUntilFocus = useDeferredRequest(() => hasStock && onMatchOwnedColors());

    async function offerInventory() {
        const isConfirmed = await confirmAction({
            title: getText('colors.noStock.title'),
            message: getText('colors.noStock.message', { brand: getBrand(brandId).names[language] }),
            confirmLabel: getText('colors.noStock.confirm'),
        });
        if (isConfirmed) {
            deferUntilFocus();
            navigation.navigate('Inventory', { brandId });
        }
    }

    function handleOwnedOnlyChange(isEnabled) {
        if (!isEnabled) {
            onMatchKit();
        } else if (hasStock) {
            onMatchOwnedColors();
        } else {
            offerInventory();
        }
    }

    return (
        <>
            <ListCard>
                <SwitchRow
                    title={getText('colors.ownedOnly')}
                    isCompact
                    value={isOwnedOnly}
                    onChange={handleOwnedOnlyChange}
                />
                {hasStock && hasStockChanged && (
                    <ListRow
                        title={getText('colors.stockChanged.title')}
                        subtitle={getText('colors.stockChanged.subtitle')}
                        isCompact
                        onPress={onMatchOwnedColors}
                    />
                )}
                {hasStock && hasShortage && (
                    <ListRow
                        title={getText('fixShortages.title')}
                        isCompact
                        onPress={() => setIsFixingShortages(true)}
                    />
                )}
            </ListCard>
            {isFixingShortages && (
                <FixShortagesSheet
                    materials={materials}
                    onReplace={onReplace}
                    onClose={() => setIsFixingShortages(false)}
                />
            )}
        </>
    );
}
