import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useElementSize } from '../hooks/useElementSize.js';
import { useLayout } from '../hooks/useLayout.js';
import { colors, sizes, spacing } from '../styles/tokens.js';
import HeaderButton from './HeaderButton.js';
import Text from './Text.js';

/** The raspberry bar over the mint stripe. `titleContent` replaces the back button and the centered title. */
export default function ScreenHeader({ title, subtitle, titleContent, actions, onBack }) {
    const { getText } = useLocalization();
    const { isCompactHeight } = useLayout();
    const insets = useSafeAreaInsets();
    const [actionsSize, handleActionsLayout] = useElementSize();

    return (
        <View style={[styles.header, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
            <View style={[styles.bar, isCompactHeight && styles.compactBar]}>
                {titleContent ?? (
                    <>
                        <View style={[styles.backSlot, actionsSize && { flexBasis: actionsSize.width }]}>
                            {onBack && (
                                <HeaderButton icon={ArrowLeft} label={getText('common.back')} onPress={onBack} />
                            )}
                        </View>
                        <View style={[styles.titles, isCompactHeight && styles.compactTitles]}>
                            <Text
                                role="heading"
                                variant="title"
                                color="textInverse"
                                numberOfLines={1}
                                style={styles.title}
                            >
                                {title}
                            </Text>
                            {subtitle ? (
                                <Text variant="caption" color="textInverse" numberOfLines={1} style={styles.subtitle}>
                                    {subtitle}
                                </Text>
                            ) : null}
                        </View>
                    </>
                )}
                <View onLayout={handleActionsLayout} style={styles.actions}>
                    {actions}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { borderBottomWidth: sizes.stripeHeight, borderColor: colors.accent, backgroundColor: colors.primary },
    bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
    compactBar: { minHeight: sizes.touchTarget },
    // As wide as the actions, which centers the title. It shrinks first when the title is long.
    backSlot: { flexShrink: 100_000, minWidth: sizes.touchTarget },
    titles: {
        flexGrow: 1,
        flexShrink: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.xs,
    },
    compactTitles: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
    title: { flexShrink: 1, maxWidth: '100%' },
    subtitle: { maxWidth: '100%' },
    actions: {
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        marginLeft: 'auto',
        flexDirection: 'row',
        alignItems: 'center',
    },
});
