import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useOpenProject } from '../contexts/OpenProjectContext.js';
import { useKeyboardOwner } from '../hooks/useKeyboardOwner.js';
import { useLayout } from '../hooks/useLayout.js';
import { resetToRoute } from '../utilities/resetToRoute.js';
import AppliedInsets from './AppliedInsets.js';
import ProjectMenuButton from './ProjectMenuButton.js';
import ProjectTabBar from './ProjectTabBar.js';
import Screen from './Screen.js';

/** A `Screen` of the open project, with its name, its menu and the tab bar. `isFullScreen` hides all three. */
export default function ProjectScreen({
    activeTab,
    headerActions,
    menuItems,
    isBottomBarHidden = false,
    isFullScreen = false,
    children,
    ...screenProps
}) {
    const navigation = useNavigation();
    const route = useRoute();
    const { getText } = useLocalization();
    const { isTwoPane } = useLayout();
    const { project } = useOpenProject();
    const isKeyboardOpen = useKeyboardOwner() === 'screen';
    const hasRail = isTwoPane && !isFullScreen;
    const hasBottomBar = !isTwoPane && !isFullScreen && !isBottomBarHidden && !isKeyboardOpen;

    function selectTab(routeName) {
        if (routeName !== route.name) {
            resetToRoute(navigation, routeName, { projectId: project.id, isTabSwitch: true });
        }
    }

    return (
        <Screen
            title={project.name}
            subtitle={getText('common.gridSize', { width: project.widthCells, height: project.heightCells })}
            isHeaderHidden={isFullScreen}
            headerActions={
                <>
                    {headerActions}
                    <ProjectMenuButton items={menuItems} />
                </>
            }
            {...screenProps}
        >
            <View style={[styles.fill, hasRail && styles.row]}>
                {hasRail && <ProjectTabBar activeTab={activeTab} isRail onSelect={selectTab} />}
                <View style={styles.fill}>
                    <AppliedInsets isBottomApplied={hasBottomBar}>{children}</AppliedInsets>
                </View>
                {hasBottomBar && <ProjectTabBar activeTab={activeTab} isRail={false} onSelect={selectTab} />}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row' },
});
