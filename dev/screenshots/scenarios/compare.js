function createScenario(name, imageKind, { hasFinishedPhoto = false, runSteps } = {}) {
    return {
        name: `compare-${name}`,
        async createSeed({ createImageProject, loadImage }) {
            const images = hasFinishedPhoto ? { finishedPhotoUri: await loadImage('photos/cat.png') } : {};
            return { projects: [await createImageProject({ images })] };
        },
        route: { name: 'Compare', params: { projectId: 'project', imageKind } },
        runSteps,
    };
}

export const scenarios = [
    createScenario('original', 'original'),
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
