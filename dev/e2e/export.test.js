import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createDenseProject } from 'pegwise-frontend/tests/support/createDenseProject.js';
import { getDocumentProxy } from 'unpdf';
import { createSeedHelpers } from '../screenshots/createSeedHelpers.js';
import { openPreview } from './openPreview.js';

function openProject(testContext, routeName, project) {
    const route = { name: routeName, params: { projectId: project.id } };
    return openPreview(testContext, { seed: { projects: [project] }, route });
}

test('Share PDF delivers a cover and a page per board', async (testContext) => {
    const { page, pressButton } = await openProject(testContext, 'Export', createDenseProject({ size: 30 }));

    const [download] = await Promise.all([page.waitForEvent('download'), pressButton('export.share.pdf')]);

    const pdf = await getDocumentProxy(new Uint8Array(await readFile(await download.path())));
    assert.equal(pdf.numPages, 5);
});

test('a double tap zooms the photo in Compare', async (testContext) => {
    const { page, getText } = await openProject(testContext, 'Compare', await createSeedHelpers().createImageProject());
    const photo = page.getByAltText(getText('compare.imageLabels.original'));

    await photo.dblclick();
    await page.waitForFunction((image) => image.getBoundingClientRect().width > 780, await photo.elementHandle());

    assert.ok((await photo.boundingBox()).x < 0);
});
