import { useRoute } from '@react-navigation/native';

/** Returns whether the route is a step of making a new pattern, as opposed to opened from the project menu. */
export function useIsCreationStep() {
    const { projectId, isCreationStep } = useRoute().params;
    return isCreationStep ?? !projectId;
}
