import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { G as SvgGroup, Path, Rect } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { roundCellCount } from '../../../core/chartImport/gridEditing.js';
import { clampNumber } from '../../../core/math/clampNumber.js';
import { useHaptics } from '../../../hooks/useHaptics.js';
import { colors } from '../../../styles/tokens.js';
import { getCanvasPoint } from './gridGeometry.js';
import Handle from './Handle.js';

// The handle slides along the side from the top left corner to this one.
const SIDES = {
    columnCount: { endCornerIndex: 1, rotationDegrees: 0 },
    rowCount: { endCornerIndex: 3, rotationDegrees: 90 },
};

// Positions as fractions of the side.
const REST_FRACTION = 0.5;
const MIN_FRACTION = 0.1;

/** Stretches the cells between the top left corner and the finger, and reports each new count as `onChange(counts)`. */
export default function SpacingHandle({ countName, liveGrid, transform, onChange }) {
    const { playSelectionHaptic } = useHaptics();
    const { endCornerIndex, rotationDegrees } = SIDES[countName];
    const fraction = useSharedValue(REST_FRACTION);
    const initialCount = useSharedValue(0);
    const side = useDerivedValue(() => {
        const { cornerPoints } = liveGrid.get();
        const start = getCanvasPoint(transform.get(), cornerPoints[0]);
        const end = getCanvasPoint(transform.get(), cornerPoints[endCornerIndex]);
        return { start, vector: { x: end.x - start.x, y: end.y - start.y } };
    });
    const canvasPoint = useDerivedValue(() => {
        const { start, vector } = side.get();
        return { x: start.x + vector.x * fraction.get(), y: start.y + vector.y * fraction.get() };
    });

    function changeCount(count) {
        playSelectionHaptic();
        onChange({ [countName]: count });
    }

    const gesture = Gesture.Pan()
        .withTestId(`spacing-${countName}`)
        .minDistance(1)
        .onBegin(() => initialCount.set(liveGrid.get()[countName]))
        .onUpdate(({ translationX, translationY }) => {
            const { x, y } = side.get().vector;
            const draggedFraction = (translationX * x + translationY * y) / (x * x + y * y);
            fraction.set(clampNumber(REST_FRACTION + draggedFraction, MIN_FRACTION, 1));
            const count = roundCellCount((initialCount.get() * REST_FRACTION) / fraction.get());
            if (count !== liveGrid.get()[countName]) {
                scheduleOnRN(changeCount, count);
            }
        })
        .onFinalize(() => fraction.set(withTiming(REST_FRACTION)));

    // The count fields do the same for a screen reader.
    return (
        <Handle canvasPoint={canvasPoint} gesture={gesture} aria-hidden>
            <SvgGroup
                transform={`rotate(${rotationDegrees})`}
                stroke={colors.textPrimary}
                strokeLinecap="round"
                strokeLinejoin="round"
            >
                <Rect x={-17} y={-10} width={34} height={20} rx={10} fill={colors.accent} strokeWidth={1.25} />
                <Path d="M-5 -4L-9 0L-5 4M5 -4L9 0L5 4M-9 0H9" fill="none" strokeWidth={2} />
            </SvgGroup>
        </Handle>
    );
}
