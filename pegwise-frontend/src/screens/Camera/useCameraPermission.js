import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks for camera access on mount, and reads it again when the user returns from the system's Settings. */
export function useCameraPermission() {
    const [permission, requestPermission, refreshPermission] = useCameraPermissions({ request: true });

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) => state === 'active' && refreshPermission());
        return () => subscription.remove();
    }, [refreshPermission]);

    return { permission, requestPermission };
}
