import Download from 'lucide-react-native/icons/download';
import Button from '../../components/Button.js';
import ProgressDialog from '../../components/ProgressDialog.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { planImages } from '../../core/chartExport/png/planImages.js';
import { useBlockingAction } from '../../hooks/useBlockingAction.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { usePhotoLibrary } from '../../hooks/usePhotoLibrary.js';
import { encodeExportImage } from '../../rendering/export/encodeExportImage.js';

/** Saves the file at `imageUri` to the photo library, or the bead picture of `project` without one. */
export default function SaveImageButton({ project, imageUri, ...buttonProps }) {
    const { getText } = useLocalization();
    const { saveImageFile, savePng } = usePhotoLibrary();
    const { runAction, cancelAction, isPending, progress } = useBlockingAction();
    const saveAction = useExclusiveAction();

    function encodePattern() {
        // Compare shows the front of the piece, which mirroring does not change.
        const plan = planImages({ ...project, isMirrored: false }, { style: 'beads', isWholePattern: true });
        return runAction((taskOptions) => encodeExportImage(plan, 0, taskOptions));
    }

    function handlePress() {
        saveAction.runAction(() => (imageUri ? saveImageFile(imageUri) : savePng(encodePattern)));
    }

    return (
        <>
            <Button
                {...buttonProps}
                label={getText('photoLibrary.save')}
                icon={Download}
                isLoading={saveAction.isPending}
                onPress={handlePress}
            />
            {isPending && (
                <ProgressDialog
                    isImmediate
                    title={getText('export.progress.png')}
                    progress={progress}
                    onCancel={cancelAction}
                />
            )}
        </>
    );
}
