import { StyleSheet, View } from 'react-native';
import BeadSwatch from '../../components/BeadSwatch.js';
import Card from '../../components/Card.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { CARTOON_TIERS } from '../../core/cloudCartoon/cloudOptions.js';
import { colors, spacing } from '../../styles/tokens.js';
import PurchaseButton from './PurchaseButton.js';

/** `beadCount` is the number of golden beads that illustrate the pack. */
export default function PointPackCard({ points, beadCount, offer }) {
    const { getText } = useLocalization();

    return (
        <Card style={styles.card}>
            <View style={styles.beads}>
                {Array.from({ length: beadCount }, (_, beadIndex) => (
                    <BeadSwatch key={beadIndex} hex={colors.pointBalanceBackground} />
                ))}
            </View>
            <Text variant="title" align="center">
                {getText('common.pointCount', { count: points })}
            </Text>
            <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
                {getText('store.points.packHint', { count: Math.floor(points / CARTOON_TIERS.standard.cost) })}
            </Text>
            <PurchaseButton
                offer={offer}
                label={offer.price}
                screenReaderLabel={getText('store.points.buy', { points, price: offer.price })}
                isCompact
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, gap: spacing.xs },
    beads: { flexDirection: 'row', justifyContent: 'center', paddingVertical: spacing.xs },
    hint: { flexGrow: 1, marginBottom: spacing.sm },
});
