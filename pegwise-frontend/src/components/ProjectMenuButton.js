import { useNavigation } from '@react-navigation/native';
import Crop from 'lucide-react-native/icons/crop';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Scaling from 'lucide-react-native/icons/scaling';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useRef, useState } from 'react';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useOpenProject } from '../contexts/OpenProjectContext.js';
import { useMenu } from '../hooks/useMenu.js';
import HeaderButton from './HeaderButton.js';
import RenameDialog from './RenameDialog.js';
import ResizeSheet from './ResizeSheet/ResizeSheet.js';

/** Opens the menu of the open project: a screen's own `items` when it has any, or else the creation steps. */
export default function ProjectMenuButton({ items }) {
    const navigation = useNavigation();
    const { getText } = useLocalization();
    const { showMenu } = useMenu();
    const { project, session } = useOpenProject();
    const [isRenaming, setIsRenaming] = useState(false);
    const [isResizing, setIsResizing] = useState(false);
    const anchorRef = useRef(null);

    function getProjectItems() {
        const openRoute = (routeName) => navigation.navigate(routeName, { projectId: project.id });
        const imageItems = [
            { label: getText('project.adjustImage'), icon: Crop, onSelect: () => openRoute('AdjustImage') },
            { label: getText('project.gridSetup'), icon: Scaling, onSelect: () => openRoute('GridSetup') },
            { label: getText('project.cartoon'), icon: WandSparkles, onSelect: () => openRoute('Cartoon') },
        ];
        const resizeItem = { label: getText('resize.title'), icon: Scaling, onSelect: () => setIsResizing(true) };
        return [
            { label: getText('rename.action'), icon: PencilLine, onSelect: () => setIsRenaming(true) },
            ...(project.origin === 'image' ? imageItems : [resizeItem]),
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
            {isResizing && <ResizeSheet onClose={() => setIsResizing(false)} />}
        </>
    );
}
