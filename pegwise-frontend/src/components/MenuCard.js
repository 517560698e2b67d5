import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useHaptics } from '../hooks/useHaptics.js';
import { useMenu } from '../hooks/useMenu.js';
import { colors, radii, shadows, sizes } from '../styles/tokens.js';
import Touchable from './Touchable.js';

const MENU_ICON_FRAME_SIZE = 26;

/**
 * A pressable card. Its `menuItems`, if any, open on a long press and, with `hasMenuButton`, from a button in its
 * corner. `name` and `hint` are for screen readers.
 */
export default function MenuCard({
    name,
    hint,
    width,
    menuItems,
    hasMenuButton = Boolean(menuItems),
    onPress,
    style,
    children,
}) {
    const { getText } = useLocalization();
    const { playSelectionHaptic } = useHaptics();
    const { showMenu } = useMenu();
    const anchorRef = useRef(null);

    const openMenu = () => showMenu({ title: name, items: menuItems, anchorRef });

    function handleLongPress() {
        playSelectionHaptic();
        openMenu();
    }

    return (
        <View style={{ width }}>
            <Touchable
                ref={anchorRef}
                aria-label={name}
                accessibilityHint={hint}
                onPress={onPress}
                onLongPress={menuItems && handleLongPress}
                style={[styles.card, style]}
            >
                {children}
            </Touchable>
            {hasMenuButton && (
                <Touchable aria-label={getText('projects.menu', { name })} onPress={openMenu} style={styles.menuButton}>
                    <View style={styles.menuIconFrame}>
                        <Ellipsis size={sizes.smallIcon} color={colors.textPrimary} />
                    </View>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
    menuButton: {
        position: 'absolute',
        top: 2,
        right: 2,
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
    },
    menuIconFrame: {
        width: MENU_ICON_FRAME_SIZE,
        height: MENU_ICON_FRAME_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
        boxShadow: shadows.control,
    },
});
