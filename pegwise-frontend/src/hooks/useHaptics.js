import * as Haptics from 'expo-haptics';
import { useMemo } from 'react';
import { useSettings } from '../contexts/SettingsContext.js';

/** Returns the app's haptic effects. They do nothing while haptics are off in Settings. */
export function useHaptics() {
    const { isHapticsEnabled } = useSettings().settings;

    return useMemo(
        () => ({
            playSelectionHaptic() {
                if (isHapticsEnabled) {
                    Haptics.selectionAsync();
                }
            },
            playSuccessHaptic() {
                if (isHapticsEnabled) {
                    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
                }
            },
        }),
        [isHapticsEnabled],
    );
}
