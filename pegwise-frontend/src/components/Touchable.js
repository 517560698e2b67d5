import { Pressable, StyleSheet } from 'react-native';
import { opacities } from '../styles/tokens.js';

/** A `Pressable` with the app's pressed and disabled states. */
export default function Touchable({ role = 'button', isDisabled = false, style, ...pressableProps }) {
    return (
        <Pressable
            role={role}
            disabled={isDisabled}
            style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: opacities.pressed },
    disabled: { opacity: opacities.disabled },
});
