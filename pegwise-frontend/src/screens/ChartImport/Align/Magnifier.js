import { Circle, Group } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { colors } from '../../../styles/tokens.js';
import { getCanvasPoint, getMagnifierCenter, MAGNIFIER_RADIUS } from './gridGeometry.js';
import GridOverChart from './GridOverChart.js';

const MAGNIFICATION = 3;
const RIM_WIDTH = 4;

const LENS = { cx: 0, cy: 0, r: MAGNIFIER_RADIUS };
const LENS_CLIP = {
    rect: { x: -MAGNIFIER_RADIUS, y: -MAGNIFIER_RADIUS, width: 2 * MAGNIFIER_RADIUS, height: 2 * MAGNIFIER_RADIUS },
    rx: MAGNIFIER_RADIUS,
    ry: MAGNIFIER_RADIUS,
};

/** Draws an enlarged view of the corner that a finger covers. */
export default function Magnifier({ skiaImage, liveGrid, transform, cornerIndex, canvasSize }) {
    const lensTransform = useDerivedValue(() => {
        const fingerPoint = getCanvasPoint(transform.get(), liveGrid.get().cornerPoints[cornerIndex]);
        const { x, y } = getMagnifierCenter(fingerPoint, canvasSize);
        return [{ translateX: x }, { translateY: y }];
    });
    const chartTransform = useDerivedValue(() => {
        const { x, y } = liveGrid.get().cornerPoints[cornerIndex];
        const scale = transform.get().scale * MAGNIFICATION;
        return { x: -x * scale, y: -y * scale, scale };
    });

    return (
        <Group transform={lensTransform}>
            <Circle {...LENS} color={colors.surfaceInverse} />
            <Group clip={LENS_CLIP}>
                <GridOverChart skiaImage={skiaImage} liveGrid={liveGrid} transform={chartTransform} />
            </Group>
            <Circle {...LENS} style="stroke" strokeWidth={RIM_WIDTH} color={colors.accent} />
        </Group>
    );
}
