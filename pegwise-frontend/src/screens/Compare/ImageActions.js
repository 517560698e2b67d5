import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { spacing } from '../../styles/tokens.js';
import ChangePhotoButton from './ChangePhotoButton.js';
import CreateImageButtons from './CreateImageButtons.js';
import SaveImageButton from './SaveImageButton.js';

export default function ImageActions({ project, imageKind, imageUri, missingKind, finishedPhoto }) {
    const { isCompactHeight, isNarrow } = useLayout();
    const buttonProps = { isCompact: isCompactHeight || isNarrow, style: styles.button };

    if (missingKind) {
        return (
            <View style={styles.row}>
                <CreateImageButtons
                    {...buttonProps}
                    missingKind={missingKind}
                    projectId={project.id}
                    finishedPhoto={finishedPhoto}
                />
            </View>
        );
    }
    return (
        <View style={styles.row}>
            {imageKind === 'finished' && <ChangePhotoButton {...buttonProps} finishedPhoto={finishedPhoto} />}
            <SaveImageButton {...buttonProps} project={project} imageUri={imageUri} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1 },
});
