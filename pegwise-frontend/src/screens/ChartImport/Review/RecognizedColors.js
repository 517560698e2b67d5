import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import BrandPicker from '../../../components/BrandPicker.js';
import CardList from '../../../components/CardList.js';
import ColorSummary from '../../../components/ColorSummary.js';
import Divider from '../../../components/Divider.js';
import EmptyState from '../../../components/EmptyState.js';
import SwitchRow from '../../../components/SwitchRow.js';
import Text from '../../../components/Text.js';
import Touchable from '../../../components/Touchable.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { useSnackbar } from '../../../contexts/SnackbarContext.js';
import { countBeads } from '../../../core/inventory/countBeads.js';
import { sortMaterials } from '../../../core/inventory/sortMaterials.js';
import { colors, sizes, spacing } from '../../../styles/tokens.js';
import { formatBeadTotals } from '../../../utilities/formatBeadTotals.js';
import CorrectColorSheet from './CorrectColorSheet.js';

function ColorRow({ color, beadCount, onPress }) {
    const { getText } = useLocalization();
    const countText = getText('common.beadCount', { count: beadCount });

    return (
        <Touchable
            aria-label={`${color.code}, ${countText}`}
            accessibilityHint={getText('chartImport.review.rowHint')}
            onPress={onPress}
            style={styles.row}
        >
            <ColorSummary color={color} />
            <Text variant="label" color="textSecondary">
                {countText}
            </Text>
            <ChevronRight size={sizes.icon} color={colors.textSecondary} />
        </Touchable>
    );
}

function ListHeader({ materials, recognition }) {
    const { getText } = useLocalization();
    const beadCounts = materials.map(({ beadCount }) => beadCount);

    return (
        <>
            <View style={styles.header}>
                <Text variant="label" isBold style={styles.totals}>
                    {formatBeadTotals(beadCounts, getText)}
                </Text>
                <BrandPicker brandId={recognition.brandId} onChange={recognition.setBrandId} style={styles.picker} />
            </View>
            <Divider />
            <SwitchRow
                title={getText('chartImport.review.mergeIsolated')}
                isCompact
                value={recognition.shouldMergeIsolatedCells}
                onChange={recognition.setShouldMergeIsolatedCells}
            />
        </>
    );
}

/** The list of the recognized colors, which scrolls together with `children` above it. */
export default function RecognizedColors({ recognition, children }) {
    const { getText } = useLocalization();
    const { showSnackbar } = useSnackbar();
    const { pattern, replaceColor } = recognition;
    const materials = useMemo(() => sortMaterials(countBeads(pattern), 'count'), [pattern]);
    const [selectedMaterial, setSelectedMaterial] = useState(null);
    const dismissSnackbarRef = useRef(null);

    // Undo has no effect once this step is closed.
    useEffect(() => () => dismissSnackbarRef.current?.(), []);

    function handleReplace(toColor) {
        const fromColor = selectedMaterial.color;
        const codes = { fromCode: fromColor.code, toCode: toColor?.code };
        const undoReplacement = replaceColor(fromColor, toColor);
        setSelectedMaterial(null);
        dismissSnackbarRef.current = showSnackbar({
            message: getText(toColor ? 'chartImport.color.changed' : 'chartImport.color.emptied', codes),
            actionLabel: getText('common.undo'),
            onAction: undoReplacement,
        });
    }

    return (
        <>
            <CardList
                items={materials}
                getItemKey={({ color }) => color.code}
                renderRow={(material) => <ColorRow {...material} onPress={() => setSelectedMaterial(material)} />}
                header={children}
                cardHeader={materials.length > 0 && <ListHeader materials={materials} recognition={recognition} />}
                emptyContent={
                    <EmptyState
                        title={getText('chartImport.review.emptyTitle')}
                        message={getText('chartImport.review.emptyMessage')}
                    />
                }
            />
            {selectedMaterial && (
                <CorrectColorSheet
                    material={selectedMaterial}
                    palette={pattern.palette}
                    onReplace={handleReplace}
                    onClose={() => setSelectedMaterial(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
    totals: { flex: 1 },
    picker: { minWidth: '40%', maxWidth: '65%' },
    row: {
        minHeight: sizes.buttonHeight,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingVertical: spacing.sm,
    },
});
