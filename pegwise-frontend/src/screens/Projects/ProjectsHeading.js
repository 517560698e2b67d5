import Badge from '../../components/Badge.js';
import SectionHeader from '../../components/SectionHeader.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useWallet } from '../../contexts/WalletContext.js';
import { FREE_PROJECT_LIMIT } from '../../core/project/projectLimit.js';

/** "My projects", with the counter unless the user owns Unlimited Canvas. */
export default function ProjectsHeading({ projectCount }) {
    const { getText } = useLocalization();
    const { isUnlimited } = useWallet();

    return (
        <SectionHeader title={getText('projects.title')} isLarge>
            {!isUnlimited && <Badge label={getText('projects.counter', { projectCount, limit: FREE_PROJECT_LIMIT })} />}
        </SectionHeader>
    );
}
