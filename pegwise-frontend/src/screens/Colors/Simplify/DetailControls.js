import Divider from '../../../components/Divider.js';
import Slider from '../../../components/Slider.js';
import SwitchRow from '../../../components/SwitchRow.js';
import Text from '../../../components/Text.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';

const MAX_PERCENT = 100;
const PERCENT_STEP = 5;

export default function DetailControls({ options, onChange }) {
    const { getText } = useLocalization();
    const percent = Math.round((options.ditherStrength ?? 0) * MAX_PERCENT);
    const isDitheringMerged = percent > 0 && options.shouldMergeIsolatedCells;
    const canSharpen = options.samplingMode !== 'dominant';

    return (
        <>
            <SwitchRow
                title={getText('simplify.preserveHue.title')}
                subtitle={getText('simplify.preserveHue.subtitle')}
                value={Boolean(options.shouldPreserveHue)}
                onChange={(shouldPreserveHue) => onChange({ shouldPreserveHue })}
            />
            <Divider />
            {canSharpen && (
                <>
                    <SwitchRow
                        title={getText('simplify.sharpen.title')}
                        subtitle={getText('simplify.sharpen.subtitle')}
                        value={Boolean(options.shouldSharpenEdges)}
                        onChange={(shouldSharpenEdges) => onChange({ shouldSharpenEdges })}
                    />
                    <Divider />
                </>
            )}
            <Slider
                label={getText('simplify.dithering.title')}
                value={percent}
                valueText={
                    percent > 0 ? getText('simplify.dithering.percent', { percent }) : getText('simplify.dithering.off')
                }
                min={0}
                max={MAX_PERCENT}
                step={PERCENT_STEP}
                onChange={(value) => onChange({ ditherStrength: value / MAX_PERCENT })}
            />
            <Text variant="label" color="textSecondary">
                {getText(isDitheringMerged ? 'simplify.dithering.mergeHint' : 'simplify.dithering.hint')}
            </Text>
        </>
    );
}
