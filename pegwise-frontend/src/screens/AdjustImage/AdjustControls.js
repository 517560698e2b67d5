import RotateCw from 'lucide-react-native/icons/rotate-cw';
import FlipVertical from 'lucide-react-native/icons/triangles-centerline-dashed-horizontal';
import FlipHorizontal from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Footer from '../../components/Footer.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import Text from '../../components/Text.js';
import ToolButton from '../../components/ToolButton.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import { sizes, spacing } from '../../styles/tokens.js';

const FIXED_RATIO_OPTIONS = [
    { value: 1, label: '1:1' },
    { value: 4 / 3, label: '4:3' },
    { value: 3 / 4, label: '3:4' },
    { value: 16 / 9, label: '16:9' },
];

/** `editor` is the result of `useImageAdjustments`. */
export default function AdjustControls({ editor, onNext }) {
    const { getText } = useLocalization();
    const { isLandscape, isCompactHeight, isNarrow } = useLayout();

    return (
        <>
            <View style={[styles.controls, isLandscape && styles.fill]}>
                {!isNarrow && !isCompactHeight && (
                    <Text variant="label" color="textSecondary" align="center">
                        {getText('adjustImage.hint')}
                    </Text>
                )}
                <SegmentedControl
                    label={getText('adjustImage.cropShape')}
                    options={[{ value: null, label: getText('adjustImage.free') }, ...FIXED_RATIO_OPTIONS]}
                    value={editor.aspectRatio}
                    onChange={editor.selectAspectRatio}
                />
                <View style={styles.tools}>
                    <ToolButton icon={RotateCw} label={getText('adjustImage.rotate')} onPress={editor.rotateImage} />
                    <ToolButton
                        icon={FlipHorizontal}
                        label={getText('adjustImage.flipHorizontally')}
                        onPress={editor.flipImageHorizontally}
                    />
                    <ToolButton
                        icon={FlipVertical}
                        label={getText('adjustImage.flipVertically')}
                        onPress={editor.flipImageVertically}
                    />
                    <ToolButton icon={Undo} label={getText('common.reset')} onPress={editor.resetAdjustments} />
                </View>
            </View>
            <Footer>
                <Button label={getText('common.next')} onPress={onNext} />
            </Footer>
        </>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1, justifyContent: 'center' },
    controls: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: sizes.maxFormWidth,
        gap: spacing.md,
        paddingVertical: spacing.md,
        paddingHorizontal: spacing.lg,
    },
    tools: { flexDirection: 'row' },
});
