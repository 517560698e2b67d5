import { fitGridToCorners } from '../../../src/core/chartImport/fitGridToCorners.js';
import { createGridHomography, projectRectangle } from '../../../src/core/chartImport/homography.js';
import { warpChart } from '../../support/charts/distortChart.js';
import { generateChart } from '../../support/charts/generateChart.js';

function fitInside({ image, grid }, cellBounds) {
    return fitGridToCorners(image, projectRectangle(createGridHomography(grid), cellBounds));
}

/** The cells of this chart are 20 pixels wide, and the top left one starts at (34, 28). */
async function fitWithTopLeftCorner(point) {
    const { image, grid } = await generateChart({ pitch: 20 });
    return fitGridToCorners(image, [point, ...grid.cornerPoints.slice(1)]);
}

test('fitGridToCorners counts only the cells inside the corners', async () => {
    const grid = await fitInside(await generateChart(), { left: 2, top: 3, right: 17, bottom: 15 });

    expect(grid).toMatchObject({ columnCount: 15, rowCount: 12 });
});

test('fitGridToCorners counts a page that is tilted too far for detection', async () => {
    const chart = await warpChart(await generateChart(), { rotationDegrees: 35, taperX: 0.3 });

    const grid = await fitGridToCorners(chart.image, chart.grid.cornerPoints);

    expect(grid).toMatchObject({ columnCount: 24, rowCount: 20 });
});

test('fitGridToCorners snaps a corner that is a quarter of a cell off', async () => {
    const { cornerPoints } = await fitWithTopLeftCorner({ x: 39, y: 23 });

    expect(cornerPoints[0]).toEqual({ x: expect.closeTo(34, 0), y: expect.closeTo(28, 0) });
});

test('fitGridToCorners leaves a corner that is a whole cell off', async () => {
    const { cornerPoints } = await fitWithTopLeftCorner({ x: 54, y: 48 });

    expect(cornerPoints[0]).toEqual({ x: 54, y: 48 });
});

test('fitGridToCorners returns null inside one cell', async () => {
    expect(await fitInside(await generateChart(), { left: 0.2, top: 0.2, right: 0.8, bottom: 0.8 })).toBeNull();
});
