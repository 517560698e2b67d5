import Button from '../../../components/Button.js';
import Slider from '../../../components/Slider.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { NEUTRAL_TONE, TONE_NAMES } from '../../../core/conversion/optionRanges.js';

const MAX_LEVEL = 100;
const LEVEL_STEP = 5;
// The slider library treats a value of 0 as unset, so 0 cannot be the middle of the track.
const NEUTRAL_POSITION = MAX_LEVEL;

export default function ToneControls({ options, onChange }) {
    const { getText } = useLocalization();
    const tone = options.toneAdjustments ?? NEUTRAL_TONE;
    const setLevel = (name, level) => onChange({ toneAdjustments: { ...tone, [name]: level / MAX_LEVEL } });

    return (
        <>
            {TONE_NAMES.map((name) => {
                const level = Math.round(tone[name] * MAX_LEVEL);
                return (
                    <Slider
                        key={name}
                        label={getText(`simplify.tone.${name}`)}
                        value={level + NEUTRAL_POSITION}
                        valueText={level > 0 ? `+${level}` : String(level)}
                        min={NEUTRAL_POSITION - MAX_LEVEL}
                        max={NEUTRAL_POSITION + MAX_LEVEL}
                        step={LEVEL_STEP}
                        onChange={(position) => setLevel(name, position - NEUTRAL_POSITION)}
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
