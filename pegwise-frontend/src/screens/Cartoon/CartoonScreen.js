import HeaderButton from '../../components/HeaderButton.js';
import ProgressDialog from '../../components/ProgressDialog.js';
import Screen from '../../components/Screen.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import CartoonContent from './CartoonContent.js';
import { useCartoonNavigation } from './useCartoonNavigation.js';
import { useLocalCartoon } from './useLocalCartoon.js';

/** Takes `{ projectId, isCreationStep }`. The project must have a cropped image. */
export default function CartoonScreen() {
    const { getText } = useLocalization();
    const { project } = useOpenProject();
    const { isCreationStep, openPreviousScreen, openNextScreen } = useCartoonNavigation();
    const localCartoon = useLocalCartoon();
    const skipLabel = getText(project.cartoonUri ? 'common.next' : 'cartoon.skip');

    return (
        <Screen
            title={getText('cartoon.title')}
            subtitle={isCreationStep ? getText('cartoon.step') : project.name}
            headerActions={isCreationStep && <HeaderButton label={skipLabel} onPress={openNextScreen} />}
            onBack={openPreviousScreen}
        >
            <CartoonContent
                localCartoon={localCartoon}
                finishLabel={getText(isCreationStep ? 'common.next' : 'common.done')}
                onFinish={openNextScreen}
            />
            {localCartoon.isPending && (
                <ProgressDialog
                    title={getText('cartoon.local.applying')}
                    progress={localCartoon.progress}
                    onCancel={localCartoon.cancelAction}
                />
            )}
        </Screen>
    );
}
