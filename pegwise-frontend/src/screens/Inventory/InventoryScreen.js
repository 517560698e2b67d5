import PackageOpen from 'lucide-react-native/icons/package-open';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CardList from '../../components/CardList.js';
import EmptyState from '../../components/EmptyState.js';
import Screen from '../../components/Screen.js';
import ScrollPane from '../../components/ScrollPane.js';
import Text from '../../components/Text.js';
import TwoPaneLayout from '../../components/TwoPaneLayout.js';
import { useInventory } from '../../contexts/InventoryContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { getOwnedCount } from '../../core/inventory/ownedCounts.js';
import { useLayout } from '../../hooks/useLayout.js';
import { spacing } from '../../styles/tokens.js';
import { formatBeadTotals } from '../../utilities/formatBeadTotals.js';
import AddKitSheet from './AddKitSheet.js';
import ClearStockButton from './ClearStockButton.js';
import InventoryControls from './InventoryControls.js';
import InventoryRow from './InventoryRow.js';
import { useColorFilter } from './useColorFilter.js';

function EmptyListState({ hasQuery, onAddKit }) {
    const { getText } = useLocalization();

    if (hasQuery) {
        return (
            <EmptyState
                icon={SearchX}
                title={getText('colorPicker.noMatch.title')}
                message={getText('colorPicker.noMatch.message')}
            />
        );
    }
    return (
        <EmptyState
            icon={PackageOpen}
            title={getText('inventory.empty.title')}
            message={getText('inventory.empty.message')}
            actionLabel={getText('inventory.empty.action')}
            actionIcon={PackagePlus}
            onAction={onAddKit}
        />
    );
}

export default function InventoryScreen({ route }) {
    const { getText } = useLocalization();
    const { isTwoPane } = useLayout();
    const { getOwnedCounts, setOwnedCount } = useInventory();
    const filter = useColorFilter(route.params?.brandId);
    const [isAddingKit, setIsAddingKit] = useState(false);
    const ownedCounts = getOwnedCounts(filter.brandId);

    const controls = <InventoryControls filter={filter} onAddKit={() => setIsAddingKit(true)} />;
    const list = (
        <CardList
            items={filter.matchingColors}
            getItemKey={(color) => `${color.brandId}/${color.code}`}
            renderRow={(color) => (
                <InventoryRow
                    color={color}
                    ownedCount={getOwnedCount(ownedCounts, color.code)}
                    onChange={setOwnedCount}
                />
            )}
            header={!isTwoPane && controls}
            cardHeader={
                <View style={styles.cardHeader}>
                    <Text variant="label" color="textSecondary" style={styles.totals}>
                        {formatBeadTotals(Object.values(ownedCounts), getText)}
                    </Text>
                    <Text variant="label" color="textSecondary">
                        {getText('inventory.owned')}
                    </Text>
                </View>
            }
            emptyContent={
                <EmptyListState hasQuery={filter.query.trim() !== ''} onAddKit={() => setIsAddingKit(true)} />
            }
        />
    );

    return (
        <Screen
            title={getText('inventory.title')}
            headerActions={<ClearStockButton brandId={filter.brandId} />}
            hasBackdrop
        >
            <TwoPaneLayout primary={list} secondary={isTwoPane && <ScrollPane>{controls}</ScrollPane>} />
            {isAddingKit && (
                <AddKitSheet
                    brandId={filter.brandId}
                    onAdd={filter.includeCodes}
                    onClose={() => setIsAddingKit(false)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    cardHeader: { flexDirection: 'row', paddingVertical: spacing.md, paddingRight: spacing.md },
    totals: { flex: 1 },
});
