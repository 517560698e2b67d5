import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { ScrollView, StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { findSelectedRows, getRowRuns } from '../../core/boards/boardRows.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, radii, sizes, spacing } from '../../styles/tokens.js';
import RowRun from './RowRun.js';

// Two lines of runs and the top of a third, which shows that a long row scrolls. A fixed height keeps the board still.
const BAR_HEIGHT = 64;
// A row of all colors has many runs, so it gets one more line where the window has room.
const TALL_BAR_HEIGHT = 88;
const MIN_TALL_WINDOW_HEIGHT = 700;

/** Reads out the current row, steps through the rows that hold selected beads, and completes a row. */
export default function RowGuideBar({ boardState, marking }) {
    const { getText } = useLocalization();
    const fontScale = useFontScale();
    const { height: windowHeight } = useLayout();
    const { boardPattern, isolatedCellValue, position, selectRow } = boardState;
    const { rowIndex } = position;
    const { rowIndices, unfinishedRowIndices } = findSelectedRows(boardPattern, isolatedCellValue);
    const isTall = isolatedCellValue === null && windowHeight >= MIN_TALL_WINDOW_HEIGHT;

    function renderStepButton(icon, textKey, targetRowIndex) {
        return (
            <IconButton
                icon={icon}
                label={getText(textKey)}
                color="textInverse"
                isDisabled={targetRowIndex === undefined}
                onPress={() => selectRow(targetRowIndex)}
                style={styles.stepButton}
            />
        );
    }

    return (
        <View style={[styles.bar, { height: (isTall ? TALL_BAR_HEIGHT : BAR_HEIGHT) * fontScale }]}>
            {renderStepButton(
                ChevronUp,
                'build.row.previous',
                rowIndices.findLast((index) => index < rowIndex),
            )}
            <ScrollView
                key={rowIndex}
                indicatorStyle="white"
                style={styles.scrollView}
                contentContainerStyle={styles.scrollContent}
            >
                <View accessible role="summary" style={styles.runs}>
                    <Text variant="label" isBold color="accent">
                        {getText('build.row.title', { number: rowIndex + 1 })}
                    </Text>
                    {getRowRuns(boardPattern, rowIndex, isolatedCellValue).map(({ startX, cellValue, ...run }) => (
                        <RowRun
                            key={startX}
                            color={boardPattern.palette[cellValue - 1]}
                            hasCode={isolatedCellValue === null}
                            {...run}
                        />
                    ))}
                </View>
            </ScrollView>
            {renderStepButton(
                ChevronDown,
                'build.row.next',
                rowIndices.find((index) => index > rowIndex),
            )}
            <IconButton
                icon={Check}
                label={getText('build.row.complete', { number: rowIndex + 1 })}
                isDisabled={!marking.isMarking || !unfinishedRowIndices.includes(rowIndex)}
                onPress={marking.completeRow}
                style={styles.completeButton}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: spacing.sm,
        backgroundColor: colors.surfaceInverse,
    },
    stepButton: { height: '100%' },
    scrollView: { flex: 1, alignSelf: 'stretch' },
    scrollContent: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xs },
    runs: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.xs, columnGap: 6 },
    completeButton: {
        width: sizes.buttonHeight,
        height: 48,
        borderRadius: radii.button,
        backgroundColor: colors.accent,
    },
});
