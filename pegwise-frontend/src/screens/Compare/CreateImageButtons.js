import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useProjectLimit } from '../../hooks/useProjectLimit.js';
import { resetToRoute } from '../../utilities/resetToRoute.js';

/** The buttons that create the image of `missingKind`. */
export default function CreateImageButtons({ missingKind, projectId, finishedPhoto, ...buttonProps }) {
    const navigation = useNavigation();
    const { getText } = useLocalization();
    const { runWithinProjectLimit } = useProjectLimit();
    const openNewSource = () => runWithinProjectLimit(() => navigation.navigate('NewSource'));

    const actions = {
        original: openNewSource,
        cartoon: () => navigation.navigate('Cartoon', { projectId }),
        cartoonSource: openNewSource,
        pattern: () => resetToRoute(navigation, 'Editor', { projectId, isTabSwitch: true }),
        finished: finishedPhoto.takePhoto,
    };

    return (
        <>
            {missingKind === 'finished' && (
                <Button
                    {...buttonProps}
                    label={getText('compare.choosePhoto')}
                    variant="surface"
                    onPress={finishedPhoto.choosePhoto}
                />
            )}
            <Button
                {...buttonProps}
                label={getText(`compare.missing.${missingKind}.action`)}
                onPress={actions[missingKind]}
            />
        </>
    );
}
