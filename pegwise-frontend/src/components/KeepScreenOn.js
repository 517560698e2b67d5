import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useSettings } from '../contexts/SettingsContext.js';

function WakeLock() {
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    return null;
}

/** Keeps the screen on while the setting is on and the route has focus. A covered route stays mounted. */
export default function KeepScreenOn() {
    const isFocused = useIsFocused();
    const { keepScreenOn } = useSettings().settings;
    return isFocused && keepScreenOn ? <WakeLock /> : null;
}
