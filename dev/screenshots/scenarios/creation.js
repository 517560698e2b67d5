const NEW_SOURCE_ROUTE = { name: 'NewSource' };
const CAMERA_ROUTE = { name: 'Camera', params: { returnRouteName: 'Projects' } };
const PROJECT_PARAMS = { projectId: 'project' };

async function createStartedProjectSeed({ createImageProject }) {
    return { projects: [await createImageProject({ markedFraction: 0.3, hasManualEdits: true })] };
}

function selectOption({ page }, name) {
    return page.getByRole('radio', { name, exact: true }).click();
}

async function openAdjustImage(app, imageName) {
    await app.pickFile('newSource.imageFile.title', await app.loadImage(imageName));
    await app.waitForText('adjustImage.rotate');
}

async function openGridSetup(app, imageName) {
    await openAdjustImage(app, imageName);
    await app.pressButton('common.next');
    await app.waitForText('subjectMask.title');
}

async function enterCustomWidth(app, text) {
    await selectOption(app, app.getText('gridSetup.custom'));
    await app.page.getByLabel(app.getText('gridSetup.width.label'), { exact: true }).fill(text);
}

export const scenarios = [
    { name: 'new-source', route: NEW_SOURCE_ROUTE },
    {
        name: 'new-source-importing',
        route: NEW_SOURCE_ROUTE,
        async runSteps({ page, pickFile, loadImage, waitForText }) {
            await page.evaluate(() => {
                globalThis.preview.services.imageDecoder.importImage = () => new Promise(() => {});
            });
            await pickFile('newSource.imageFile.title', await loadImage('photos/dog.png'));
            await waitForText('imageImport.importing');
        },
    },
    {
        name: 'new-source-truncated-image',
        route: NEW_SOURCE_ROUTE,
        async runSteps({ pickFile, loadImage, waitForText }) {
            await pickFile('newSource.imageFile.title', (await loadImage('photos/dog.png')).slice(0, 200));
            await waitForText('imageImport.errors.truncated.title');
        },
    },
    { name: 'camera-denied', route: CAMERA_ROUTE, runSteps: ({ waitForText }) => waitForText('camera.deniedTitle') },
    {
        name: 'camera-viewfinder',
        route: NEW_SOURCE_ROUTE,
        async runSteps({ page, getText, pressButton }) {
            await page.context().grantPermissions(['camera']);
            await pressButton('newSource.camera');
            await page.getByRole('button', { name: getText('camera.shutter'), exact: true, disabled: false }).waitFor();
            await page.waitForFunction(() => document.querySelector('video').currentTime > 0.2);
            await page.locator('video').evaluate((video) => video.pause());
        },
    },
    {
        name: 'adjust-image-photo',
        route: NEW_SOURCE_ROUTE,
        async runSteps(app) {
            await openAdjustImage(app, 'photos/cat.png');
            await selectOption(app, '1:1');
        },
    },
    {
        name: 'adjust-image-rotated-sprite',
        route: NEW_SOURCE_ROUTE,
        async runSteps(app) {
            await openAdjustImage(app, 'sprites/spaceship.png');
            await app.pressButton('adjustImage.rotate');
        },
    },
    { name: 'grid-setup-photo', route: NEW_SOURCE_ROUTE, runSteps: (app) => openGridSetup(app, 'photos/dog.png') },
    { name: 'grid-setup-artwork', route: NEW_SOURCE_ROUTE, runSteps: (app) => openGridSetup(app, 'sprites/fox.png') },
    {
        name: 'grid-setup-pixel-art',
        route: NEW_SOURCE_ROUTE,
        runSteps: (app) => openGridSetup(app, 'sprites/spaceship.png'),
    },
    {
        name: 'grid-setup-invalid-width',
        route: NEW_SOURCE_ROUTE,
        async runSteps(app) {
            await openGridSetup(app, 'photos/cat.png');
            await selectOption(app, app.getText('gridSetup.fitModes.fit'));
            await enterCustomWidth(app, '601');
            await app.page.getByRole('alert').scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'grid-setup-large',
        route: NEW_SOURCE_ROUTE,
        async runSteps(app) {
            await openGridSetup(app, 'photos/dog.png');
            await enterCustomWidth(app, '600');
        },
    },
    {
        name: 'grid-setup-converting',
        route: NEW_SOURCE_ROUTE,
        isTransient: true,
        async runSteps(app) {
            await openGridSetup(app, 'photos/dog.png');
            await selectOption(app, app.getText('gridSetup.presets.easyToBuild'));
            await enterCustomWidth(app, '600');
            await app.waitForText('gridSetup.converting');
        },
    },
    {
        name: 'grid-setup-preparing',
        route: NEW_SOURCE_ROUTE,
        async runSteps(app) {
            await openAdjustImage(app, 'photos/dog.png');
            await app.page.evaluate(() => {
                globalThis.preview.services.imageDecoder.transformImage = () => new Promise(() => {});
            });
            await app.pressButton('common.next');
            await app.waitForText('gridSetup.preparing');
        },
    },
    {
        name: 'grid-setup-cut-out',
        route: NEW_SOURCE_ROUTE,
        async runSteps(app) {
            await openGridSetup(app, 'photos/portrait.png');
            await app.page.getByRole('switch', { name: app.getText('subjectMask.title') }).click();
            await app.waitForText('subjectMask.refine');
        },
    },
    { name: 'grid-setup-blank', route: { name: 'GridSetup', params: { isBlank: true } } },
    {
        name: 'grid-setup-remake',
        createSeed: createStartedProjectSeed,
        route: { name: 'GridSetup', params: PROJECT_PARAMS },
        async runSteps(app) {
            await selectOption(app, '29 × 29');
            await app.pressButton('common.apply');
            await app.waitForText('gridSetup.remakeTitle');
        },
    },
    {
        name: 'grid-setup-error',
        route: NEW_SOURCE_ROUTE,
        async runSteps(app) {
            await openAdjustImage(app, 'photos/dog.png');
            await app.page.evaluate(() => {
                globalThis.preview.services.imageDecoder.transformImage = () => Promise.reject(new Error('ENOSPC'));
            });
            await app.pressButton('common.next');
            await app.waitForText('gridSetup.sourceErrorTitle');
        },
    },
];
