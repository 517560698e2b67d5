import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloseIcon from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import ErrorState from '../../components/ErrorState.js';
import IconButton from '../../components/IconButton.js';
import LoadingState from '../../components/LoadingState.js';
import Overlay from '../../components/Overlay.js';
import Text from '../../components/Text.js';
import ZoomableImage from '../../components/ZoomableImage.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useWindowInsets } from '../../contexts/OverlayContext.js';
import { colors, spacing } from '../../styles/tokens.js';
import { usePageImage } from './usePageImage.js';

// About 200 dpi on A4, at which a mini board's labels are readable.
const LONG_SIDE_PIXELS = 2400;

function ZoomablePage({ preview, pageIndex, label }) {
    const { getText } = useLocalization();
    const { value: uri, error, retryTask } = usePageImage(preview, pageIndex, LONG_SIDE_PIXELS);

    if (error) {
        return <ErrorState title={getText('export.previewError')} onAction={retryTask} />;
    }
    return uri ? <ZoomableImage uri={uri} label={label} /> : <LoadingState />;
}

/** One page of `preview`, zoomable, over the whole window. */
export default function PageViewer({ preview, pageIndex, onChangePage, onClose }) {
    const { getText } = useLocalization();
    const insets = useWindowInsets();
    const title = getText('chartExport.pageNumber', { number: pageIndex + 1, total: preview.pageCount });

    return (
        <Overlay onClose={onClose}>
            <View
                style={[
                    styles.toolbar,
                    { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
                ]}
            >
                <IconButton
                    icon={CloseIcon}
                    label={getText('common.close')}
                    color="textInverse"
                    style={styles.button}
                    onPress={onClose}
                />
                <Text role="heading" isBold color="textInverse" style={styles.title}>
                    {title}
                </Text>
                <IconButton
                    icon={ChevronLeft}
                    label={getText('export.previousPage')}
                    color="textInverse"
                    isDisabled={pageIndex === 0}
                    onPress={() => onChangePage(pageIndex - 1)}
                />
                <IconButton
                    icon={ChevronRight}
                    label={getText('export.nextPage')}
                    color="textInverse"
                    isDisabled={pageIndex === preview.pageCount - 1}
                    style={styles.button}
                    onPress={() => onChangePage(pageIndex + 1)}
                />
            </View>
            <View style={[styles.page, { paddingBottom: insets.bottom }]}>
                <ZoomablePage key={pageIndex} preview={preview} pageIndex={pageIndex} label={title} />
            </View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surfaceInverse },
    button: { margin: spacing.xs },
    title: { flex: 1 },
    page: { flex: 1, backgroundColor: colors.canvasBackground },
});
