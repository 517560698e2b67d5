import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { ActivityIndicator, PixelRatio, StyleSheet } from 'react-native';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { colors, shadows, sizes, spacing } from '../../styles/tokens.js';
import { usePageImage } from './usePageImage.js';

// A page is encoded on the JavaScript thread, so its size is limited.
const MAX_LONG_SIDE_PIXELS = 1100;

export default function PreviewPage({ preview, pageIndex, size, onOpen }) {
    const { getText } = useLocalization();
    const [isImageLoaded, setIsImageLoaded] = useState(false);
    const longSidePixels = PixelRatio.getPixelSizeForLayoutSize(Math.max(size.width, size.height));
    const {
        value: uri,
        error,
        retryTask,
    } = usePageImage(preview, pageIndex, Math.min(longSidePixels, MAX_LONG_SIDE_PIXELS));

    if (error) {
        return (
            <Touchable style={[styles.page, size]} onPress={retryTask}>
                <CircleAlert size={sizes.icon} color={colors.error} />
                <Text variant="caption" align="center">
                    {getText('export.previewError')}
                </Text>
                <Text variant="label" isBold color="primaryText">
                    {getText('common.tryAgain')}
                </Text>
            </Touchable>
        );
    }
    return (
        <Touchable
            aria-label={getText('chartExport.pageNumber', { number: pageIndex + 1, total: preview.pageCount })}
            aria-busy={!uri}
            style={[styles.page, size]}
            onPress={onOpen}
        >
            {!isImageLoaded && <ActivityIndicator color={colors.primary} />}
            {uri && (
                <Image
                    source={{ uri }}
                    contentFit="contain"
                    cachePolicy="none"
                    style={StyleSheet.absoluteFill}
                    onLoad={() => setIsImageLoaded(true)}
                />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    page: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        backgroundColor: colors.surface,
        boxShadow: shadows.control,
    },
});
