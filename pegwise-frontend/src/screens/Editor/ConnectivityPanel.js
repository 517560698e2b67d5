import CircleCheck from 'lucide-react-native/icons/circle-check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import CloseIcon from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import ProgressBar from '../../components/ProgressBar.js';
import ScrollPane from '../../components/ScrollPane.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, sizes, spacing } from '../../styles/tokens.js';
import BottomPanelFrame from './BottomPanelFrame.js';

function StatusHeader({ icon: Icon, iconColor, title, message, onClose }) {
    const { getText } = useLocalization();

    return (
        <View style={[styles.row, styles.header]}>
            {Icon && <Icon size={sizes.icon} color={iconColor} />}
            <View aria-live="polite" style={styles.fill}>
                <Text role="heading" isBold>
                    {title}
                </Text>
                {message && (
                    <Text variant="caption" color="textSecondary">
                        {message}
                    </Text>
                )}
            </View>
            {onClose && <IconButton icon={CloseIcon} label={getText('common.close')} onPress={onClose} />}
        </View>
    );
}

function RepairButtons({ check, onShowCell }) {
    const { getText } = useLocalization();
    const shownCountRef = useRef(0);
    const { loosePieces, bridgeCells } = check.report;

    function showNextPiece() {
        onShowCell(loosePieces[shownCountRef.current % loosePieces.length].firstCell);
        shownCountRef.current++;
    }

    return (
        <View style={[styles.row, styles.buttons]}>
            <IconButton
                icon={LocateFixed}
                label={getText('editor.connectivity.showNext')}
                onPress={showNextPiece}
                style={styles.showButton}
            />
            <Button
                label={getText('common.remove')}
                variant="neutral"
                isCompact
                onPress={check.removeBeads}
                style={styles.button}
            />
            <Button
                label={getText('editor.connectivity.join', { count: bridgeCells.size })}
                isCompact
                onPress={check.joinBeads}
                style={styles.button}
            />
        </View>
    );
}

/** Without `onClose`, it has no button that closes the check. */
function CheckStatus({ check, onShowCell, onClose }) {
    const { getText } = useLocalization();
    const getCheckText = (key, params) => getText(`editor.connectivity.${key}`, params);
    const { report, error, progress, retryTask } = check;

    if (error) {
        return (
            <>
                <StatusHeader
                    icon={TriangleAlert}
                    iconColor={colors.error}
                    title={getCheckText('failed')}
                    onClose={onClose}
                />
                <Button label={getText('common.tryAgain')} variant="neutral" isCompact onPress={retryTask} />
            </>
        );
    }
    if (!report) {
        return (
            <>
                <StatusHeader title={getCheckText('checking')} onClose={onClose} />
                <ProgressBar progress={progress} label={getCheckText('checking')} />
            </>
        );
    }
    if (report.loosePieces.length === 0) {
        return (
            <>
                <StatusHeader
                    icon={CircleCheck}
                    iconColor={colors.success}
                    title={getCheckText('passedTitle')}
                    message={getCheckText('passedMessage')}
                />
                {onClose && <Button label={getText('common.done')} variant="accent" isCompact onPress={onClose} />}
            </>
        );
    }
    return (
        <>
            <StatusHeader
                icon={TriangleAlert}
                iconColor={colors.warning}
                title={getCheckText('looseTitle', { count: report.looseIndices.length })}
                message={getCheckText('looseMessage')}
                onClose={onClose}
            />
            <RepairButtons check={check} onShowCell={onShowCell} />
        </>
    );
}

/** Replaces the editor's controls while the connectivity check is open. */
export default function ConnectivityPanel({ check, onShowCell }) {
    const { getText } = useLocalization();
    const { isTwoPane } = useLayout();

    if (!isTwoPane) {
        return (
            <BottomPanelFrame>
                <CheckStatus check={check} onShowCell={onShowCell} onClose={check.closeCheck} />
            </BottomPanelFrame>
        );
    }
    return (
        <ScrollPane>
            <Card style={styles.card}>
                <CheckStatus check={check} onShowCell={onShowCell} />
            </Card>
            <Button label={getText('common.done')} variant="surface" onPress={check.closeCheck} />
        </ScrollPane>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    header: { minHeight: sizes.buttonHeight, paddingLeft: spacing.xs },
    fill: { flex: 1 },
    buttons: { flexWrap: 'wrap' },
    button: { flexGrow: 1, flexShrink: 1 },
    showButton: { backgroundColor: colors.background },
    card: { gap: spacing.md },
});
