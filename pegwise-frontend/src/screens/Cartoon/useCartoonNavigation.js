import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useIsCreationStep } from '../../hooks/useIsCreationStep.js';
import { resetToRoute } from '../../utilities/resetToRoute.js';

/** As a creation step, the screen lies between Grid Setup and Colors. Otherwise it returns to the route that opened it. */
export function useCartoonNavigation() {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const { projectId } = useRoute().params;
    const isCreationStep = useIsCreationStep();
    const goBack = () => navigation.goBack();
    const openGridSetup = () => resetToRoute(navigation, 'GridSetup', { projectId, isCreationStep });
    const openColors = () => resetToRoute(navigation, 'Colors', { projectId });

    // Grid Setup is no longer in the stack, so the platform's own back action would open Projects.
    useHardwareBack(openGridSetup, isCreationStep && isFocused);
    useEffect(() => navigation.setOptions({ gestureEnabled: !isCreationStep }), [navigation, isCreationStep]);

    return {
        isCreationStep,
        openPreviousScreen: isCreationStep ? openGridSetup : goBack,
        openNextScreen: isCreationStep ? openColors : goBack,
    };
}
