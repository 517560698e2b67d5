import { useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import PatternPreview from '../../components/PatternPreview.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { previewReplacements } from '../../core/editing/previewReplacements.js';
import { useLayout } from '../../hooks/useLayout.js';
import BeforeAfterFrame from './BeforeAfterFrame.js';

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
        <BeforeAfterFrame
            before={<PatternPreview pattern={project} label={getText('replaceColor.before')} style={styles.pattern} />}
            after={
                <PatternPreview
                    pattern={replacedPattern}
                    label={getText('replaceColor.after')}
                    style={styles.pattern}
                />
            }
            minHeight={height * WINDOW_HEIGHT_FRACTION}
        />
    );
}

const styles = StyleSheet.create({
    pattern: { flex: 1 },
});
