import Sparkles from 'lucide-react-native/icons/sparkles';
import { FlatList, StyleSheet } from 'react-native';
import Card from '../../components/Card.js';
import ListCard from '../../components/ListCard.js';
import Screen from '../../components/Screen.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useWindowInsets } from '../../contexts/OverlayContext.js';
import { useWallet } from '../../contexts/WalletContext.js';
import { colors, sizes, spacing } from '../../styles/tokens.js';
import LedgerRow from './LedgerRow.js';

/** The ledger, newest first. It is never empty, because it starts with the free points. */
export default function PointHistoryScreen() {
    const { getText } = useLocalization();
    const { points, ledger } = useWallet();
    const insets = useWindowInsets();

    const balanceCard = (
        <Card accessible style={styles.balance}>
            <Sparkles size={sizes.icon} color={colors.textPrimary} />
            <Text isBold style={styles.balanceLabel}>
                {getText('pointHistory.balance')}
            </Text>
            <Text variant="display">{getText('common.pointCount', { count: points })}</Text>
        </Card>
    );

    return (
        <Screen title={getText('pointHistory.title')} hasBackdrop>
            <FlatList
                data={[...ledger].reverse()}
                ListHeaderComponent={balanceCard}
                renderItem={({ item }) => (
                    <ListCard>
                        <LedgerRow entry={item} />
                    </ListCard>
                )}
                contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxFormWidth, gap: spacing.sm, padding: spacing.lg },
    balance: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: spacing.sm,
        marginBottom: spacing.sm,
        padding: spacing.xl,
        backgroundColor: colors.pointBalanceBackground,
    },
    balanceLabel: { flexGrow: 1 },
});
