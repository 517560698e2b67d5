import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { findSelectedRows } from '../../core/boards/boardRows.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, radii, sizes, spacing } from '../../styles/tokens.js';
import RowRunList from './RowRunList.js';

const BUTTON_MARGIN = spacing.sm;

/** Shows the runs of the current row, steps through the rows that hold selected beads, and completes a row. */
export default function RowGuideBar({ boardState, marking }) {
    const { getText } = useLocalization();
    const { width: windowWidth } = useLayout();
    const { boardPattern, isolatedCellValue, position, selectRow } = boardState;
    const { boardIndex, colorCode, rowIndex } = position;
    const { rowIndices, unfinishedRowIndices } = findSelectedRows(boardPattern, isolatedCellValue);
    const previousRowIndex = rowIndices.findLast((index) => index < rowIndex);
    const nextRowIndex = rowIndices.find((index) => index > rowIndex);
    // The runs of one color fit one or two lines. Those of all colors need the width, so the step buttons stack.
    const isCompact = colorCode !== null;
    const minHeight = isCompact ? sizes.touchTarget + BUTTON_MARGIN * 2 : sizes.touchTarget * 2;

    return (
        <View style={styles.bar}>
            {/* The key resets the height that the list has grown to. */}
            <RowRunList
                key={`${boardIndex}/${colorCode}/${windowWidth}`}
                boardState={boardState}
                minHeight={minHeight}
            />
            <View style={isCompact && styles.compactStepButtons}>
                <IconButton
                    icon={ChevronUp}
                    label={getText('build.row.previous')}
                    color="textInverse"
                    isDisabled={previousRowIndex === undefined}
                    onPress={() => selectRow(previousRowIndex)}
                />
                <IconButton
                    icon={ChevronDown}
                    label={getText('build.row.next')}
                    color="textInverse"
                    isDisabled={nextRowIndex === undefined}
                    onPress={() => selectRow(nextRowIndex)}
                />
            </View>
            <IconButton
                icon={Check}
                label={getText('build.row.complete', { number: rowIndex + 1 })}
                isDisabled={!marking.isMarking || !unfinishedRowIndices.includes(rowIndex)}
                onPress={marking.completeRow}
                style={[styles.completeButton, { height: minHeight - BUTTON_MARGIN * 2 }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    // The buttons are aligned to the bottom, so they stay under the finger when the list grows.
    bar: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: spacing.md },
    compactStepButtons: { flexDirection: 'row', marginVertical: BUTTON_MARGIN },
    completeButton: {
        width: sizes.buttonHeight,
        marginVertical: BUTTON_MARGIN,
        borderRadius: radii.button,
        backgroundColor: colors.accent,
    },
});
