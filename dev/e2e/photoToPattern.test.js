import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { openPreview } from './openPreview.js';

// MARD's orange A10 on the left, and its blue C8 on the right.
function encodeTwoColorPhoto() {
    return sharp({ create: { width: 400, height: 400, channels: 3, background: '#F77C31' } })
        .extend({ right: 400, background: '#0F54C0' })
        .png()
        .toBuffer();
}

async function createPatternFromPhoto({ page, pressButton, pickFile }) {
    await page.getByRole('button', { name: 'Create your first pattern' }).click();
    await pickFile('newSource.library', await encodeTwoColorPhoto());
    await page.getByRole('radio', { name: '1:1' }).click();
    await pressButton('common.next');
    await page.getByRole('radio', { name: 'Custom' }).click();
    await page.getByLabel('Width', { exact: true }).fill('40');
    await page.getByText('1,600 beads').waitFor();
    await pressButton('common.next');
    await page.getByRole('button', { name: 'Skip' }).click();
}

async function getColorCounts(page) {
    await page.getByText('2 colors · 1,600 beads').waitFor();
    return page
        .getByText(/^([A-Z]\d+|\d+ beads)$/)
        .filter({ visible: true })
        .allTextContents();
}

test('a cropped photo becomes a pattern with bead counts, which is found again after a restart', async (testContext) => {
    const app = await openPreview(testContext, { seed: { settings: { brandId: 'mard' } } });

    await createPatternFromPhoto(app);
    assert.deepEqual(await getColorCounts(app.page), ['A10', '800 beads', 'C8', '800 beads']);

    await app.reloadApp();
    await app.page.getByRole('button', { name: 'Pattern 1', exact: true }).click();
    assert.deepEqual(await getColorCounts(app.page), ['A10', '800 beads', 'C8', '800 beads']);
});

test('making a pattern sends no request to another server', async (testContext) => {
    const app = await openPreview(testContext);
    const requestUrls = [];
    app.page.context().on('request', (request) => requestUrls.push(request.url()));

    await app.reloadApp();
    await createPatternFromPhoto(app);

    const origins = requestUrls.filter((url) => url.startsWith('http')).map((url) => new URL(url).origin);
    assert.deepEqual([...new Set(origins)], [new URL(app.page.url()).origin]);
});

test('dragging a crop corner leaves out the blue half of the photo', async (testContext) => {
    const { page, pickFile, pressButton } = await openPreview(testContext, { route: { name: 'NewSource' } });
    await pickFile('newSource.library', await encodeTwoColorPhoto());
    const corner = page.getByRole('slider', { name: 'Bottom right crop corner' });
    const { x, y } = await corner.boundingBox();

    await corner.hover();
    await page.mouse.down();
    await page.mouse.move(x / 3, y, { steps: 20 });
    await page.mouse.up();
    await pressButton('common.next');

    const preset = page.getByRole('radio', { name: 'True to photo' });
    assert.equal(await preset.getByText(/color/).textContent(), '1 color');
});

test('a camera photo opens Adjust Image', async (testContext) => {
    const { page, pressButton } = await openPreview(testContext, {
        route: { name: 'NewSource' },
        permissions: ['camera'],
    });

    await pressButton('newSource.camera');
    // In a browser, expo-camera reports that it is ready before its video has a frame.
    await page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
    await pressButton('camera.shutter');

    await page.getByRole('slider').first().waitFor();
    assert.deepEqual(await page.getByRole('heading').allTextContents(), ['Adjust image']);
});
