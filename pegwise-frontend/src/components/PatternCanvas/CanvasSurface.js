import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useLabelTypeface } from '../../hooks/useLabelTypeface.js';
import { getDisplayedArea } from '../../rendering/appearance.js';
import { drawCanvasFrame } from '../../rendering/canvas/drawCanvasFrame.js';
import { recordPicture } from '../../rendering/recordPicture.js';
import { colors } from '../../styles/tokens.js';
import { usePatternPicture } from './usePatternPicture.js';

const RULER_FONT_SIZE = 10;

// An isolated color above this Lab lightness looks like the faded ones on a white board, so it gets a gray board.
const MAX_LIGHTNESS_ON_WHITE = 86;

/** Returns the color under the cells. White beads need a gray board, except in the chart view, which tints empty cells. */
function getBoardColor({ palette }, { view, isolatedCellValue }) {
    if (isolatedCellValue && palette[isolatedCellValue - 1].lab[0] > MAX_LIGHTNESS_ON_WHITE) {
        return colors.borderStrong;
    }
    return view === 'chart' ? colors.surface : colors.border;
}

function createRulerFont(typeface) {
    const font = Skia.Font(typeface, RULER_FONT_SIZE);
    // Hinted advances space small digits unevenly.
    font.setLinearMetrics(true);
    return font;
}

/** Returns what `drawCanvasFrame` draws around the pattern. A worklet captures it, so it holds no cell data. */
function useDecoration({ pattern, appearance, typeface, symmetry, highlightedRow }) {
    const { boardW, boardH } = pattern;
    const { hasGrid, hasBoardLines, isMirrored } = appearance;
    const boardColor = getBoardColor(pattern, appearance);
    const rulerFont = useMemo(() => typeface && createRulerFont(typeface), [typeface]);

    return useMemo(
        () => ({
            boardColor,
            boardSize: hasBoardLines ? { boardW, boardH } : null,
            pixelRatio: PixelRatio.get(),
            hasGrid,
            isMirrored,
            symmetry,
            highlightedRow,
            rulerFont,
        }),
        [boardColor, hasBoardLines, boardW, boardH, hasGrid, isMirrored, symmetry, highlightedRow, rulerFont],
    );
}

/** The Skia view of `PatternCanvas`. The UI thread redraws it whenever a shared value that it reads changes. */
export default function CanvasSurface({ session, appearance, layout, transform, selection, symmetry, highlightedRow }) {
    const typeface = useLabelTypeface();
    const patternPicture = usePatternPicture({ session, appearance, typeface, layout, transform });
    const decoration = useDecoration({ pattern: session.getProject(), appearance, typeface, symmetry, highlightedRow });
    const { region, isMirrored } = appearance;
    const { width, height } = layout.canvasBounds;

    const framePicture = useDerivedValue(() => {
        const selectedCells = selection?.get();
        const frame = {
            layout,
            decoration,
            transform: transform.get(),
            patternPicture: patternPicture.get(),
            selectedArea: selectedCells ? getDisplayedArea(selectedCells, { region, isMirrored }) : null,
        };
        return recordPicture(layout.canvasBounds, (canvas) => drawCanvasFrame(canvas, frame));
    });

    return (
        <Canvas colorSpace="srgb" style={{ width, height }}>
            <Picture picture={framePicture} />
        </Canvas>
    );
}
