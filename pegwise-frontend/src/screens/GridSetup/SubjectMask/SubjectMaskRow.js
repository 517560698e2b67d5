import Brush from 'lucide-react-native/icons/brush';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button.js';
import Notice from '../../../components/Notice.js';
import ProgressDialog from '../../../components/ProgressDialog.js';
import SwitchRow from '../../../components/SwitchRow.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { BACKGROUND } from '../../../core/conversion/mask/maskValue.js';
import { segmentSubject } from '../../../core/conversion/mask/segmentSubject.js';
import { isAbortError } from '../../../core/scheduling/abortError.js';
import { useCancellableAction } from '../../../hooks/useCancellableAction.js';
import { spacing } from '../../../styles/tokens.js';
import MaskEditor from './MaskEditor.js';

const NO_STROKES = [];

/**
 * The "Remove background" switch and its editor. `image` is `null` while it is decoded. `onChange` receives
 * `{ subjectMask, maskStrokes }`, both `undefined` when the switch is off.
 */
export default function SubjectMaskRow({ image, subjectMask, maskStrokes = NO_STROKES, onChange }) {
    const { getText } = useLocalization();
    const { runAction, cancelAction, isPending, progress } = useCancellableAction();
    const [isEditorOpen, setIsEditorOpen] = useState(false);
    const [hasError, setHasError] = useState(false);
    // Switching off and on again, to compare the two patterns, keeps the strokes.
    const [retainedStrokes, setRetainedStrokes] = useState(NO_STROKES);
    const isNothingRemoved = Boolean(subjectMask) && !subjectMask.data.includes(BACKGROUND);

    async function enableMask() {
        setHasError(false);
        try {
            const mask = await runAction((taskOptions) =>
                segmentSubject(image, { maskStrokes: retainedStrokes, ...taskOptions }),
            );
            onChange({ subjectMask: mask, maskStrokes: retainedStrokes });
        } catch (error) {
            setHasError(!isAbortError(error));
        }
    }

    function disableMask() {
        if (isPending) {
            cancelAction();
        } else {
            setRetainedStrokes(maskStrokes);
            onChange({ subjectMask: undefined, maskStrokes: undefined });
        }
    }

    function closeEditor(result) {
        setIsEditorOpen(false);
        if (result.subjectMask !== subjectMask) {
            onChange(result);
        }
    }

    return (
        <View>
            <SwitchRow
                title={getText('subjectMask.title')}
                subtitle={getText(isNothingRemoved ? 'subjectMask.nothingRemoved' : 'subjectMask.subtitle')}
                value={Boolean(subjectMask) || isPending}
                isDisabled={!image}
                onChange={(isEnabled) => (isEnabled ? enableMask() : disableMask())}
            />
            {hasError && (
                <Notice
                    tone="error"
                    message={getText('subjectMask.error')}
                    actionLabel={getText('common.tryAgain')}
                    onAction={enableMask}
                    style={styles.action}
                />
            )}
            {subjectMask && (
                <Button
                    label={getText('subjectMask.refine')}
                    icon={Brush}
                    variant="accent"
                    isCompact
                    isDisabled={!image}
                    onPress={() => setIsEditorOpen(true)}
                    style={styles.action}
                />
            )}
            {isPending && (
                <ProgressDialog title={getText('subjectMask.progress')} progress={progress} onCancel={cancelAction} />
            )}
            {isEditorOpen && (
                <MaskEditor image={image} subjectMask={subjectMask} maskStrokes={maskStrokes} onClose={closeEditor} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    action: { marginBottom: spacing.md },
});
