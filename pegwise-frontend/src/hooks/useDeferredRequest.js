import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Returns `deferUntilFocus(request)`, to call before opening another route. When the caller's route regains focus,
 * the latest `onFocus` is called once, with `request`.
 */
export function useDeferredRequest(onFocus) {
    const navigation = useNavigation();
    const deferredRef = useRef(null);
    const handleFocus = useEffectEvent(() => {
        const deferred = deferredRef.current;
        deferredRef.current = null;
        if (deferred) {
            onFocus(deferred.request);
        }
    });

    useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

    return function deferUntilFocus(request) {
        deferredRef.current = { request };
    };
}
