import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowInsets } from '../contexts/OverlayContext.js';
import { useLayout } from '../hooks/useLayout.js';
import { spacing } from '../styles/tokens.js';

const MIN_COLUMN_COUNT = 2;
const MIN_CARD_WIDTH = 164;
const INITIAL_ROW_COUNT = 4;
// In viewport heights. A mounted card holds its pattern in memory.
const RENDER_WINDOW_SIZE = 5;

function useGridColumns() {
    const { width } = useLayout();
    const insets = useWindowInsets();
    // One gap is added, so that every column is a card and a gap.
    const gridWidth = width - insets.left - insets.right - 2 * spacing.lg + spacing.md;
    const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / (MIN_CARD_WIDTH + spacing.md)));
    return { columnCount, cardWidth: gridWidth / columnCount - spacing.md };
}

function splitIntoRows(items, columnCount) {
    return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
        items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    );
}

/**
 * A virtualized grid as wide as the screen, which adds columns as the window widens. A section is
 * `{ key, header, items }`, and `renderCard(item, cardWidth)` returns a keyed element.
 */
export default function CardGrid({ sections, renderCard, footer, bottomPadding = spacing.xs }) {
    const insets = useSafeAreaInsets();
    const { columnCount, cardWidth } = useGridColumns();

    return (
        <SectionList
            sections={sections.map(({ key, header, items }) => ({
                key,
                header,
                data: splitIntoRows(items, columnCount),
            }))}
            keyExtractor={(_, rowIndex) => String(rowIndex)}
            renderSectionHeader={({ section }) => <View style={styles.header}>{section.header}</View>}
            renderItem={({ item: rowItems }) => (
                <View style={styles.row}>{rowItems.map((item) => renderCard(item, cardWidth))}</View>
            )}
            stickySectionHeadersEnabled={false}
            ListFooterComponent={<View style={styles.footer}>{footer}</View>}
            // The first section header counts as an item.
            initialNumToRender={1 + INITIAL_ROW_COUNT}
            windowSize={RENDER_WINDOW_SIZE}
            contentContainerStyle={{ paddingTop: spacing.sm, paddingBottom: bottomPadding + insets.bottom }}
        />
    );
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
    footer: { paddingHorizontal: spacing.lg },
    row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
