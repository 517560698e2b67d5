import Button from '../../components/Button.js';
import ListCard from '../../components/ListCard.js';
import Notice from '../../components/Notice.js';
import Slider from '../../components/Slider.js';
import TaskProgress from '../../components/TaskProgress.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import CartoonLayout from './CartoonLayout.js';
import CartoonPreview from './CartoonPreview.js';
import { useLocalPreview } from './useLocalPreview.js';

const STRENGTH_STEP_PERCENT = 5;

/** `onApply` receives the options of the cartoon filter. */
export default function LocalTab({ tabs, strengthPercent, onStrengthChange, isApplying, onApply, onKeepOriginal }) {
    const { getText } = useLocalization();
    const strength = strengthPercent / 100;
    const isOriginal = strength === 0;
    const { analysisImage, cartoonUri, pattern, isPending, progress, failedTask } = useLocalPreview(strength);

    const preview = (
        <CartoonPreview cartoonUri={cartoonUri} pattern={pattern}>
            {isPending && <TaskProgress message={getText('cartoon.local.previewing')} progress={progress} />}
        </CartoonPreview>
    );
    const footer = (
        <>
            <Text variant="caption" color="textSecondary" align="center">
                {getText('cartoon.local.notice')}
            </Text>
            <Button
                label={getText(isOriginal ? 'cartoon.local.keepOriginal' : 'cartoon.local.apply')}
                isDisabled={!isOriginal && !analysisImage}
                isLoading={isApplying}
                onPress={isOriginal ? onKeepOriginal : () => onApply({ strength, analysisImage })}
            />
        </>
    );

    return (
        <CartoonLayout tabs={tabs} preview={preview} isPreviewInline footer={footer}>
            {failedTask && (
                <Notice
                    tone="error"
                    message={getText('cartoon.local.previewError')}
                    actionLabel={getText('common.tryAgain')}
                    onAction={failedTask.retryTask}
                />
            )}
            <ListCard>
                <Slider
                    label={getText('cartoon.local.strength')}
                    value={strengthPercent}
                    valueText={isOriginal ? getText('cartoon.local.original') : `${strengthPercent}%`}
                    min={0}
                    max={100}
                    step={STRENGTH_STEP_PERCENT}
                    onChange={onStrengthChange}
                />
            </ListCard>
        </CartoonLayout>
    );
}
