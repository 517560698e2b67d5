import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, useState } from 'react';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useOpenProject } from '../contexts/OpenProjectContext.js';
import { useMenu } from '../hooks/useMenu.js';
import HeaderButton from './HeaderButton.js';
import RenameDialog from './RenameDialog.js';

/** Opens the menu of the open project: a screen's own `items` when it has any, or else the creation steps. */
export default function ProjectMenuButton({ items }) {
    const navigation = useNavigation();
    const { getText } = useLocalization();
    const { showMenu } = useMenu();
    const { project, session } = useOpenProject();
    const [isRenaming, setIsRenaming] = useState(false);
    const anchorRef = useRef(null);

    function getProjectItems() {
        const createRouteItem = (textKey, routeName) => ({
            label: getText(textKey),
            onSelect: () => navigation.navigate(routeName, { projectId: project.id }),
        });
        const imageItems = [
            createRouteItem('project.adjustImage', 'AdjustImage'),
            createRouteItem('project.gridSetup', 'GridSetup'),
            createRouteItem('project.cartoon', 'Cartoon'),
        ];
        return [
            { label: getText('rename.action'), onSelect: () => setIsRenaming(true) },
            ...(project.origin === 'image' ? imageItems : []),
        ];
    }

    return (
        <>
            <HeaderButton
                ref={anchorRef}
                icon={Ellipsis}
                label={getText('project.menu')}
                onPress={() => showMenu({ title: project.name, items: items ?? getProjectItems(), anchorRef })}
            />
            {isRenaming && (
                <RenameDialog
                    name={project.name}
                    onRename={(name) => session.updateProject({ name })}
                    onClose={() => setIsRenaming(false)}
                />
            )}
        </>
    );
}
