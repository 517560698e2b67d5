function createScenario(name, fileText, errorCode) {
    return {
        name: `project-file-${name}`,
        route: { name: 'NewSource' },
        async runSteps({ pickFile, waitForText }) {
            await pickFile('newSource.projectFile.title', new TextEncoder().encode(fileText), 'Biscuit.pegwise.json');
            await waitForText(`projectFile.errors.${errorCode}.title`);
        },
    };
}

export const scenarios = [
    createScenario('unrecognized', '{', 'unrecognized'),
    createScenario('newer-version', '{"format":"pegwise-project","version":2}', 'newerVersion'),
];
