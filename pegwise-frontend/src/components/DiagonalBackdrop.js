import { StyleSheet, View } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';
import { colors } from '../styles/tokens.js';

/** The mint triangle behind the top of a screen. */
export default function DiagonalBackdrop() {
    return (
        <View aria-hidden style={styles.backdrop}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
                <Polygon points="0,0 100,0 100,100" fill={colors.accentSoft} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 230, pointerEvents: 'none' },
});
