import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text.js';
import { clampNumber } from '../../core/math/clampNumber.js';
import { useElementSize } from '../../hooks/useElementSize.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { spacing } from '../../styles/tokens.js';

const CAPTION_HEIGHT = 20;

/** A box of `aspectRatio` for `children`, as large as fits above its `caption`. */
export default function Figure({ aspectRatio, caption, style, children }) {
    const [size, handleLayout] = useElementSize();
    const captionHeight = CAPTION_HEIGHT * useFontScale();
    const height = size ? clampNumber(size.height - captionHeight, 0, size.width / aspectRatio) : 0;

    return (
        <View onLayout={handleLayout} style={[styles.figure, style]}>
            <View style={{ width: height * aspectRatio, height }}>{children}</View>
            <Text aria-hidden variant="caption" isBold color="textSecondary">
                {caption}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    figure: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
