import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { colors, spacing } from '../styles/tokens.js';
import Button from './Button.js';
import ProgressBar from './ProgressBar.js';
import Text from './Text.js';

/** Fills its parent with a spinner and `message`, a bar when `progress` is given, and Cancel when `onCancel` is. */
export default function LoadingState({ message, progress, onCancel }) {
    const { getText } = useLocalization();
    const label = message ?? getText('common.loading');

    return (
        <View aria-live="polite" style={styles.container}>
            <ActivityIndicator size="large" color={colors.primary} />
            <Text color="textSecondary" align="center">
                {label}
            </Text>
            {progress !== undefined && <ProgressBar progress={progress} label={label} style={styles.progressBar} />}
            {onCancel && <Button label={getText('common.cancel')} variant="text" isCompact onPress={onCancel} />}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
    progressBar: { width: '100%', maxWidth: 240 },
});
