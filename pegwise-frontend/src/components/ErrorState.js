import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useLocalization } from '../contexts/LocalizationContext.js';
import EmptyState from './EmptyState.js';

/** An `EmptyState` for a failure. The action is labeled "Try again" unless `actionLabel` is given. */
export default function ErrorState(stateProps) {
    const { getText } = useLocalization();
    return <EmptyState icon={CircleAlert} tone="error" actionLabel={getText('common.tryAgain')} {...stateProps} />;
}
