import Smartphone from 'lucide-react-native/icons/smartphone';
import Button from '../../components/Button.js';
import ListCard from '../../components/ListCard.js';
import Notice from '../../components/Notice.js';
import Slider from '../../components/Slider.js';
import TaskProgress from '../../components/TaskProgress.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import CartoonLayout from './CartoonLayout.js';
import CartoonPreview from './CartoonPreview.js';
import { useLocalPreview } from './useLocalPreview.js';

const STRENGTH_STEP_PERCENT = 5;

/** `onApply` receives the options of the cartoon filter. */
export default function LocalTab({ tabs, strengthPercent, onStrengthChange, isApplying, onApply, onKeepOriginal }) {
    const { getText } = useLocalization();
    const strength = strengthPercent / 100;
    const { analysisImage, cartoonUri, pattern, isPending, progress, failedTask } = useLocalPreview(strength);

    const preview = (
        <CartoonPreview cartoonUri={cartoonUri} pattern={pattern}>
            {isPending && <TaskProgress message={getText('cartoon.local.previewing')} progress={progress} />}
        </CartoonPreview>
    );
    const footer =
        strength === 0 ? (
            <Button label={getText('cartoon.local.keepOriginal')} isLoading={isApplying} onPress={onKeepOriginal} />
        ) : (
            <Button
                label={getText('cartoon.local.apply')}
                isDisabled={!analysisImage}
                isLoading={isApplying}
                onPress={() => onApply({ strength, analysisImage })}
            />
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
                    valueText={strength === 0 ? getText('cartoon.local.original') : `${strengthPercent}%`}
                    min={0}
                    max={100}
                    step={STRENGTH_STEP_PERCENT}
                    onChange={onStrengthChange}
                />
            </ListCard>
            <Notice icon={Smartphone} message={getText('cartoon.local.notice')} />
        </CartoonLayout>
    );
}
