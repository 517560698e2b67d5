import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import Pointer from 'lucide-react-native/icons/pointer';
import Rows from 'lucide-react-native/icons/rows-3';
import Sun from 'lucide-react-native/icons/sun';
import IconButton from '../../components/IconButton.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { isFinished } from '../../core/boards/boardProgress.js';

/** The buttons that float over the board. In full screen, they include those of the hidden header and panel. */
export default function BoardToolbarButtons({ boardState, marking, undoAction, isFullScreen, onToggleFullScreen }) {
    const { getText } = useLocalization();
    const { settings, updateSettings } = useSettings();

    return (
        <>
            <IconButton
                icon={isFullScreen ? Minimize : Maximize}
                label={getText(isFullScreen ? 'build.exitFullScreen' : 'build.fullScreen')}
                onPress={onToggleFullScreen}
            />
            {isFullScreen ? (
                <>
                    <IconButton {...undoAction} />
                    <IconButton
                        icon={Pointer}
                        label={getText('build.marking')}
                        isSelected={marking.isMarking}
                        onPress={marking.toggleMarking}
                    />
                </>
            ) : (
                <IconButton
                    icon={Sun}
                    label={getText('build.keepScreenOn')}
                    isSelected={settings.keepScreenOn}
                    onPress={() => updateSettings({ keepScreenOn: !settings.keepScreenOn })}
                />
            )}
            <IconButton
                icon={Rows}
                label={getText('build.row.guide')}
                isSelected={boardState.guidedCell !== null}
                isDisabled={isFinished(boardState.boardProgress)}
                onPress={boardState.toggleRowGuide}
            />
        </>
    );
}
