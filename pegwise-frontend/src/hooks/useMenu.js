import { useActionSheet } from '@expo/react-native-action-sheet';
import CloseIcon from 'lucide-react-native/icons/x';
import { Platform, StyleSheet } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useWindowInsets } from '../contexts/OverlayContext.js';
import { colors, fontSizes, radii, sizes, spacing } from '../styles/tokens.js';
import { getPopoverAnchor } from '../utilities/getPopoverAnchor.js';
import { useFontStyle } from './useFontStyle.js';

/** Returns the icons of `items` and of Cancel. The native sheet of iOS cannot take React elements. */
function renderIcons(items) {
    if (Platform.OS === 'ios' || items.some((item) => !item.icon)) {
        return undefined;
    }
    return [...items, { icon: CloseIcon }].map(({ icon: Icon, isDestructive }, itemIndex) => (
        <Icon key={itemIndex} size={sizes.icon} color={isDestructive ? colors.error : colors.textSecondary} />
    ));
}

/**
 * Returns `showMenu({ title, items, anchorRef })`, which opens an action sheet. An item is
 * `{ label, icon, onSelect, isDestructive }`. On iPad, the sheet points at the view in `anchorRef`.
 */
export function useMenu() {
    const { showActionSheetWithOptions } = useActionSheet();
    const { getText } = useLocalization();
    const insets = useWindowInsets();
    const regularFont = useFontStyle(false);
    const boldFont = useFontStyle(true);

    function showMenu({ title, items, anchorRef }) {
        showActionSheetWithOptions(
            {
                title,
                options: [...items.map((item) => item.label), getText('common.cancel')],
                icons: renderIcons(items),
                cancelButtonIndex: items.length,
                destructiveButtonIndex: items.flatMap((item, itemIndex) => (item.isDestructive ? [itemIndex] : [])),
                anchor: getPopoverAnchor(anchorRef),
                userInterfaceStyle: 'light',
                destructiveColor: colors.error,
                textStyle: { ...regularFont, color: colors.textPrimary },
                titleTextStyle: { ...boldFont, fontSize: fontSizes.title, color: colors.textPrimary },
                containerStyle: { ...styles.sheet, paddingBottom: insets.bottom + spacing.sm },
            },
            (itemIndex) => items[itemIndex]?.onSelect(),
        );
    }

    return { showMenu };
}

const styles = StyleSheet.create({
    sheet: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: sizes.maxFormWidth,
        paddingHorizontal: spacing.sm,
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
    },
});
