import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { clampNumber } from '../../core/math/clampNumber.js';
import { useElementSize } from '../../hooks/useElementSize.js';
import { useLayout } from '../../hooks/useLayout.js';
import { spacing } from '../../styles/tokens.js';
import PreviewPage from './PreviewPage.js';

const PAGE_GAP = spacing.md;

// A very narrow image lies on a wider card, which stays large enough to tap.
const MAX_ASPECT_RATIO = 4;

function PageList({ preview, frameSize, onOpenPage }) {
    const { isTwoPane } = useLayout();
    const pageIndices = useMemo(
        () => Array.from({ length: preview.pageCount }, (_, pageIndex) => pageIndex),
        [preview],
    );
    const aspectRatio = clampNumber(preview.aspectRatio, 1 / MAX_ASPECT_RATIO, MAX_ASPECT_RATIO);
    const innerSize = { width: frameSize.width - 2 * PAGE_GAP, height: frameSize.height - PAGE_GAP - spacing.xs };
    const pageSize = fitContainer(aspectRatio, innerSize);
    // In one pane, the list lies in the form's vertical scroll view, where it cannot scroll vertically itself.
    const isHorizontal = !isTwoPane || pageSize.width < innerSize.width;

    return (
        <FlatList
            key={isHorizontal}
            data={pageIndices}
            horizontal={isHorizontal}
            keyExtractor={String}
            initialNumToRender={2}
            maxToRenderPerBatch={1}
            windowSize={3}
            contentContainerStyle={styles.pages}
            renderItem={({ item: pageIndex }) => (
                <PreviewPage
                    preview={preview}
                    pageIndex={pageIndex}
                    size={pageSize}
                    onOpen={() => onOpenPage(pageIndex)}
                />
            )}
        />
    );
}

/** The pages or images of `preview`, in a list that scrolls along its free axis. */
export default function PagePreview({ preview, onOpenPage }) {
    const { getText } = useLocalization();
    const [frameSize, handleLayout] = useElementSize();

    return (
        <>
            <View style={styles.listFrame} onLayout={handleLayout}>
                {frameSize && <PageList preview={preview} frameSize={frameSize} onOpenPage={onOpenPage} />}
            </View>
            <Text variant="caption" color="textSecondary" align="center" style={styles.caption}>
                {getText('export.previewCaption', { summary: preview.summary })}
            </Text>
        </>
    );
}

const styles = StyleSheet.create({
    listFrame: { flex: 1 },
    pages: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: PAGE_GAP,
        padding: PAGE_GAP,
        paddingBottom: spacing.xs,
    },
    caption: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
