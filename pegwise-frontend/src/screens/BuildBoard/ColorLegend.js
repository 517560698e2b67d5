import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useElementSize } from '../../hooks/useElementSize.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { spacing } from '../../styles/tokens.js';
import LegendCard from './LegendCard.js';

const ITEM_WIDTH = 82;
const ITEM_HEIGHT = 86;
const GRID_COLUMN_COUNT = 3;

/** The colors of the board, as one scrolling row or as a grid. It keeps the isolated color in view. */
export default function ColorLegend({ boardState, isGrid }) {
    const { getText } = useLocalization();
    const fontScale = useFontScale();
    const listRef = useRef(null);
    const [listSize, handleLayout] = useElementSize();
    const { legend, boardProgress, isolatedEntry, selectColor } = boardState;
    const entries = [{ ...boardProgress, color: null }, ...legend];
    const selectedIndex = legend.indexOf(isolatedEntry) + 1;

    const columnCount = isGrid ? GRID_COLUMN_COUNT : 1;
    const stride = (isGrid ? ITEM_HEIGHT : ITEM_WIDTH) * fontScale;
    const itemSize = { width: isGrid ? `${100 / columnCount}%` : stride, height: ITEM_HEIGHT * fontScale };
    const selectedCenter = (Math.floor(selectedIndex / columnCount) + 0.5) * stride;
    const viewportLength = isGrid ? listSize?.height : listSize?.width;

    useEffect(() => {
        if (viewportLength) {
            listRef.current.scrollToOffset({ offset: Math.max(0, selectedCenter - viewportLength / 2) });
        }
    }, [selectedCenter, viewportLength]);

    function renderEntry({ item: entry, index }) {
        const isSelected = index === selectedIndex;
        return (
            <View style={[styles.item, itemSize]}>
                <LegendCard
                    color={entry.color}
                    remainingCount={entry.beadCount - entry.markedCount}
                    isSelected={isSelected}
                    onPress={() => selectColor(entry.color && !isSelected ? entry : null)}
                    style={styles.card}
                />
            </View>
        );
    }

    return (
        <FlatList
            // A mounted FlatList cannot change its number of columns.
            key={columnCount}
            ref={listRef}
            role="radiogroup"
            aria-label={getText('build.legend.title')}
            data={entries}
            horizontal={!isGrid}
            numColumns={columnCount}
            keyExtractor={({ color }) => color?.code ?? 'all'}
            getItemLayout={(_, index) => ({ index, length: stride, offset: index * stride })}
            renderItem={renderEntry}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
            onLayout={handleLayout}
            style={isGrid ? styles.grid : styles.row}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    grid: { flex: 1 },
    row: { flexGrow: 0 },
    content: { paddingHorizontal: spacing.sm },
    item: { padding: spacing.xs },
    card: { flex: 1, paddingVertical: 0, paddingHorizontal: 0 },
});
