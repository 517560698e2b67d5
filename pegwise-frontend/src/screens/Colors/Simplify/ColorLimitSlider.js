import Slider from '../../../components/Slider.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { MIN_COLOR_LIMIT } from '../../../core/conversion/optionRanges.js';

/** The highest position removes the limit: it calls `onChange` with `undefined`. */
export default function ColorLimitSlider({ colorLimit, lockedCount, availableCount, onChange }) {
    const { getText } = useLocalization();
    const minLimit = Math.max(MIN_COLOR_LIMIT, lockedCount);
    const maxLimit = Math.max(availableCount, minLimit + 1);
    const value = Math.min(colorLimit ?? maxLimit, maxLimit);

    return (
        <Slider
            label={getText('simplify.colorLimit')}
            value={value}
            valueText={
                value < maxLimit ? getText('common.colorCount', { count: value }) : getText('simplify.allColors')
            }
            min={minLimit}
            max={maxLimit}
            step={1}
            isDisabled={availableCount <= minLimit}
            onChange={(limit) => onChange(limit < maxLimit ? limit : undefined)}
        />
    );
}
