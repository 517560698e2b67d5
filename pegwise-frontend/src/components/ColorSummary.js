import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { spacing } from '../styles/tokens.js';
import BeadSwatch from './BeadSwatch.js';
import Text from './Text.js';

/** A color's swatch and code, over its name and special finish, then `detail`. */
export default function ColorSummary({ color, detail }) {
    const { getText } = useLocalization();
    const finishLabel = color.finish !== 'solid' && getText(`colorPicker.finishes.${color.finish}`);
    const description = [color.name, finishLabel].filter(Boolean).join(' · ');

    return (
        <View style={styles.summary}>
            <BeadSwatch hex={color.hex} />
            <View style={styles.texts}>
                <Text isBold numberOfLines={1} adjustsFontSizeToFit>
                    {color.code}
                </Text>
                {description ? (
                    <Text variant="caption" color="textSecondary" numberOfLines={2}>
                        {description}
                    </Text>
                ) : null}
                {detail ? (
                    <Text variant="label" color="textSecondary">
                        {detail}
                    </Text>
                ) : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
});
