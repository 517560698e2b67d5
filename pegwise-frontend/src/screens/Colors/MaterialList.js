import { useNavigation } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import CardList from '../../components/CardList.js';
import EmptyState from '../../components/EmptyState.js';
import Notice from '../../components/Notice.js';
import Text from '../../components/Text.js';
import { useInventory } from '../../contexts/InventoryContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { sortMaterials } from '../../core/inventory/sortMaterials.js';
import { spacing } from '../../styles/tokens.js';
import { formatBeadTotals } from '../../utilities/formatBeadTotals.js';
import { resetToRoute } from '../../utilities/resetToRoute.js';
import MaterialRow from './MaterialRow.js';

function EmptyPatternState() {
    const navigation = useNavigation();
    const { getText } = useLocalization();
    const { project } = useOpenProject();

    return (
        <EmptyState
            icon={Pencil}
            title={getText('colors.empty.title')}
            message={getText('colors.empty.message')}
            actionLabel={getText('colors.empty.action')}
            onAction={() => resetToRoute(navigation, 'Editor', { projectId: project.id, isTabSwitch: true })}
        />
    );
}

/** The sortable list of the pattern's colors, which scrolls together with `children` above it. */
export default function MaterialList({ materials, hasInventory, onSelectCode, children }) {
    const { getText } = useLocalization();
    const { setOwnedCount } = useInventory();
    const [sortKey, setSortKey] = useState('count');
    const sortedMaterials = useMemo(() => sortMaterials(materials, sortKey), [materials, sortKey]);

    const cardHeader = (
        <View style={styles.cardHeader}>
            <Text variant="caption" color="textSecondary" style={styles.totals}>
                {formatBeadTotals(
                    materials.map(({ beadCount }) => beadCount),
                    getText,
                )}
            </Text>
            <Button
                label={getText(`colors.sortKeys.${sortKey}`)}
                aria-label={getText(`colors.sortedBy.${sortKey}`)}
                icon={ArrowDownUp}
                variant="text"
                isCompact
                onPress={() => setSortKey(sortKey === 'count' ? 'code' : 'count')}
            />
            <Text variant="caption" color="textSecondary" style={styles.columnLabel}>
                {getText('inventory.owned')}
            </Text>
        </View>
    );

    return (
        <CardList
            items={sortedMaterials}
            getItemKey={({ color }) => `${color.brandId}/${color.code}`}
            renderRow={(material) => (
                <MaterialRow
                    {...material}
                    hasInventory={hasInventory}
                    onSelectCode={onSelectCode}
                    onChangeOwnedCount={setOwnedCount}
                />
            )}
            header={children}
            cardHeader={materials.length > 0 && cardHeader}
            emptyContent={<EmptyPatternState />}
            footer={materials.length > 0 && <Notice icon={Eye} message={getText('colors.checkReminder')} />}
        />
    );
}

const styles = StyleSheet.create({
    cardHeader: { flexDirection: 'row', alignItems: 'center' },
    totals: { flex: 1 },
    columnLabel: { paddingLeft: spacing.xs, paddingRight: spacing.md },
});
