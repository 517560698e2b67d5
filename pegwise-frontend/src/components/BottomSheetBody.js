import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout.js';
import { spacing } from '../styles/tokens.js';
import FormScrollView from './FormScrollView.js';

/**
 * Keeps `preview` above the scrolling `children` and `footer` below them. In a short window, `preview` and `footer`
 * share a column beside `children`, which would otherwise have no room.
 */
export default function BottomSheetBody({ preview, footer, isScrollable, children }) {
    const { isCompactHeight } = useLayout();
    const hasSideColumn = isCompactHeight && Boolean(preview);
    const footerView = footer && <View style={styles.footer}>{footer}</View>;

    return (
        <View style={[styles.flexible, hasSideColumn && styles.row]}>
            {preview && (
                <View style={hasSideColumn && styles.sideColumn}>
                    <View style={[styles.preview, hasSideColumn && styles.fill]}>{preview}</View>
                    {hasSideColumn && footerView}
                </View>
            )}
            <View style={hasSideColumn ? styles.fill : styles.flexible}>
                {isScrollable ? (
                    <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
                ) : (
                    <View style={[styles.content, styles.flexible]}>{children}</View>
                )}
            </View>
            {!hasSideColumn && footerView}
        </View>
    );
}

const styles = StyleSheet.create({
    flexible: { flexGrow: 1, flexShrink: 1 },
    fill: { flex: 1 },
    row: { flexDirection: 'row' },
    sideColumn: { width: '45%', marginRight: -spacing.lg },
    preview: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
