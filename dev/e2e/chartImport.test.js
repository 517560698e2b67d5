import assert from 'node:assert/strict';
import { test } from 'node:test';
import { photographChart } from '../../pegwise-frontend/tests/support/charts/distortChart.js';
import { encodeChart, generateChart } from '../../pegwise-frontend/tests/support/charts/generateChart.js';
import { openPreview } from './openPreview.js';

test('a photo of a printed chart becomes a project with its beads', async (testContext) => {
    const chart = await photographChart(
        await generateChart({ codeHeight: 0.3, rulerStyle: 'full', legendPosition: 'below' }),
    );
    const { page, pickFile, pressButton } = await openPreview(testContext, { route: { name: 'NewSource' } });

    await pressButton('newSource.chart.title');
    await pickFile('chartImport.source.file.title', await encodeChart(chart), 'Printout.png');
    await pressButton('common.next');
    await pressButton('chartImport.review.create');
    await page.getByRole('heading', { name: 'Printout' }).waitFor();

    assert.match(await page.getByText(/colors\s·/).innerText(), /·\s244\sbeads$/);
});
