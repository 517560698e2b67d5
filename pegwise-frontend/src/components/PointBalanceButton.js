import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useWallet } from '../contexts/WalletContext.js';
import { sizes, spacing } from '../styles/tokens.js';
import Badge from './Badge.js';
import Touchable from './Touchable.js';

/** Shows the point balance on the header, and opens the Store. */
export default function PointBalanceButton() {
    const navigation = useNavigation();
    const { getText, formatNumber } = useLocalization();
    const { points } = useWallet();

    return (
        <Touchable
            aria-label={getText('common.pointCount', { count: points })}
            accessibilityHint={getText('store.openHint')}
            onPress={() => navigation.navigate('Store')}
            style={styles.button}
        >
            <Badge label={formatNumber(points)} icon={Sparkles} tone="points" style={styles.badge} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xs },
    badge: { minHeight: 32 },
});
