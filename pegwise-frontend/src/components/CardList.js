import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../styles/tokens.js';
import Divider from './Divider.js';
import { renderFormScrollView } from './FormScrollView.js';

/**
 * A scrolling pane for a card with too many rows to mount at once. From the top: `header`, the card (`cardHeader`, then
 * `renderRow(item)` for each of `items`, or `emptyContent`), and `footer`.
 */
export default function CardList({ items, getItemKey, renderRow, header, cardHeader, emptyContent, footer }) {
    const insets = useSafeAreaInsets();

    return (
        <FlatList
            data={items}
            keyExtractor={getItemKey}
            renderItem={({ item }) => (
                <View style={styles.cardSection}>
                    <Divider />
                    {renderRow(item)}
                </View>
            )}
            ListHeaderComponent={
                <View style={styles.stack}>
                    {header}
                    <View style={[styles.cardSection, styles.cardTop]}>{cardHeader}</View>
                </View>
            }
            ListEmptyComponent={<View style={styles.cardSection}>{emptyContent}</View>}
            ListFooterComponent={
                <View style={styles.stack}>
                    <View style={styles.cardBottom} />
                    {footer}
                </View>
            }
            renderScrollComponent={renderFormScrollView}
            // Android would detach a focused input that the keyboard pushes out of view, which closes the keyboard.
            removeClippedSubviews={false}
            contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}
        />
    );
}

const styles = StyleSheet.create({
    content: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxFormWidth, padding: spacing.lg },
    stack: { gap: spacing.md },
    cardSection: { paddingHorizontal: spacing.md, backgroundColor: colors.surface },
    cardTop: { minHeight: radii.card, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    cardBottom: {
        height: spacing.lg,
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
        backgroundColor: colors.surface,
    },
});
