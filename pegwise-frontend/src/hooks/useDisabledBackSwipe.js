import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Turns the iOS back swipe off while the calling component is mounted, so that it cannot take over a drag. */
export function useDisabledBackSwipe() {
    const navigation = useNavigation();

    useEffect(() => {
        navigation.setOptions({ gestureEnabled: false });
        return () => navigation.setOptions({ gestureEnabled: true });
    }, [navigation]);
}
