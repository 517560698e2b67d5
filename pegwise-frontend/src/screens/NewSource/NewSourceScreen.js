import Camera from 'lucide-react-native/icons/camera';
import FileDown from 'lucide-react-native/icons/file-down';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageIcon from 'lucide-react-native/icons/image';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet, View } from 'react-native';
import ImportProgress from '../../components/ImportProgress.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Screen from '../../components/Screen.js';
import ScrollPane from '../../components/ScrollPane.js';
import SectionHeader from '../../components/SectionHeader.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useImageAcquisition } from '../../hooks/useImageAcquisition.js';
import { useProjectFileImport } from '../../hooks/useProjectFileImport.js';
import { colors, sizes, spacing } from '../../styles/tokens.js';
import SourceTile from './SourceTile.js';

function SourceRow({ sourceId, ...rowProps }) {
    const { getText } = useLocalization();
    const title = getText(`newSource.${sourceId}.title`);
    const subtitle = getText(`newSource.${sourceId}.subtitle`);
    return <ListRow title={title} subtitle={subtitle} aria-label={title} accessibilityHint={subtitle} {...rowProps} />;
}

export default function NewSourceScreen({ navigation }) {
    const { getText } = useLocalization();
    const acquisition = useImageAcquisition((sourceImage) => navigation.navigate('AdjustImage', { sourceImage }));
    const projectFileImport = useProjectFileImport();

    return (
        <Screen title={getText('newSource.title')} hasBackdrop>
            <ScrollPane>
                <View style={styles.tiles}>
                    <SourceTile
                        icon={Camera}
                        label={getText('newSource.camera')}
                        variant="primary"
                        onPress={acquisition.takePhoto}
                    />
                    <SourceTile
                        icon={ImageIcon}
                        label={getText('newSource.library')}
                        variant="dark"
                        onPress={acquisition.pickLibraryImage}
                    />
                </View>
                <ListCard>
                    <SourceRow sourceId="imageFile" icon={FolderOpen} onPress={acquisition.pickImageFile} />
                    <SourceRow sourceId="gallery" icon={LayoutGrid} onPress={() => navigation.navigate('Gallery')} />
                    <SourceRow
                        sourceId="blankBoard"
                        icon={Pencil}
                        onPress={() => navigation.navigate('GridSetup', { isBlank: true })}
                    />
                </ListCard>
                <View style={styles.importSection}>
                    <SectionHeader title={getText('newSource.importHeading')} />
                    <ListCard>
                        <SourceRow
                            sourceId="chart"
                            icon={ScanLine}
                            onPress={() => navigation.navigate('ChartImport')}
                        />
                        <SourceRow
                            sourceId="projectFile"
                            icon={FileDown}
                            onPress={projectFileImport.importProjectFile}
                        />
                    </ListCard>
                </View>
                <View style={styles.privacyNote}>
                    <Lock size={sizes.smallIcon} color={colors.textSecondary} />
                    <Text variant="label" color="textSecondary" style={styles.privacyText}>
                        {getText('newSource.privacyNote')}
                    </Text>
                </View>
            </ScrollPane>
            {acquisition.isImporting && <ImportProgress />}
            {projectFileImport.isImporting && <ImportProgress message={getText('projectFile.importing')} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', gap: spacing.md },
    importSection: { gap: spacing.md, marginTop: spacing.sm },
    privacyNote: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        marginTop: spacing.sm,
    },
    privacyText: { flexShrink: 1 },
});
