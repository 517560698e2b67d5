import BottomSheet from '../../../components/BottomSheet.js';
import Button from '../../../components/Button.js';
import ErrorState from '../../../components/ErrorState.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../../contexts/OpenProjectContext.js';
import SimplifyControls from './SimplifyControls.js';
import SimplifyPreview from './SimplifyPreview.js';
import { useSimplification } from './useSimplification.js';

/**
 * Previews simpler versions of the open project, which must have a bead. `onApply({ pattern, fields, message })`
 * resolves to whether the pattern was applied.
 */
export default function SimplifySheet({ onApply, onClose }) {
    const { getText } = useLocalization();
    const { project } = useOpenProject();
    const simplification = useSimplification(project);
    const { previewTask, setOptions, canApply, projectFields, savedColorCount } = simplification;
    const preview = previewTask.value;

    async function applyPreview() {
        const message = getText('simplify.applied', { count: preview.pattern.palette.length });
        if (await onApply({ pattern: preview.pattern, fields: projectFields, message })) {
            onClose();
        }
    }

    function formatSummary() {
        const colorText = getText('common.colorCount', { count: preview.pattern.palette.length });
        return `${colorText} · ${getText('simplify.isolatedCount', { count: preview.isolatedCount })}`;
    }

    if (previewTask.error) {
        return (
            <BottomSheet key="error" title={getText('simplify.title')} onClose={onClose}>
                <ErrorState
                    title={getText('simplify.error.title')}
                    message={getText('simplify.error.message')}
                    onAction={previewTask.retryTask}
                />
            </BottomSheet>
        );
    }
    return (
        <BottomSheet
            title={getText('simplify.title')}
            subtitle={preview ? formatSummary() : getText('common.loading')}
            preview={
                <SimplifyPreview
                    project={project}
                    savedColorCount={savedColorCount}
                    previewTask={previewTask}
                    onCancel={preview ? () => setOptions(preview.options) : onClose}
                />
            }
            footer={<Button label={getText('common.apply')} isDisabled={!canApply} onPress={applyPreview} />}
            isScrollable={false}
            isFullHeight
            onClose={onClose}
        >
            <SimplifyControls simplification={simplification} />
        </BottomSheet>
    );
}
