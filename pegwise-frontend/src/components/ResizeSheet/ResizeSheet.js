import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialog } from '../../contexts/DialogContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { getBoardCount } from '../../core/boards/boardLayout.js';
import { useLayout } from '../../hooks/useLayout.js';
import { resetToRoute } from '../../utilities/resetToRoute.js';
import BottomSheet from '../BottomSheet.js';
import Button from '../Button.js';
import Divider from '../Divider.js';
import ListRow from '../ListRow.js';
import PatternPreview from '../PatternPreview.js';
import SizeInputRow from '../SizeInputRow.js';
import AnchorPicker from './AnchorPicker.js';
import { useResizeDraft } from './useResizeDraft.js';

const PREVIEW_HEIGHT_FRACTION = 0.22;

/** Adds or removes rows and columns around the open project's pattern, then opens it in the editor. */
export default function ResizeSheet({ onClose }) {
    const navigation = useNavigation();
    const { getText } = useLocalization();
    const { confirmAction } = useDialog();
    const { height } = useLayout();
    const { project, session } = useOpenProject();
    const { resizedGrid, droppedBeadCount, ...draft } = useResizeDraft(project);
    const resizedProject = useMemo(() => ({ ...project, ...resizedGrid }), [project, resizedGrid]);

    function confirmDroppedBeads() {
        return confirmAction({
            title: getText('resize.confirmTitle', { count: droppedBeadCount }),
            message: getText('resize.confirmMessage'),
            confirmLabel: getText('common.remove'),
        });
    }

    async function applyResize() {
        if (droppedBeadCount === 0 || (await confirmDroppedBeads())) {
            // The marks are kept, so their beads must not be deducted a second time.
            const { hasDeductedInventory } = project;
            session.resetPattern({ ...resizedGrid, hasManualEdits: true, hasDeductedInventory });
            // A new route discards the screen state that refers to the old grid, such as a selection.
            resetToRoute(navigation, 'Editor', { projectId: project.id, isTabSwitch: true });
        }
    }

    return (
        <BottomSheet
            title={getText('resize.title')}
            subtitle={getText('common.boardCount', { count: getBoardCount(resizedProject) })}
            preview={
                <PatternPreview
                    pattern={resizedProject}
                    label={project.name}
                    hasBoardLines
                    style={[styles.preview, { minHeight: height * PREVIEW_HEIGHT_FRACTION }]}
                />
            }
            footer={<Button label={getText('common.apply')} isDisabled={!draft.canApply} onPress={applyResize} />}
            onClose={onClose}
        >
            <View>
                <SizeInputRow
                    title={getText('resize.size')}
                    subtitle={getText('board.sizeHint')}
                    widthField={{ ...draft.widthField, label: getText('resize.width') }}
                    heightField={{ ...draft.heightField, label: getText('resize.height') }}
                    errorMessage={getText('common.wholeNumberError', draft.widthField.range)}
                />
                <Divider />
                <ListRow title={getText('resize.anchor')} subtitle={getText('resize.anchorHint')}>
                    <AnchorPicker anchor={draft.anchor} onChange={draft.setAnchor} />
                </ListRow>
            </View>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    preview: { flexGrow: 1 },
});
