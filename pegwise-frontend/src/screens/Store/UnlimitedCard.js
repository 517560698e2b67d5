import { LinearGradient } from 'expo-linear-gradient';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge.js';
import DesignIllustration from '../../components/DesignIllustration.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, radii, spacing } from '../../styles/tokens.js';
import PurchaseButton from './PurchaseButton.js';

const ILLUSTRATION_SIZE = 104;

export default function UnlimitedCard({ offer, isOwned }) {
    const { getText } = useLocalization();
    const { isNarrow } = useLayout();

    return (
        <LinearGradient
            colors={[colors.primary, colors.primaryDark]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={styles.card}
        >
            <View style={styles.summary}>
                <View style={styles.texts}>
                    <Text role="heading" variant={isNarrow ? 'title' : 'display'} color="textInverse">
                        {getText('store.unlimited.title')}
                    </Text>
                    <Text variant="label" color="textInverse">
                        {getText('store.unlimited.message')}
                    </Text>
                </View>
                <DesignIllustration designId="rainbow" size={ILLUSTRATION_SIZE} tiltDegrees={5} />
            </View>
            {isOwned ? (
                <Badge
                    label={getText('store.unlimited.owned')}
                    icon={CircleCheck}
                    tone="accent"
                    style={styles.ownedBadge}
                />
            ) : (
                <PurchaseButton
                    offer={offer}
                    label={getText('store.unlimited.buy', { price: offer.price })}
                    variant="accent"
                />
            )}
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radii.card },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1, gap: spacing.sm },
    ownedBadge: { alignSelf: 'flex-start', paddingVertical: spacing.sm },
});
