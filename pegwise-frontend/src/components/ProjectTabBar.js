import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Images from 'lucide-react-native/icons/images';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useWindowInsets } from '../contexts/OverlayContext.js';
import { colors, radii, sizes, spacing } from '../styles/tokens.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const TAB_ICONS = { Colors: Palette, Editor: Pencil, Build: Grid3x3, Compare: Images, Export: Share };

/** The five screens of a project, as a bottom bar or, with `isRail`, as a rail on the left. */
export default function ProjectTabBar({ activeTab, isRail, onSelect }) {
    const { getText } = useLocalization();
    const insets = useWindowInsets();
    const railStyle = [styles.rail, { marginLeft: -insets.left, paddingLeft: insets.left }];

    return (
        <View role="tablist" style={[isRail ? railStyle : styles.bar, { paddingBottom: insets.bottom }]}>
            {Object.entries(TAB_ICONS).map(([routeName, Icon]) => {
                const isActive = routeName === activeTab;
                const color = isActive ? 'primary' : 'textSecondary';
                return (
                    <Touchable
                        key={routeName}
                        role="tab"
                        aria-selected={isActive}
                        onPress={() => onSelect(routeName)}
                        style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
                    >
                        <View style={[styles.iconFrame, isActive && styles.activeIconFrame]}>
                            <Icon size={sizes.icon} color={colors[color]} />
                        </View>
                        <Text variant="caption" isBold color={color} numberOfLines={1}>
                            {getText(`project.tabs.${routeName}`)}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    // A pane that extends under the left inset passes behind the rail.
    rail: { zIndex: 1, paddingTop: spacing.xs, backgroundColor: colors.surface },
    tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
    barTab: { flexGrow: 1, paddingVertical: 6 },
    railTab: { flex: 1, minWidth: 76, maxHeight: 72, paddingHorizontal: spacing.xs },
    iconFrame: {
        paddingVertical: spacing.xs,
        paddingHorizontal: spacing.lg,
        overflow: 'hidden',
        borderRadius: radii.pill,
    },
    activeIconFrame: { backgroundColor: colors.primaryTint },
});
