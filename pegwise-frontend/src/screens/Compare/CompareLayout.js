import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppliedInsets from '../../components/AppliedInsets.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, sizes, spacing } from '../../styles/tokens.js';

/** Gives `children` all the space that `controls` leave. The controls are few, so only a short window puts them aside. */
export default function CompareLayout({ controls, children }) {
    const { isCompactHeight, isLandscape } = useLayout();
    const insets = useSafeAreaInsets();
    const hasSidePane = isCompactHeight && isLandscape;
    const paddingBottom = Math.max(insets.bottom, spacing.md);

    return (
        <View style={[styles.layout, hasSidePane && styles.row]}>
            <View style={styles.viewer}>
                <AppliedInsets isBottomApplied={!hasSidePane}>{children}</AppliedInsets>
            </View>
            <View style={[styles.controls, hasSidePane ? styles.sidePane : styles.bottomPane, { paddingBottom }]}>
                {controls}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    layout: { flex: 1 },
    row: { flexDirection: 'row' },
    viewer: { flex: 1, backgroundColor: colors.canvasBackground },
    controls: { justifyContent: 'center', gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
    sidePane: { width: sizes.minSidePaneWidth + 2 * spacing.lg },
    bottomPane: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxFormWidth },
});
