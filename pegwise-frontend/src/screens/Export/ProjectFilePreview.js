import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import PatternThumbnail from '../../components/PatternThumbnail.js';
import Text from '../../components/Text.js';
import { createFileName } from '../../core/chartExport/createFileName.js';
import { PROJECT_FILE_SUFFIX } from '../../core/project/projectFile/projectFileFormat.js';
import { useLayout } from '../../hooks/useLayout.js';
import { spacing } from '../../styles/tokens.js';

export default function ProjectFilePreview({ project }) {
    const { isTwoPane } = useLayout();

    return (
        <View style={styles.frame}>
            <Card style={[styles.card, isTwoPane && styles.paneCard]}>
                <PatternThumbnail pattern={project} label={project.name} style={styles.thumbnail} />
                <Text variant="label" isBold align="center" numberOfLines={1} ellipsizeMode="middle">
                    {createFileName(project.name, PROJECT_FILE_SUFFIX)}
                </Text>
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.md },
    card: { flex: 1, width: '70%', maxWidth: 380, maxHeight: 410, gap: spacing.sm },
    paneCard: { width: '100%' },
    thumbnail: { flex: 1 },
});
