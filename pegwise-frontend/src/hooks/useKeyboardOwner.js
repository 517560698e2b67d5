import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useOverlayStack } from '../contexts/OverlayContext.js';

// Android emits no event before the keyboard moves.
const EVENT_PREFIX = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';

/** Returns the layer that opened the keyboard, `'screen'` or `'overlay'`, or `null` while the keyboard is closed. */
export function useKeyboardOwner() {
    const topLayer = useOverlayStack().topOverlayId === null ? 'screen' : 'overlay';
    const [owner, setOwner] = useState(null);

    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener(`${EVENT_PREFIX}Show`, () => setOwner(topLayer)),
            Keyboard.addListener(`${EVENT_PREFIX}Hide`, () => setOwner(null)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, [topLayer]);

    return owner;
}
