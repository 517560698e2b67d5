import { View } from 'react-native';
import { useElementSize } from '../hooks/useElementSize.js';

/** The box of a pattern picture. It calls `children(size)` once it has a size. Without `label`, it is decorative. */
export default function PatternFrame({ label, style, children }) {
    const [size, handleLayout] = useElementSize();
    const accessibilityProps = label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true };

    return (
        <View {...accessibilityProps} style={style} onLayout={handleLayout}>
            {size && children(size)}
        </View>
    );
}
