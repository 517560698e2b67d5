import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../styles/tokens.js';
import Text from './Text.js';

export default function FieldError({ message }) {
    return (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
            <CircleAlert size={sizes.smallIcon} color={colors.error} />
            <Text variant="label" color="error" style={styles.message}>
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
    message: { flex: 1 },
});
