import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useOpenProject } from '../contexts/OpenProjectContext.js';
import { getProgressPercent } from '../core/boards/getProgressPercent.js';
import { useBuildProgress } from '../hooks/useBuildProgress.js';
import { useLayout } from '../hooks/useLayout.js';
import { spacing } from '../styles/tokens.js';
import { formatTimeLeft } from '../utilities/formatTimeLeft.js';
import Card from './Card.js';
import ProgressRing from './ProgressRing.js';
import Text from './Text.js';

const RING_SIZE = 72;
const NARROW_RING_SIZE = 62;

/** The overall progress of the open project, and the time that it still needs. */
export default function BuildSummary() {
    const { getText } = useLocalization();
    const { isNarrow } = useLayout();
    const { project } = useOpenProject();
    const buildProgress = useBuildProgress();
    const { beadCount, markedCount, usedBoardCount, finishedBoardCount } = buildProgress;

    return (
        <Card style={styles.card}>
            <ProgressRing
                percent={getProgressPercent(buildProgress)}
                size={isNarrow ? NARROW_RING_SIZE : RING_SIZE}
                label={getText('build.overallProgress')}
            />
            <View style={styles.texts}>
                <Text variant="title">{formatTimeLeft(buildProgress, project.secondsPerBead, getText)}</Text>
                <Text variant="label" color="textSecondary">
                    {getText('build.beadsPlaced', { markedCount, count: beadCount })}
                </Text>
                <Text variant="label" color="textSecondary">
                    {getText('build.boardsFinished', { finishedBoardCount, count: usedBoardCount })}
                </Text>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
});
