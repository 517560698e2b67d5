import Package from 'lucide-react-native/icons/package';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import BeadSwatch from '../../components/BeadSwatch.js';
import HeaderButton from '../../components/HeaderButton.js';
import PointBalanceButton from '../../components/PointBalanceButton.js';
import Screen from '../../components/Screen.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useProjectSummaries } from '../../contexts/ProjectsContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useProjectLimit } from '../../hooks/useProjectLimit.js';
import { colors, spacing } from '../../styles/tokens.js';
import EmptyProjects from './EmptyProjects.js';
import ProjectGrid from './ProjectGrid.js';

const LOGO_SIZE = 28;

function AppTitle() {
    const { getText } = useLocalization();
    const { isNarrow } = useLayout();

    return (
        <View style={styles.title}>
            <BeadSwatch hex={colors.accent} size={LOGO_SIZE} />
            <Text
                role="heading"
                variant={isNarrow ? 'title' : 'display'}
                color="textInverse"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.name}
            >
                {getText('common.appName')}
            </Text>
        </View>
    );
}

export default function ProjectsScreen({ navigation }) {
    const { getText } = useLocalization();
    const { runWithinProjectLimit } = useProjectLimit();
    const summaries = useProjectSummaries().filter((summary) => !summary.isSample);

    const handleCreate = () => runWithinProjectLimit(() => navigation.navigate('NewSource'));

    const headerActions = (
        <>
            <PointBalanceButton />
            <HeaderButton
                icon={Package}
                label={getText('inventory.title')}
                onPress={() => navigation.navigate('Inventory')}
            />
            <HeaderButton
                icon={Settings}
                label={getText('settings.title')}
                onPress={() => navigation.navigate('Settings')}
            />
        </>
    );

    return (
        <Screen titleContent={<AppTitle />} headerActions={headerActions} hasBackdrop>
            {summaries.length === 0 ? (
                <EmptyProjects onCreate={handleCreate} />
            ) : (
                <ProjectGrid summaries={summaries} onCreate={handleCreate} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.sm },
    name: { flexShrink: 1 },
});
