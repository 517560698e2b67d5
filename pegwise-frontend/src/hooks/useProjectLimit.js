import { useNavigation } from '@react-navigation/native';
import { useProjects } from '../contexts/ProjectsContext.js';
import { useWallet } from '../contexts/WalletContext.js';
import { canAddProject } from '../core/project/projectLimit.js';
import { useDeferredRequest } from './useDeferredRequest.js';

/**
 * Returns `runWithinProjectLimit(action)`, through which a screen creates, imports or duplicates a project. At the
 * limit, it opens the Store instead, and runs `action` if the user returns with Unlimited Canvas.
 */
export function useProjectLimit() {
    const navigation = useNavigation();
    const { getSummaries } = useProjects();
    const { isUnlimited } = useWallet();
    const isWithinLimit = () => canAddProject({ summaries: getSummaries(), isUnlimited });
    const deferUntilFocus = useDeferredRequest((blockedAction) => isWithinLimit() && blockedAction());

    async function runWithinProjectLimit(action) {
        if (isWithinLimit()) {
            await action();
        } else {
            deferUntilFocus(action);
            navigation.navigate('Store', { isAtProjectLimit: true });
        }
    }

    return { runWithinProjectLimit };
}
