function createScenario(name, imageKind, { hasFinishedPhoto = false, projectFields, runSteps } = {}) {
    return {
        name: `compare-${name}`,
        async createSeed({ createImageProject, loadImage }) {
            const images = hasFinishedPhoto ? { finishedPhotoUri: await loadImage('photos/cat.png') } : {};
            return { projects: [{ ...(await createImageProject({ images })), ...projectFields }] };
        },
        route: { name: 'Compare', params: { projectId: 'project', imageKind } },
        runSteps,
    };
}

export const scenarios = [
    createScenario('original', 'original'),
    createScenario('no-original', 'original', { projectFields: { origin: 'blank', images: {} } }),
    createScenario('unreadable-image', 'original', {
        hasFinishedPhoto: true,
        async runSteps({ page, getText, waitForText }) {
            await page.evaluate(() => {
                const { fileStore } = globalThis.preview.services;
                const photoUri = [...fileStore.files.keys()].find((uri) => uri.includes('finishedPhoto'));
                fileStore.writeText(photoUri, 'not an image');
            });
            await page.getByRole('radio', { name: getText('compare.imageKinds.finished') }).click();
            await waitForText('compare.imageErrorTitle');
        },
    }),
    createScenario('save-error', 'original', {
        async runSteps({ page, pressButton, waitForText }) {
            await page.evaluate(() => {
                globalThis.preview.services.photoLibrary.saveImage = () => Promise.reject(new Error('disk is full'));
            });
            await pressButton('photoLibrary.save');
            await waitForText('photoLibrary.errorTitle');
        },
    }),
    createScenario('no-cartoon', 'cartoon'),
    createScenario('pattern', 'pattern'),
    createScenario('no-finished-photo', 'finished'),
    createScenario('finished-photo', 'finished', { hasFinishedPhoto: true }),
    createScenario('remove-photo', 'finished', {
        hasFinishedPhoto: true,
        async runSteps({ pressButton, waitForText }) {
            await pressButton('compare.change');
            await pressButton('common.remove');
            await waitForText('compare.removeTitle');
        },
    }),
];
