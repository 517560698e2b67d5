import { useKeepAwake } from 'expo-keep-awake';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ProgressDialog from '../../components/ProgressDialog.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { colors, spacing } from '../../styles/tokens.js';

// The progress at the start of each stage. Only the upload reports a fraction of its own.
const STAGE_PROGRESS = { uploading: 0.1, pending: 0.3, generating: 0.5, downloading: 0.8, saving: 0.9 };
const UPLOAD_FRACTION = STAGE_PROGRESS.pending - STAGE_PROGRESS.uploading;

export default function JobProgressDialog({ stage, fraction, onCancel }) {
    const { getText } = useLocalization();
    const stageText = getText(`cartoon.job.stages.${stage}`);
    // A job can outlast the screen's timeout, and a locked phone suspends the app and its requests.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    return (
        <ProgressDialog
            title={getText('cartoon.job.title')}
            message={getText('cartoon.job.message')}
            progress={STAGE_PROGRESS[stage] + fraction * UPLOAD_FRACTION}
            isImmediate
            onCancel={onCancel}
        >
            <View aria-live="polite" style={styles.status}>
                <ActivityIndicator color={colors.success} />
                <Text variant="label" isBold style={styles.stage}>
                    {stageText}
                </Text>
            </View>
        </ProgressDialog>
    );
}

const styles = StyleSheet.create({
    status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    stage: { flex: 1 },
});
