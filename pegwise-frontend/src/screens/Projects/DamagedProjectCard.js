import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import PatternCard from '../../components/PatternCard.js';
import { useDialog } from '../../contexts/DialogContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useProjectActions } from '../../hooks/useProjectActions.js';
import { colors } from '../../styles/tokens.js';

const ICON_SIZE = 40;

/** Stands in for a project whose files cannot be read, so that the user can see it and delete it. */
export default function DamagedProjectCard({ summary, width }) {
    const { getText } = useLocalization();
    const { showMessage } = useDialog();
    const name = summary.name || getText('projects.damaged.unknownName');
    const { deleteProject } = useProjectActions({ ...summary, name });

    return (
        <PatternCard
            name={name}
            details={getText('projects.damaged.details')}
            picture={
                <View style={styles.picture}>
                    <TriangleAlert size={ICON_SIZE} color={colors.warning} />
                </View>
            }
            width={width}
            menuItems={[{ label: getText('common.delete'), isDestructive: true, onSelect: deleteProject }]}
            onPress={() =>
                showMessage({ title: getText('projects.damaged.title'), message: getText('projects.damaged.message') })
            }
        />
    );
}

const styles = StyleSheet.create({
    picture: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.warningTint },
});
