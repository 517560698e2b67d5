import { useIsFocused } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import ScrollPane from '../../components/ScrollPane.js';
import SectionHeader from '../../components/SectionHeader.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useWallet } from '../../contexts/WalletContext.js';
import { FREE_PROJECT_LIMIT } from '../../core/project/projectLimit.js';
import { POINT_PACKS, UNLIMITED_PRODUCT_ID } from '../../core/wallet/products.js';
import { colors, spacing } from '../../styles/tokens.js';
import PointPackCard from './PointPackCard.js';
import UnlimitedCard from './UnlimitedCard.js';
import { useStore } from './useStore.js';

const PACK_BEAD_COUNTS = [1, 3];

/** With the route parameter `isAtProjectLimit`, says why it opened, and closes once Unlimited Canvas is owned. */
export default function StoreScreen({ navigation, route }) {
    const { getText } = useLocalization();
    const { points, isUnlimited } = useWallet();
    const { isUnavailable, hasLoadError, reloadProducts, getOffer, isRestoring, restorePurchases } = useStore();
    const isFocused = useIsFocused();
    const isAtProjectLimit = route.params?.isAtProjectLimit ?? false;

    useEffect(() => {
        if (isAtProjectLimit && isUnlimited && isFocused) {
            navigation.goBack();
        }
    }, [isAtProjectLimit, isUnlimited, isFocused, navigation]);

    return (
        <Screen title={getText('store.title')} hasBackdrop>
            <ScrollPane>
                {isAtProjectLimit && (
                    <Notice tone="warning" message={getText('store.limitNotice', { limit: FREE_PROJECT_LIMIT })} />
                )}
                {isUnavailable && <Notice message={getText('store.unavailableNotice')} />}
                {hasLoadError && (
                    <Notice
                        tone="error"
                        message={getText('store.loadFailed')}
                        actionLabel={getText('common.tryAgain')}
                        onAction={reloadProducts}
                    />
                )}
                <UnlimitedCard offer={getOffer(UNLIMITED_PRODUCT_ID)} isOwned={isUnlimited} />

                <SectionHeader title={getText('store.points.title')} isLarge>
                    <Badge
                        label={getText('common.pointCount', { count: points })}
                        icon={Sparkles}
                        tone="points"
                        style={styles.balance}
                    />
                </SectionHeader>
                <View style={styles.packs}>
                    {POINT_PACKS.map((pack, packIndex) => (
                        <PointPackCard
                            key={pack.productId}
                            points={pack.points}
                            beadCount={PACK_BEAD_COUNTS[packIndex]}
                            offer={getOffer(pack.productId)}
                        />
                    ))}
                </View>
                <Text variant="caption" color="textSecondary" style={styles.note}>
                    {getText('store.points.note')}
                </Text>

                <ListCard>
                    <ListRow
                        icon={History}
                        title={getText('pointHistory.title')}
                        subtitle={getText('store.historyHint')}
                        onPress={() => navigation.navigate('PointHistory')}
                    />
                    <ListRow
                        icon={RefreshCw}
                        title={getText('store.restore.title')}
                        subtitle={getText('store.restore.hint')}
                        isDisabled={isUnavailable}
                        aria-busy={isRestoring}
                        onPress={restorePurchases}
                    >
                        {isRestoring && <ActivityIndicator color={colors.primary} />}
                    </ListRow>
                </ListCard>
            </ScrollPane>
        </Screen>
    );
}

const styles = StyleSheet.create({
    balance: { marginVertical: spacing.xs },
    packs: { flexDirection: 'row', gap: spacing.md },
    note: { paddingHorizontal: spacing.xs },
});
