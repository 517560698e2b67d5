import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import ProgressDialog from '../../components/ProgressDialog.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import { spacing } from '../../styles/tokens.js';
import { useExportActions } from './useExportActions.js';
import { getFileKind } from './writeExportFile.js';

export default function ExportActions({ project, format, plan, isBlocked }) {
    const { getText } = useLocalization();
    const { isCompactHeight, isNarrow } = useLayout();
    const fileKind = getFileKind(format, plan);
    const actions = useExportActions({ project, fileKind, plan });
    const shareButtonRef = useRef(null);
    const buttonProps = { isDisabled: isBlocked || actions.isPending, isCompact: isCompactHeight || isNarrow };
    const secondaryProps = { ...buttonProps, variant: 'neutral', style: styles.secondaryButton };

    // React Native calls the callback of measureInWindow synchronously.
    function measureShareButton() {
        let rectangle;
        shareButtonRef.current.measureInWindow((x, y, width, height) => {
            rectangle = { x, y, width, height };
        });
        return rectangle;
    }

    return (
        <View style={styles.row}>
            {fileKind === 'pdf' && (
                <Button
                    {...secondaryProps}
                    label={getText('export.print')}
                    icon={Printer}
                    onPress={actions.printExport}
                />
            )}
            {fileKind === 'png' && (
                <Button
                    {...secondaryProps}
                    label={getText('common.save')}
                    aria-label={getText('photoLibrary.save')}
                    icon={Download}
                    onPress={actions.saveExport}
                />
            )}
            <Button
                {...buttonProps}
                ref={shareButtonRef}
                label={getText(`export.share.${fileKind}`)}
                icon={Share}
                style={styles.shareButton}
                onPress={() => actions.shareExport(measureShareButton)}
            />
            {actions.isPending && (
                <ProgressDialog
                    isImmediate
                    title={getText(`export.progress.${fileKind}`)}
                    progress={actions.progress}
                    onCancel={actions.cancelExport}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    secondaryButton: { flexGrow: 1 },
    shareButton: { flexGrow: 5 },
});
