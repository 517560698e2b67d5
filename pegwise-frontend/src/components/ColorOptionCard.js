import BeadSwatch from './BeadSwatch.js';
import OptionCard from './OptionCard.js';
import Text from './Text.js';

const SWATCH_SIZE = 30;
const MAX_SHORT_CODE_LENGTH = 5;

/** An `OptionCard` with the swatch and code of `color` above `children`. */
export default function ColorOptionCard({ color, children, ...cardProps }) {
    return (
        <OptionCard {...cardProps}>
            <BeadSwatch hex={color.hex} size={SWATCH_SIZE} />
            <Text
                variant={color.code.length > MAX_SHORT_CODE_LENGTH ? 'caption' : 'label'}
                isBold
                numberOfLines={1}
                adjustsFontSizeToFit
            >
                {color.code}
            </Text>
            {children}
        </OptionCard>
    );
}
