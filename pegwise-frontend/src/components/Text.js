import { Text as NativeText } from 'react-native';
import { useFontStyle } from '../hooks/useFontStyle.js';
import { colors, fontSizes, MAX_FONT_SCALE } from '../styles/tokens.js';

const LINE_HEIGHT_RATIO = 1.3;

/** `variant` names a font size and `color` names a color, both from the design tokens. */
export default function Text({
    variant = 'body',
    isBold = variant === 'display' || variant === 'title',
    color = 'textPrimary',
    align,
    style,
    ...textProps
}) {
    const fontStyle = useFontStyle(isBold);
    const fontSize = fontSizes[variant];
    const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);

    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[fontStyle, { fontSize, lineHeight, color: colors[color], textAlign: align }, style]}
            {...textProps}
        />
    );
}
