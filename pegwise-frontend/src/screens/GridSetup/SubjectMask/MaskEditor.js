import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import HeaderButton from '../../../components/HeaderButton.js';
import Overlay from '../../../components/Overlay.js';
import Screen from '../../../components/Screen.js';
import TaskProgress from '../../../components/TaskProgress.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { useWindowInsets } from '../../../contexts/OverlayContext.js';
import { useDisabledBackSwipe } from '../../../hooks/useDisabledBackSwipe.js';
import { useElementSize } from '../../../hooks/useElementSize.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { colors } from '../../../styles/tokens.js';
import MaskCanvas from './MaskCanvas.js';
import MaskControls from './MaskControls.js';
import { useMaskDraft } from './useMaskDraft.js';

/** The full-window stroke editor. Done and Back both call `onClose({ subjectMask, maskStrokes })`, so no work is lost. */
export default function MaskEditor({ image, subjectMask, maskStrokes, onClose }) {
    const { getText } = useLocalization();
    const { isLandscape } = useLayout();
    const { left } = useWindowInsets();
    const landscapeStyle = { flexDirection: 'row', marginLeft: -left, paddingLeft: left };
    const [canvasSize, handleCanvasLayout] = useElementSize();
    const draft = useMaskDraft(image, { subjectMask, maskStrokes }, onClose);
    useDisabledBackSwipe();

    const canvas = (
        <View onLayout={handleCanvasLayout} style={styles.canvas}>
            {canvasSize && (
                <MaskCanvas
                    size={canvasSize}
                    image={image}
                    subjectMask={draft.result.subjectMask}
                    maskStrokes={draft.maskStrokes}
                    mode={draft.mode}
                    onStroke={draft.addStroke}
                />
            )}
            {draft.task.isPending && (
                <TaskProgress message={getText('subjectMask.progress')} progress={draft.task.progress} />
            )}
        </View>
    );

    return (
        <Overlay onClose={draft.submitDraft}>
            <Screen
                title={getText('subjectMask.refine')}
                headerActions={
                    <HeaderButton
                        icon={Undo2}
                        label={getText('common.undo')}
                        isDisabled={draft.maskStrokes.length === 0}
                        onPress={draft.undoStroke}
                    />
                }
                onBack={draft.submitDraft}
            >
                <View style={[styles.panes, isLandscape && landscapeStyle]}>
                    {canvas}
                    <MaskControls draft={draft} />
                </View>
            </Screen>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    panes: { flex: 1, backgroundColor: colors.canvasBackground },
    canvas: { flex: 1, overflow: 'hidden' },
});
