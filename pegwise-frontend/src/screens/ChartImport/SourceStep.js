import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, View } from 'react-native';
import ImportProgress from '../../components/ImportProgress.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Screen from '../../components/Screen.js';
import ScrollPane from '../../components/ScrollPane.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import { spacing } from '../../styles/tokens.js';
import ChartIllustration from './ChartIllustration.js';

/** `acquisition` is the result of `useImageAcquisition`. */
export default function SourceStep({ acquisition }) {
    const { getText } = useLocalization();
    const { isCompactHeight } = useLayout();
    const sources = [
        { id: 'library', icon: ImageIcon, onPress: acquisition.pickLibraryImage },
        { id: 'camera', icon: Camera, onPress: acquisition.takePhoto },
        { id: 'file', icon: FolderOpen, onPress: acquisition.pickImageFile },
    ];

    return (
        <Screen title={getText('chartImport.title')} hasBackdrop>
            <ScrollPane maxWidth={isCompactHeight ? '100%' : undefined}>
                <View style={[styles.content, isCompactHeight && styles.row]}>
                    <View style={[styles.introduction, isCompactHeight && styles.column]}>
                        <ChartIllustration />
                        <Text role="heading" variant="title" align="center">
                            {getText('chartImport.source.heading')}
                        </Text>
                        <Text variant="label" color="textSecondary" align="center" style={styles.message}>
                            {getText('chartImport.source.message')}
                        </Text>
                    </View>
                    <ListCard style={isCompactHeight && styles.column}>
                        {sources.map(({ id, ...rowProps }) => (
                            <ListRow
                                key={id}
                                title={getText(`chartImport.source.${id}.title`)}
                                subtitle={getText(`chartImport.source.${id}.subtitle`)}
                                aria-label={getText(`chartImport.source.${id}.title`)}
                                {...rowProps}
                            />
                        ))}
                    </ListCard>
                </View>
            </ScrollPane>
            {acquisition.isImporting && <ImportProgress />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
    row: { flexDirection: 'row', alignItems: 'center' },
    column: { flex: 1 },
    introduction: { alignItems: 'center', gap: spacing.sm },
    message: { maxWidth: 360 },
});
