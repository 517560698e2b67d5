import Gift from 'lucide-react-native/icons/gift';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import ListRow from '../../components/ListRow.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';

const REASON_ICONS = { welcome: Gift, purchase: ShoppingBag, cartoon: WandSparkles, refund: Undo2 };
const DATE_FORMAT = { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' };

export default function LedgerRow({ entry: { delta, reason, at } }) {
    const { getText, formatNumber, language } = useLocalization();
    const isCredit = delta > 0;

    return (
        <ListRow
            accessible
            icon={REASON_ICONS[reason]}
            title={getText(`pointHistory.reasons.${reason}`)}
            subtitle={new Date(at).toLocaleString(language, DATE_FORMAT)}
        >
            <Text variant="title" color={isCredit ? 'success' : 'textPrimary'}>
                {`${isCredit ? '+' : '−'}${formatNumber(Math.abs(delta))}`}
            </Text>
        </ListRow>
    );
}
