import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/tokens.js';

/** The elements `before` and `after`, with an arrow between them. `children` float over the frame. */
export default function BeforeAfterFrame({ before, after, minHeight, children }) {
    return (
        <View style={[styles.frame, { minHeight }]}>
            {before}
            <View style={styles.arrow}>
                <ArrowRight size={sizes.smallIcon} color={colors.textSecondary} />
            </View>
            {after}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        flexGrow: 1,
        flexDirection: 'row',
        gap: spacing.sm,
        padding: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.background,
    },
    arrow: { justifyContent: 'center' },
});
