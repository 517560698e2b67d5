import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge.js';
import IconButton from '../../components/IconButton.js';
import SectionHeader from '../../components/SectionHeader.js';
import Touchable from '../../components/Touchable.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { getBoardCount } from '../../core/boards/boardLayout.js';
import { sizes } from '../../styles/tokens.js';

// Up to this many boards fit a phone's screen without scrolling.
const MAX_UNSEARCHED_BOARD_COUNT = 16;

export default function BoardsHeader({ onOpenSetup, onOpenSearch }) {
    const { getText } = useLocalization();
    const { project } = useOpenProject();

    return (
        <SectionHeader title={getText(project.isMirrored ? 'build.mirroredBoards' : 'build.boards')}>
            {getBoardCount(project) > MAX_UNSEARCHED_BOARD_COUNT && (
                <IconButton icon={Search} label={getText('build.goTo.title')} onPress={onOpenSearch} />
            )}
            <Touchable accessibilityHint={getText('build.setup.title')} onPress={onOpenSetup} style={styles.sizeButton}>
                <Badge
                    label={getText('build.pegs', { width: project.boardW, height: project.boardH })}
                    icon={ChevronDown}
                    style={styles.badge}
                />
            </Touchable>
        </SectionHeader>
    );
}

const styles = StyleSheet.create({
    sizeButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    badge: { flexDirection: 'row-reverse' },
});
