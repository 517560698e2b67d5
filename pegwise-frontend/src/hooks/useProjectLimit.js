import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useProjects } from '../contexts/ProjectsContext.js';
import { useWallet } from '../contexts/WalletContext.js';
import { canAddProject } from '../core/project/projectLimit.js';

/**
 * Returns `runWithinProjectLimit(action)`, through which a screen creates, imports or duplicates a project. At the
 * limit, it opens the Store instead, and runs `action` if the user returns with Unlimited Canvas.
 */
export function useProjectLimit() {
    const navigation = useNavigation();
    const { getSummaries } = useProjects();
    const { isUnlimited } = useWallet();
    const blockedActionRef = useRef(null);

    const isWithinLimit = useCallback(
        () => canAddProject({ summaries: getSummaries(), isUnlimited }),
        [getSummaries, isUnlimited],
    );

    useFocusEffect(
        useCallback(() => {
            const blockedAction = blockedActionRef.current;
            blockedActionRef.current = null;
            if (blockedAction && isWithinLimit()) {
                blockedAction();
            }
        }, [isWithinLimit]),
    );

    async function runWithinProjectLimit(action) {
        if (isWithinLimit()) {
            await action();
        } else {
            blockedActionRef.current = action;
            navigation.navigate('Store', { isAtProjectLimit: true });
        }
    }

    return { runWithinProjectLimit };
}
