import Button from '../../../components/Button.js';
import Slider from '../../../components/Slider.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { NEUTRAL_TONE, TONE_NAMES } from '../../../core/conversion/optionRanges.js';

const MAX_LEVEL = 100;
const LEVEL_STEP = 5;

export default function ToneControls({ options, onChange }) {
    const { getText } = useLocalization();
    const tone = options.toneAdjustments ?? NEUTRAL_TONE;

    return (
        <>
            {TONE_NAMES.map((name) => {
                const level = Math.round(tone[name] * MAX_LEVEL);
                return (
                    <Slider
                        key={name}
                        label={getText(`simplify.tone.${name}`)}
                        value={level}
                        valueText={level > 0 ? `+${level}` : String(level)}
                        min={-MAX_LEVEL}
                        max={MAX_LEVEL}
                        step={LEVEL_STEP}
                        onChange={(value) => onChange({ toneAdjustments: { ...tone, [name]: value / MAX_LEVEL } })}
                    />
                );
            })}
            <Button
                label={getText('common.reset')}
                variant="text"
                isCompact
                isDisabled={TONE_NAMES.every((name) => tone[name] === 0)}
                onPress={() => onChange({ toneAdjustments: NEUTRAL_TONE })}
            />
        </>
    );
}
