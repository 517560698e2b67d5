import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { getBoard } from '../../core/boards/boardLayout.js';
import { getProgressPercent } from '../../core/boards/getProgressPercent.js';
import { colors, radii } from '../../styles/tokens.js';
import PatternThumbnail from '../PatternThumbnail.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';
import { TILE_BORDER_WIDTH, TILE_PADDING } from './gridGeometry.js';

function BoardTile({ pattern, geometry, boardIndex, beadCount, markedCount, isCurrent, onSelect }) {
    const { getText } = useLocalization();
    const { cellSize, columnAxis, rowAxis } = geometry;
    const { number, columnIndex, rowIndex, x, y, width, height, isMirrored } = getBoard(pattern, boardIndex);
    const percent = getProgressPercent({ beadCount, markedCount });
    const bounds = {
        left: columnAxis.getTileOffset(columnIndex),
        top: rowAxis.getTileOffset(rowIndex),
        width: columnAxis.getTileSize(columnIndex),
        height: rowAxis.getTileSize(rowIndex),
    };

    if (beadCount === 0) {
        return (
            <View
                accessible
                aria-label={getText('build.emptyBoardLabel', { number })}
                style={[styles.tile, styles.emptyTile, bounds]}
            >
                <Text variant="caption" isBold color="textSecondary">
                    {number}
                </Text>
                <Text variant="caption" color="textSecondary">
                    {getText('build.emptyBoard')}
                </Text>
            </View>
        );
    }
    return (
        <Touchable
            aria-label={getText('build.boardLabel', { number, width, height, percent })}
            aria-selected={isCurrent}
            onPress={() => onSelect(boardIndex)}
            style={[styles.tile, percent === 100 && styles.finishedTile, isCurrent && styles.currentTile, bounds]}
        >
            <PatternThumbnail
                pattern={pattern}
                region={{ x, y, width, height }}
                isMirrored={isMirrored}
                style={[styles.thumbnail, { width: width * cellSize, height: height * cellSize }]}
            />
            <View style={styles.caption}>
                <Text variant="caption" isBold>
                    {number}
                </Text>
                <Text variant="caption" isBold color={percent > 0 ? 'success' : 'textSecondary'}>
                    {`${percent}%`}
                </Text>
            </View>
        </Touchable>
    );
}

export default memo(BoardTile);

const styles = StyleSheet.create({
    tile: {
        position: 'absolute',
        justifyContent: 'space-between',
        padding: TILE_PADDING,
        borderWidth: TILE_BORDER_WIDTH,
        borderColor: colors.border,
        borderRadius: radii.input,
        backgroundColor: colors.surface,
    },
    emptyTile: {
        alignItems: 'center',
        justifyContent: 'center',
        borderStyle: 'dashed',
        borderColor: colors.borderStrong,
        backgroundColor: colors.background,
    },
    finishedTile: { backgroundColor: colors.accentTint },
    currentTile: { borderColor: colors.primary },
    thumbnail: { alignSelf: 'center' },
    caption: { flexDirection: 'row', justifyContent: 'space-between' },
});
