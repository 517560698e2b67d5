const route = { name: 'Export', params: { projectId: 'project' } };

function createScenario(name, { projectFields, runSteps, ...scenario } = {}) {
    return {
        name: `export-${name}`,
        createSeed: async ({ createImageProject }) => ({
            projects: [await createImageProject({ conversionOptions: { colorLimit: 18 }, ...projectFields })],
            settings: { paperSize: 'a4' },
        }),
        route,
        async runSteps(driver) {
            await runSteps?.(driver);
            await driver.page.waitForFunction(() => !document.querySelector('[aria-busy="true"]'));
        },
        ...scenario,
    };
}

function selectFormat({ page, getText }, format) {
    return page.getByRole('radio', { name: getText(`export.formats.${format}`) }).click();
}

function selectOption({ page, getText }, labelKey, value) {
    return page.getByRole('combobox', { name: getText(labelKey) }).selectOption(value);
}

export const scenarios = [
    createScenario('pdf'),
    createScenario('pdf-one-board', {
        async runSteps(driver) {
            await selectOption(driver, 'export.boards', 'oneBoard');
            await driver.pressButton('export.nextBoard');
        },
    }),
    createScenario('page-zoom', {
        runSteps: ({ pressButton }) => pressButton('chartExport.pageNumber', { number: 2, total: 5 }),
    }),
    createScenario('print-scale', { runSteps: ({ pressButton }) => pressButton('export.printScale.title') }),
    createScenario('progress', {
        async runSteps({ page, pressButton, waitForText }) {
            await page.evaluate(() => {
                globalThis.preview.services.printing.printToFile = () => new Promise(() => {});
            });
            await pressButton('export.share.pdf');
            await waitForText('export.progress.pdf');
        },
    }),
    createScenario('error', {
        async runSteps({ page, pressButton, waitForText }) {
            await page.evaluate(() => {
                globalThis.preview.services.printing.printToFile = () => Promise.reject(new Error('disk is full'));
            });
            await pressButton('export.print');
            await waitForText('export.errorTitle');
        },
    }),
    createScenario('too-many-pages', { projectFields: { widthCells: 400, pegPitchMm: 15 } }),
    createScenario('empty-board', {
        async createSeed({ createImageProject }) {
            const project = await createImageProject({ pegPitchMm: 2.69 });
            return { projects: [{ ...project, cells: project.cells.fill(0, project.boardH * project.widthCells) }] };
        },
        async runSteps(driver) {
            await selectOption(driver, 'export.boards', 'oneBoard');
            await driver.page.getByRole('textbox', { name: driver.getText('export.boardNumber') }).fill('4');
        },
    }),
    createScenario('png-chart', { runSteps: (driver) => selectFormat(driver, 'png') }),
    createScenario('png-beads', {
        async runSteps(driver) {
            await selectFormat(driver, 'png');
            await selectOption(driver, 'export.imageStyle', 'beads');
        },
    }),
    createScenario('png-too-large', {
        projectFields: { widthCells: 400 },
        runSteps: (driver) => selectFormat(driver, 'png'),
    }),
    createScenario('permission-denied', {
        async runSteps(driver) {
            await driver.page.evaluate(() => {
                globalThis.preview.services.photoLibrary.requestPermission = async () => false;
            });
            await selectFormat(driver, 'png');
            await driver.pressButton('photoLibrary.save');
            await driver.waitForText('photoLibrary.deniedTitle');
        },
    }),
    createScenario('project-file', {
        projectFields: { markedFraction: 0.4 },
        runSteps: (driver) => selectFormat(driver, 'projectFile'),
    }),
    createScenario('damaged-photo', {
        projectFields: { finishedPhotoUri: 'missing.png' },
        async runSteps(driver) {
            await selectFormat(driver, 'projectFile');
            await driver.pressButton('export.share.projectFile');
            await driver.waitForText('export.errorTitle');
        },
    }),
    createScenario('empty', {
        async createSeed({ createImageProject }) {
            const project = await createImageProject();
            return { projects: [{ ...project, cells: new Uint16Array(project.cells.length) }] };
        },
    }),
];
