import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import PatternCard from '../../components/PatternCard.js';
import { useDialog } from '../../contexts/DialogContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { colors } from '../../styles/tokens.js';

const ICON_SIZE = 40;

/** The card of a project whose files cannot be read, so that the user can see it and delete it. */
export default function DamagedProjectCard(cardProps) {
    const { getText } = useLocalization();
    const { showMessage } = useDialog();

    return (
        <PatternCard
            {...cardProps}
            details={getText('projects.damaged.details')}
            picture={
                <View style={styles.picture}>
                    <TriangleAlert size={ICON_SIZE} color={colors.warning} />
                </View>
            }
            onPress={() =>
                showMessage({ title: getText('projects.damaged.title'), message: getText('projects.damaged.message') })
            }
        />
    );
}

const styles = StyleSheet.create({
    picture: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.warningTint },
});
