import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Turns off the iOS back swipe while the caller is mounted, so that a drag can start at the left edge. */
export function useDisabledBackSwipe() {
    const navigation = useNavigation();

    useEffect(() => {
        navigation.setOptions({ gestureEnabled: false });
        return () => navigation.setOptions({ gestureEnabled: true });
    }, [navigation]);
}
