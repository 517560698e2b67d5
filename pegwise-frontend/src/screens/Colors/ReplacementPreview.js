import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import PatternPreview from '../../components/PatternPreview.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { previewReplacements } from '../../core/editing/previewReplacements.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, radii, sizes, spacing } from '../../styles/tokens.js';

const WINDOW_HEIGHT_FRACTION = 0.16;

/** `project` before and after the memoized `replacements`. */
export default function ReplacementPreview({ project, replacements, shouldKeepMarkedCells }) {
    const { getText } = useLocalization();
    const { height } = useLayout();
    const deferredReplacements = useDeferredValue(replacements);
    const replacedPattern = useMemo(
        () => previewReplacements(project, deferredReplacements, { shouldKeepMarkedCells }),
        [project, deferredReplacements, shouldKeepMarkedCells],
    );

    return (
        <View style={[styles.frame, { minHeight: height * WINDOW_HEIGHT_FRACTION }]}>
            <PatternPreview pattern={project} label={getText('replaceColor.before')} style={styles.pattern} />
            <View style={styles.arrow}>
                <ArrowRight size={sizes.icon} color={colors.textPrimary} />
            </View>
            <PatternPreview pattern={replacedPattern} label={getText('replaceColor.after')} style={styles.pattern} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        flexGrow: 1,
        flexDirection: 'row',
        gap: spacing.sm,
        padding: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.background,
    },
    pattern: { flex: 1 },
    arrow: { justifyContent: 'center' },
});
