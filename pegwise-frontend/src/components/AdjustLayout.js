import { StyleSheet, View } from 'react-native';
import { useWindowInsets } from '../contexts/OverlayContext.js';
import { useLayout } from '../hooks/useLayout.js';
import { colors } from '../styles/tokens.js';

/**
 * The dark `editor` above the white `controls`, or beside them in landscape. Unlike `TwoPaneLayout`, it gives the
 * image the whole width of an upright tablet, and extends both backgrounds under the side insets.
 */
export default function AdjustLayout({ editor, controls }) {
    const { isLandscape, sidePaneWidth } = useLayout();
    const { left, right, bottom } = useWindowInsets();

    return (
        <View style={[styles.layout, isLandscape && { flexDirection: 'row', marginLeft: -left, marginRight: -right }]}>
            <View style={[styles.editor, isLandscape && { paddingLeft: left, paddingBottom: bottom }]}>{editor}</View>
            <View style={[styles.controls, isLandscape && { width: sidePaneWidth + right, paddingRight: right }]}>
                {controls}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    layout: { flex: 1 },
    editor: { flex: 1, backgroundColor: colors.surfaceInverse },
    controls: { flexShrink: 1, backgroundColor: colors.surface },
});
