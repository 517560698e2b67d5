import CloudOff from 'lucide-react-native/icons/cloud-off';
import EmptyState from '../../components/EmptyState.js';
import ScrollPane from '../../components/ScrollPane.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';

/** The Cloud tab of a build that has no backend address. */
export default function CloudUnavailable({ tabs, onOpenLocal }) {
    const { getText } = useLocalization();

    return (
        <ScrollPane>
            {tabs}
            <EmptyState
                icon={CloudOff}
                title={getText('cartoon.unavailable.title')}
                message={getText('cartoon.unavailable.message')}
                actionLabel={getText('cartoon.unavailable.action')}
                onAction={onOpenLocal}
            />
        </ScrollPane>
    );
}
