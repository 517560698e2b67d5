import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { getBrand } from '../core/catalog/brands.js';
import { getBrandColors } from '../core/catalog/getBrandColors.js';
import { searchColors } from '../core/catalog/searchColors.js';
import { colors, radii, sizes, spacing } from '../styles/tokens.js';
import BottomSheet from './BottomSheet.js';
import ColorSearchField from './ColorSearchField.js';
import ColorSummary from './ColorSummary.js';
import EmptyState from './EmptyState.js';
import OwnedCountText from './OwnedCountText.js';
import Touchable from './Touchable.js';

/** Searches every color of a brand, special finishes included. The caller closes the sheet in `onSelect`. */
export default function ColorPickerSheet({ title, brandId, selectedCode, onSelect, onClose }) {
    const { getText, language } = useLocalization();
    const [query, setQuery] = useState('');
    const matchingColors = useMemo(() => searchColors(getBrandColors(brandId), query), [brandId, query]);
    const subtitle = `${getBrand(brandId).names[language]} · ${getText('common.colorCount', { count: matchingColors.length })}`;

    function renderColor({ item: color }) {
        const isSelected = color.code === selectedCode;
        return (
            <Touchable
                role="radio"
                aria-checked={isSelected}
                onPress={() => onSelect(color)}
                style={[styles.row, isSelected && styles.selectedRow]}
            >
                <ColorSummary color={color} />
                <OwnedCountText color={color} />
                {isSelected && <Check size={sizes.icon} color={colors.primary} />}
            </Touchable>
        );
    }

    return (
        <BottomSheet title={title} subtitle={subtitle} isScrollable={false} isFullHeight onClose={onClose}>
            <ColorSearchField value={query} onChangeText={setQuery} />
            <FlatList
                data={matchingColors}
                keyExtractor={(color) => color.code}
                renderItem={renderColor}
                keyboardShouldPersistTaps="handled"
                ListEmptyComponent={
                    <EmptyState
                        icon={SearchX}
                        title={getText('colorPicker.noMatch.title')}
                        message={getText('colorPicker.noMatch.message')}
                    />
                }
                style={styles.list}
            />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        padding: spacing.sm,
        borderRadius: radii.button,
    },
    selectedRow: { backgroundColor: colors.primaryTint },
});
