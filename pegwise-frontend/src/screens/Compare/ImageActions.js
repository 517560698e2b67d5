import Camera from 'lucide-react-native/icons/camera';
import Download from 'lucide-react-native/icons/download';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import ProgressDialog from '../../components/ProgressDialog.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { planImages } from '../../core/chartExport/png/planImages.js';
import { useCancellableAction } from '../../hooks/useCancellableAction.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useMenu } from '../../hooks/useMenu.js';
import { usePhotoLibrary } from '../../hooks/usePhotoLibrary.js';
import { encodeExportImage } from '../../rendering/export/encodeExportImage.js';
import { spacing } from '../../styles/tokens.js';
import CreateImageButtons from './CreateImageButtons.js';

/** Saves the file at `imageUri` to the photo library, or the bead picture of `project` without one. */
function SaveButton({ project, imageUri, ...buttonProps }) {
    const { getText } = useLocalization();
    const { saveImageFile, savePng } = usePhotoLibrary();
    const { runAction, cancelAction, isPending, progress } = useCancellableAction();
    const [isSaving, setIsSaving] = useState(false);

    function encodePattern() {
        // Compare shows the front of the piece, which mirroring does not change.
        const plan = planImages({ ...project, isMirrored: false }, { style: 'beads', isWholePattern: true });
        return runAction((taskOptions) => encodeExportImage(plan, 0, taskOptions));
    }

    async function handlePress() {
        setIsSaving(true);
        await (imageUri ? saveImageFile(imageUri) : savePng(encodePattern));
        setIsSaving(false);
    }

    return (
        <>
            <Button
                {...buttonProps}
                label={getText('photoLibrary.save')}
                icon={Download}
                isLoading={isSaving}
                onPress={handlePress}
            />
            {isPending && (
                <ProgressDialog title={getText('export.progress.png')} progress={progress} onCancel={cancelAction} />
            )}
        </>
    );
}

function ChangePhotoButton({ finishedPhoto, ...buttonProps }) {
    const { getText } = useLocalization();
    const { showMenu } = useMenu();
    const anchorRef = useRef(null);
    const items = [
        { label: getText('compare.retakePhoto'), icon: Camera, onSelect: finishedPhoto.takePhoto },
        { label: getText('compare.choosePhoto'), icon: ImageIcon, onSelect: finishedPhoto.choosePhoto },
        { label: getText('common.remove'), icon: Trash, isDestructive: true, onSelect: finishedPhoto.removePhoto },
    ];

    return (
        <Button
            {...buttonProps}
            ref={anchorRef}
            label={getText('compare.change')}
            icon={Pencil}
            variant="surface"
            onPress={() => showMenu({ title: getText('compare.imageLabels.finished'), items, anchorRef })}
        />
    );
}

export default function ImageActions({ project, imageKind, imageUri, missingKind, finishedPhoto }) {
    const { isCompactHeight, isNarrow } = useLayout();
    const buttonProps = { isCompact: isCompactHeight || isNarrow, style: styles.button };

    if (missingKind) {
        return (
            <View style={styles.row}>
                <CreateImageButtons
                    {...buttonProps}
                    missingKind={missingKind}
                    projectId={project.id}
                    finishedPhoto={finishedPhoto}
                />
            </View>
        );
    }
    return (
        <View style={styles.row}>
            {imageKind === 'finished' && <ChangePhotoButton {...buttonProps} finishedPhoto={finishedPhoto} />}
            <SaveButton {...buttonProps} project={project} imageUri={imageUri} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1 },
});
