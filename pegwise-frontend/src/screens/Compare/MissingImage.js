import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useProjectLimit } from '../../hooks/useProjectLimit.js';
import { resetToRoute } from '../../utilities/resetToRoute.js';

/** Explains why `project` has no image of `imageKind`, and offers the action that creates one. */
export default function MissingImage({ imageKind, project, finishedPhoto }) {
    const navigation = useNavigation();
    const { getText } = useLocalization();
    const { runWithinProjectLimit } = useProjectLimit();
    const projectId = project.id;
    const openNewSource = () => runWithinProjectLimit(() => navigation.navigate('NewSource'));

    const states = {
        original: { icon: ImageIcon, onAction: openNewSource },
        cartoon: { icon: Sparkles, onAction: () => navigation.navigate('Cartoon', { projectId }) },
        cartoonSource: { icon: Sparkles, onAction: openNewSource },
        pattern: { icon: Pencil, onAction: () => resetToRoute(navigation, 'Editor', { projectId, isTabSwitch: true }) },
        finished: { icon: Camera, onAction: finishedPhoto.takePhoto },
    };
    const stateName = imageKind === 'cartoon' && project.origin !== 'image' ? 'cartoonSource' : imageKind;

    return (
        <EmptyState
            {...states[stateName]}
            title={getText(`compare.missing.${stateName}.title`)}
            message={getText(`compare.missing.${stateName}.message`)}
            actionLabel={getText(`compare.missing.${stateName}.action`)}
        >
            {imageKind === 'finished' && (
                <Button
                    label={getText('compare.choosePhoto')}
                    variant="text"
                    isCompact
                    onPress={finishedPhoto.choosePhoto}
                />
            )}
        </EmptyState>
    );
}
