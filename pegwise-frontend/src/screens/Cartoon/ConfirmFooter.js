import { useNavigation } from '@react-navigation/native';
import { useNetworkState } from 'expo-network';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useWallet } from '../../contexts/WalletContext.js';
import { useLayout } from '../../hooks/useLayout.js';

function ConfirmNotice({ isOffline, missingPoints }) {
    const navigation = useNavigation();
    const { getText } = useLocalization();

    if (isOffline) {
        return <Notice tone="warning" icon={WifiOff} message={getText('cartoon.cloud.offline')} />;
    }
    if (missingPoints > 0) {
        return (
            <Notice
                tone="warning"
                icon={Sparkles}
                message={getText('cartoon.cloud.shortBalance', { count: missingPoints })}
                actionLabel={getText('store.title')}
                onAction={() => navigation.navigate('Store')}
            />
        );
    }
    return (
        <Text variant="caption" color="textSecondary" align="center">
            {getText('cartoon.cloud.uploadHint')}
        </Text>
    );
}

/** The Confirm button with its `cost`, under what it will do or why it is disabled. */
export default function ConfirmFooter({ cost, isRunning, onConfirm }) {
    const { getText } = useLocalization();
    const { points } = useWallet();
    const { isCompactHeight } = useLayout();
    // `isConnected` is undefined until the platform has answered.
    const isOffline = useNetworkState().isConnected === false;
    // The balance of a running job no longer includes its cost.
    const missingPoints = isRunning ? 0 : cost - points;

    return (
        <>
            <ConfirmNotice isOffline={isOffline} missingPoints={missingPoints} />
            <Button
                label={getText('cartoon.cloud.confirm', { price: getText('common.pointCount', { count: cost }) })}
                isCompact={isCompactHeight}
                isDisabled={isOffline || missingPoints > 0 || isRunning}
                onPress={onConfirm}
            />
        </>
    );
}
