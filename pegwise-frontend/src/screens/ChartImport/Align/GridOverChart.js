import { Group, Path } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { colors } from '../../../styles/tokens.js';
import ChartImage from '../ChartImage.js';
import { formatGridLines, formatPolyline } from './gridGeometry.js';

// In points, at any zoom. In small cells, a line is thinner so that the chart shows through.
const OUTLINE_WIDTH = 2;
const MAX_LINE_WIDTH = 1;
const MAX_LINE_CELL_FRACTION = 0.08;

/** Draws the chart, dimmed outside `liveGrid`, and the grid's lines. `liveGrid` and `transform` are shared values. */
export default function GridOverChart({ skiaImage, liveGrid, transform, hasGrid = true }) {
    const imagePath = `M0 0H${skiaImage.width()}V${skiaImage.height()}H0Z`;
    const groupTransform = useDerivedValue(() => {
        const { x, y, scale } = transform.get();
        return [{ translateX: x }, { translateY: y }, { scale }];
    });
    const outlinePath = useDerivedValue(() => `${formatPolyline(liveGrid.get().cornerPoints)}Z`);
    const linesPath = useDerivedValue(() => formatGridLines(liveGrid.get()));
    const outlineWidth = useDerivedValue(() => OUTLINE_WIDTH / transform.get().scale);
    const lineWidth = useDerivedValue(() => {
        const {
            cornerPoints: [topLeft, topRight],
            columnCount,
        } = liveGrid.get();
        const pitch = Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y) / columnCount;
        return Math.min(MAX_LINE_WIDTH / transform.get().scale, pitch * MAX_LINE_CELL_FRACTION);
    });

    return (
        <Group transform={groupTransform}>
            <ChartImage skiaImage={skiaImage} />
            {hasGrid && (
                <>
                    <Group clip={outlinePath} invertClip>
                        <Path path={imagePath} color={colors.scrim} />
                    </Group>
                    <Path path={linesPath} style="stroke" strokeWidth={lineWidth} color={colors.primary} />
                    <Path path={outlinePath} style="stroke" strokeWidth={outlineWidth} color={colors.primary} />
                </>
            )}
        </Group>
    );
}
