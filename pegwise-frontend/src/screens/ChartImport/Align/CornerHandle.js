import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { moveCorner } from '../../../core/chartImport/gridEditing.js';
import { colors } from '../../../styles/tokens.js';
import { getCanvasPoint } from './gridGeometry.js';
import Handle from './Handle.js';

export const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];

// In points, for a screen reader's actions.
const STEP_OFFSETS = { left: { x: -4, y: 0 }, right: { x: 4, y: 0 }, up: { x: 0, y: -4 }, down: { x: 0, y: 4 } };

/** Calls `onDragChange` with `cornerIndex` on touch and `null` on release, and `onMove(cornerPoints)` after a move. */
export default function CornerHandle({ cornerIndex, liveGrid, transform, imageSize, onDragChange, onMove }) {
    const { getText } = useLocalization();
    const dragOrigin = useSharedValue(null);
    const canvasPoint = useDerivedValue(() =>
        getCanvasPoint(transform.get(), liveGrid.get().cornerPoints[cornerIndex]),
    );

    function getMovedCorners(origin, canvasOffset) {
        'worklet';
        const { scale } = transform.get();
        const point = { x: origin.x + canvasOffset.x / scale, y: origin.y + canvasOffset.y / scale };
        return moveCorner(liveGrid.get().cornerPoints, { cornerIndex, point, imageSize });
    }

    const gesture = Gesture.Pan()
        .withTestId(`corner-${CORNER_NAMES[cornerIndex]}`)
        .minDistance(1)
        .onBegin(() => {
            dragOrigin.set(liveGrid.get().cornerPoints[cornerIndex]);
            scheduleOnRN(onDragChange, cornerIndex);
        })
        .onUpdate(({ translationX, translationY }) => {
            const cornerPoints = getMovedCorners(dragOrigin.get(), { x: translationX, y: translationY });
            liveGrid.set({ ...liveGrid.get(), cornerPoints });
        })
        .onEnd(({ translationX, translationY }) => {
            scheduleOnRN(onMove, getMovedCorners(dragOrigin.get(), { x: translationX, y: translationY }));
        })
        .onFinalize(() => scheduleOnRN(onDragChange, null));

    function handleAccessibilityAction({ nativeEvent }) {
        onMove(getMovedCorners(liveGrid.get().cornerPoints[cornerIndex], STEP_OFFSETS[nativeEvent.actionName]));
    }

    return (
        <Handle
            canvasPoint={canvasPoint}
            gesture={gesture}
            accessible
            role="button"
            aria-label={getText(`chartImport.align.corners.${CORNER_NAMES[cornerIndex]}`)}
            accessibilityActions={Object.keys(STEP_OFFSETS).map((name) => ({
                name,
                label: getText(`chartImport.align.moves.${name}`),
            }))}
            onAccessibilityAction={handleAccessibilityAction}
        >
            <Circle r={9} fill="none" stroke={colors.textPrimary} strokeWidth={9} />
            <Circle r={9} fill="none" stroke={colors.accent} strokeWidth={6.5} />
        </Handle>
    );
}
