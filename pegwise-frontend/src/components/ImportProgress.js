import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { colors, spacing } from '../styles/tokens.js';
import Card from './Card.js';
import Text from './Text.js';

/** Covers its parent while a picked file is opened. */
export default function ImportProgress({ message }) {
    const { getText } = useLocalization();
    const label = message ?? getText('imageImport.importing');

    return (
        <View accessible role="progressbar" aria-label={label} aria-live="polite" style={styles.scrim}>
            <Card style={styles.card}>
                <ActivityIndicator size="large" color={colors.primary} />
                <Text isBold align="center">
                    {label}
                </Text>
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    scrim: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
        padding: spacing.xl,
        backgroundColor: colors.scrim,
    },
    card: { gap: spacing.md, padding: spacing.xl },
});
