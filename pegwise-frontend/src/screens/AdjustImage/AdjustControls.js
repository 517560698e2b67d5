import RotateCw from 'lucide-react-native/icons/rotate-cw';
import FlipVertical from 'lucide-react-native/icons/triangles-centerline-dashed-horizontal';
import FlipHorizontal from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import AdjustPanel from '../../components/AdjustPanel.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import Text from '../../components/Text.js';
import ToolButton from '../../components/ToolButton.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useLayout } from '../../hooks/useLayout.js';

const FIXED_RATIO_OPTIONS = [
    { value: 1, label: '1:1' },
    { value: 4 / 3, label: '4:3' },
    { value: 3 / 4, label: '3:4' },
    { value: 16 / 9, label: '16:9' },
];

/** `editor` is the result of `useImageAdjustments`. */
export default function AdjustControls({ editor, onNext }) {
    const { getText } = useLocalization();
    const { isCompactHeight, isNarrow } = useLayout();

    return (
        <AdjustPanel onNext={onNext}>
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
        </AdjustPanel>
    );
}

const styles = StyleSheet.create({
    tools: { flexDirection: 'row' },
});
