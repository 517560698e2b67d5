import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { getRowRuns } from '../../core/boards/boardRows.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, spacing } from '../../styles/tokens.js';
import RowRun from './RowRun.js';

const MAX_WINDOW_FRACTION = 0.16;
const TEXT_HEIGHT = 18;
// The borders of a run and the gap below it.
const LINE_SPACING = 6;
const VERTICAL_PADDING = 10;
const TRANSPARENT_BACKGROUND = `${colors.surfaceInverse}00`;
const FADE_COLORS = [colors.surfaceInverse, TRANSPARENT_BACKGROUND, TRANSPARENT_BACKGROUND, colors.surfaceInverse];

/** Returns a height that ends inside a line, so that a longer row visibly fades out. */
function getMaxHeight(windowHeight, fontScale) {
    const lineHeight = TEXT_HEIGHT * fontScale + LINE_SPACING;
    return Math.round((windowHeight * MAX_WINDOW_FRACTION) / lineHeight) * lineHeight;
}

/** The number and the runs of the current row. It grows to fit them and never shrinks, which keeps the board still. */
export default function RowRunList({ boardState, minHeight }) {
    const { getText } = useLocalization();
    const fontScale = useFontScale();
    const { height: windowHeight } = useLayout();
    const [maxContentHeight, setMaxContentHeight] = useState(0);
    const { boardPattern, isolatedCellValue, position } = boardState;
    const { rowIndex, colorCode } = position;
    const height = Math.max(minHeight, Math.min(maxContentHeight, getMaxHeight(windowHeight, fontScale)));
    const fadeFraction = VERTICAL_PADDING / height;

    return (
        <View style={[styles.list, { height }]}>
            <ScrollView
                key={rowIndex}
                alwaysBounceVertical={false}
                indicatorStyle="white"
                contentContainerStyle={styles.scrollContent}
            >
                <View
                    accessible
                    role="summary"
                    onLayout={({ nativeEvent }) =>
                        setMaxContentHeight(Math.max(maxContentHeight, nativeEvent.layout.height))
                    }
                    style={styles.runs}
                >
                    <Text variant="label" isBold color="accent">
                        {getText(colorCode ? 'build.row.colorTitle' : 'build.row.title', {
                            number: rowIndex + 1,
                            colorCode,
                        })}
                    </Text>
                    {getRowRuns(boardPattern, rowIndex, isolatedCellValue).map(({ startX, cellValue, ...run }) => (
                        <RowRun
                            key={startX}
                            color={boardPattern.palette[cellValue - 1]}
                            hasCode={!colorCode}
                            {...run}
                        />
                    ))}
                </View>
            </ScrollView>
            <LinearGradient
                colors={FADE_COLORS}
                locations={[0, fadeFraction, 1 - fadeFraction, 1]}
                style={[StyleSheet.absoluteFill, styles.fade]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    scrollContent: { flexGrow: 1, justifyContent: 'center' },
    runs: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        rowGap: spacing.xs,
        columnGap: 6,
        paddingVertical: VERTICAL_PADDING,
    },
    fade: { pointerEvents: 'none' },
});
