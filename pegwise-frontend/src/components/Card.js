import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../styles/tokens.js';

export default function Card({ style, ...viewProps }) {
    return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    card: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
});
