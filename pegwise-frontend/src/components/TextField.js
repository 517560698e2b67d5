import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useFontStyle } from '../hooks/useFontStyle.js';
import { colors, fontSizes, MAX_FONT_SCALE, radii, sizes, spacing } from '../styles/tokens.js';

/** A one-line input. `label` is for screen readers; the caller shows the visible label. */
export default function TextField({
    label,
    value,
    icon: Icon,
    isBold = false,
    isInvalid = false,
    onChangeText,
    onBlur,
    style,
    inputStyle,
    ...inputProps
}) {
    const fontStyle = useFontStyle(isBold);
    const [isFocused, setIsFocused] = useState(false);

    // Inside an overlay, `value` arrives one render after the keystroke. Showing the stale value in between would
    // move the cursor and end the composition of Chinese text, so the typed text is shown until `value` changes.
    const [draft, setDraft] = useState({ value, text: value });
    if (draft.value !== value) {
        setDraft({ value, text: value });
    }

    function handleChangeText(text) {
        setDraft({ value, text });
        onChangeText(text);
    }

    function handleBlur() {
        setIsFocused(false);
        onBlur?.();
    }

    return (
        <View style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
            {Icon && (
                <View style={styles.icon}>
                    <Icon size={sizes.smallIcon} color={colors.textSecondary} />
                </View>
            )}
            <TextInput
                aria-label={label}
                value={draft.text}
                returnKeyType="done"
                disableFullscreenUI
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                placeholderTextColor={colors.textSecondary}
                cursorColor={colors.primary}
                onChangeText={handleChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={handleBlur}
                style={[styles.input, fontStyle, inputStyle]}
                {...inputProps}
            />
        </View>
    );
}

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        borderWidth: BORDER_WIDTH,
        borderColor: 'transparent',
        borderRadius: radii.input,
        backgroundColor: colors.background,
    },
    focused: { borderColor: colors.textPrimary },
    invalid: { borderColor: colors.error, backgroundColor: colors.errorTint },
    icon: { paddingLeft: spacing.sm },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.touchTarget,
        marginVertical: -BORDER_WIDTH,
        paddingVertical: 0,
        paddingHorizontal: spacing.sm,
        fontSize: fontSizes.body,
        color: colors.textPrimary,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
