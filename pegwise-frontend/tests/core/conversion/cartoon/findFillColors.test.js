import { findFillColors, findNearestFillIndex } from '../../../../src/core/conversion/cartoon/findFillColors.js';
import { createScheduler } from '../../../../src/core/scheduling/createScheduler.js';

test('a black nose gets a gray fill although the only dark cluster is green', async () => {
    const foliage = { reds: [24], greens: [42], blues: [22], alphas: [255] };

    const colors = await findFillColors(foliage, 1, createScheduler());

    expect(colors[findNearestFillIndex(colors, 34, 35, 36)]).toEqual([46, 46, 46]);
});
