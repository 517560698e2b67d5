import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { colors, radii, sizes, spacing } from '../styles/tokens.js';
import BottomSheet from './BottomSheet.js';
import Button from './Button.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

function OptionPicker({ label, options, value, onChange, ...pickerProps }) {
    return (
        <Picker
            accessibilityLabel={label}
            prompt={label}
            selectedValue={value}
            onValueChange={(_, optionIndex) => onChange(options[optionIndex].value)}
            {...pickerProps}
        >
            {options.map((option) => (
                <Picker.Item key={option.value} label={option.label} value={option.value} />
            ))}
        </Picker>
    );
}

function WheelSheet({ label, options, value, onChange, onClose }) {
    const { getText } = useLocalization();
    const [draftValue, setDraftValue] = useState(value);

    function handleDone() {
        onClose();
        onChange(draftValue);
    }

    return (
        <BottomSheet
            title={label}
            isScrollable={false}
            onClose={onClose}
            footer={<Button label={getText('common.done')} onPress={handleDone} />}
        >
            <OptionPicker
                label={label}
                options={options}
                value={draftValue}
                onChange={setDraftValue}
                itemStyle={styles.wheelItem}
            />
        </BottomSheet>
    );
}

/**
 * Shows the selected one of `options` (`[{ value, label }]`) and opens the platform's picker. On iOS, that is a wheel
 * in a sheet. On Android, the picker lies transparent over the field and opens its own dialog.
 */
export default function PickerField({ label, options, value, onChange, isLabelHidden = false, style }) {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const valueLabel = options.find((option) => option.value === value)?.label;
    const pickerProps = { label, options, value, onChange: (nextValue) => nextValue !== value && onChange(nextValue) };

    const content = (
        <View aria-hidden={Platform.OS !== 'ios'} style={styles.field}>
            <View style={styles.texts}>
                {!isLabelHidden && (
                    <Text variant="caption" color="textSecondary">
                        {label}
                    </Text>
                )}
                <Text isBold numberOfLines={2}>
                    {valueLabel}
                </Text>
            </View>
            <View>
                <ChevronDown size={sizes.smallIcon} color={colors.textPrimary} />
            </View>
        </View>
    );

    if (Platform.OS === 'ios') {
        return (
            <Touchable
                aria-label={label}
                aria-valuetext={valueLabel}
                onPress={() => setIsSheetOpen(true)}
                style={style}
            >
                {content}
                {isSheetOpen && <WheelSheet {...pickerProps} onClose={() => setIsSheetOpen(false)} />}
            </Touchable>
        );
    }
    return (
        <View style={style}>
            {content}
            <OptionPicker {...pickerProps} style={styles.transparentPicker} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: {
        flexGrow: 1,
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingVertical: spacing.xs,
        paddingHorizontal: spacing.md,
        borderRadius: radii.input,
        backgroundColor: colors.background,
    },
    texts: { flexGrow: 1, flexShrink: 1 },
    // TalkBack skips a view whose opacity is 0.
    transparentPicker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.002 },
    wheelItem: { color: colors.textPrimary },
});
