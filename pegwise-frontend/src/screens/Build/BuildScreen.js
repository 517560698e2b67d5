import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import BoardSetupSheet from '../../components/BoardSetupSheet.js';
import EmptyState from '../../components/EmptyState.js';
import KeepScreenOn from '../../components/KeepScreenOn.js';
import ProjectScreen from '../../components/ProjectScreen.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useBuildMenuItems } from '../../hooks/useBuildMenuItems.js';
import { useBuildProgress } from '../../hooks/useBuildProgress.js';
import { resetToRoute } from '../../utilities/resetToRoute.js';
import BoardSelector from './BoardSelector.js';

export default function BuildScreen({ navigation, route }) {
    const { getText } = useLocalization();
    const { beadCount } = useBuildProgress();
    const [isSetupOpen, setIsSetupOpen] = useState(false);
    const openSetup = () => setIsSetupOpen(true);
    const menuItems = useBuildMenuItems({ onOpenSetup: openSetup });

    return (
        <ProjectScreen activeTab="Build" hasBackdrop menuItems={menuItems}>
            <KeepScreenOn />
            {beadCount > 0 ? (
                <BoardSelector onOpenSetup={openSetup} />
            ) : (
                <EmptyState
                    icon={Pencil}
                    title={getText('build.empty.title')}
                    message={getText('build.empty.message')}
                    actionLabel={getText('build.empty.action')}
                    onAction={() =>
                        resetToRoute(navigation, 'Editor', { projectId: route.params.projectId, isTabSwitch: true })
                    }
                />
            )}
            {isSetupOpen && <BoardSetupSheet onClose={() => setIsSetupOpen(false)} />}
        </ProjectScreen>
    );
}
