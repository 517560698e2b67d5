const SELECTOR_ROUTE = { name: 'Build', params: { projectId: 'project' } };
const BOARD_ROUTE = { name: 'BuildBoard', params: { projectId: 'project' } };

const FOX_FIELDS = {
    name: 'Autumn fox',
    imageName: 'sprites/fox.png',
    widthCells: 46,
    markedFraction: 0.35,
    conversionOptions: { samplingMode: 'dominant' },
};

function createProjectSeed(fields) {
    return async ({ createImageProject }) => ({ projects: [await createImageProject(fields)] });
}

/** The fox with the row guide on, and the color at the center of the pattern isolated. */
async function createIsolatedSeed({ createImageProject }) {
    const project = await createImageProject(FOX_FIELDS);
    const centerIndex = Math.floor(project.heightCells / 2) * project.widthCells + project.widthCells / 2;
    const colorCode = project.palette[project.cells[centerIndex] - 1].code;
    return { projects: [{ ...project, buildPosition: { boardIndex: 0, colorCode, rowIndex: 16 } }] };
}

export const scenarios = [
    { name: 'build-selector', createSeed: createProjectSeed(FOX_FIELDS), route: SELECTOR_ROUTE },
    {
        name: 'build-selector-mirrored',
        createSeed: createProjectSeed({ ...FOX_FIELDS, widthCells: 100, isMirrored: true }),
        route: SELECTOR_ROUTE,
    },
    {
        name: 'build-selector-441-boards',
        createSeed: createProjectSeed({ widthCells: 600, markedFraction: 0.41 }),
        route: SELECTOR_ROUTE,
    },
    {
        name: 'build-selector-go-to-board',
        createSeed: createProjectSeed({ widthCells: 600, boardW: 1, boardH: 1, markedFraction: 0.4108 }),
        route: SELECTOR_ROUTE,
        async runSteps({ pressButton }) {
            await pressButton('build.goTo.title');
            await pressButton('build.goTo.action');
        },
    },
    {
        name: 'build-empty',
        async createSeed({ createImageProject }) {
            const project = await createImageProject();
            return { projects: [{ ...project, cells: new Uint16Array(project.cells.length) }] };
        },
        route: SELECTOR_ROUTE,
    },
    {
        name: 'build-setup',
        createSeed: createProjectSeed(FOX_FIELDS),
        route: SELECTOR_ROUTE,
        runSteps: ({ pressButton }) => pressButton('build.pegs', { width: 29, height: 29 }),
    },
    {
        name: 'build-reset',
        createSeed: createProjectSeed(FOX_FIELDS),
        route: SELECTOR_ROUTE,
        async runSteps({ pressButton, waitForText }) {
            await pressButton('project.menu');
            await pressButton('build.reset.project');
            await waitForText('build.reset.projectTitle');
        },
    },
    {
        name: 'build-board-first-row',
        createSeed: createProjectSeed({ brandId: 'perler-midi' }),
        route: BOARD_ROUTE,
    },
    {
        name: 'build-board-without-guide',
        createSeed: createIsolatedSeed,
        route: BOARD_ROUTE,
        runSteps: ({ pressButton }) => pressButton('build.row.guide'),
    },
    { name: 'build-board-isolated', createSeed: createIsolatedSeed, route: BOARD_ROUTE },
    {
        name: 'build-board-all-colors',
        createSeed: createProjectSeed({
            widthCells: 50,
            markedFraction: 0.4,
            isMirrored: true,
            buildPosition: { boardIndex: 1, colorCode: null, rowIndex: 20 },
        }),
        route: BOARD_ROUTE,
    },
    {
        name: 'build-board-full-screen',
        createSeed: createIsolatedSeed,
        route: BOARD_ROUTE,
        runSteps: ({ pressButton }) => pressButton('build.fullScreen'),
    },
    {
        name: 'build-board-finished',
        createSeed: createProjectSeed(FOX_FIELDS),
        route: BOARD_ROUTE,
        runSteps: ({ pressButton }) => pressButton('build.completeBoard'),
    },
    {
        name: 'build-celebration',
        createSeed: createProjectSeed({ ...FOX_FIELDS, markedFraction: 1 }),
        route: SELECTOR_ROUTE,
        runSteps: ({ pressButton }) => pressButton('build.finishUp'),
    },
    {
        name: 'build-celebration-deducted',
        createSeed: createProjectSeed({ markedFraction: 1 }),
        route: SELECTOR_ROUTE,
        async runSteps({ pressButton }) {
            await pressButton('build.finishUp');
            await pressButton('build.celebration.deduct');
        },
    },
];
