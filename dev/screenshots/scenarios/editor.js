import { getCandidateColors } from 'pegwise-frontend/src/core/catalog/getCandidateColors.js';
import { convertPatternColors } from 'pegwise-frontend/src/core/conversion/convertPatternColors.js';
import { locatePatternCanvas } from '../../e2e/patternCanvas.js';

const GRID_SIZE = { width: 41, height: 41 };
const FOX_FIELDS = {
    name: 'Autumn fox',
    imageName: 'sprites/fox.png',
    widthCells: GRID_SIZE.width,
    heightCells: GRID_SIZE.height,
    fitMode: 'fit',
    conversionOptions: { samplingMode: 'dominant', colorLimit: 8 },
};

/** `runSteps` also receives `canvas`, and `selectMoreTool(key)`, which works with and without the sheet. */
function createScenario(name, runSteps, { fields = FOX_FIELDS, editProject = (project) => project } = {}) {
    return {
        name,
        route: { name: 'Editor', params: { projectId: 'project' } },
        createSeed: async ({ createImageProject }) => ({ projects: [editProject(await createImageProject(fields))] }),
        async runSteps(driver) {
            const { page, getText, pressButton } = driver;
            const canvas = await locatePatternCanvas(page, GRID_SIZE);
            async function openMoreTools() {
                if (await page.getByRole('button', { name: getText('editor.moreTools') }).isVisible()) {
                    await pressButton('editor.moreTools');
                }
            }
            async function selectMoreTool(key) {
                await openMoreTools();
                await pressButton(key);
                await driver.waitUntilIdle();
            }
            await runSteps?.({ ...driver, canvas, openMoreTools, selectMoreTool });
        },
    };
}

function clearProject(project) {
    return { ...project, origin: 'blank', palette: [], cells: new Uint16Array(project.cells.length), images: {} };
}

function convertToPerler(project) {
    const kit = { brandId: 'perler-midi', kitId: 'all' };
    return { ...project, ...kit, ...convertPatternColors(project, getCandidateColors(kit)) };
}

export const scenarios = [
    createScenario('editor-fitted'),
    createScenario('editor-zoomed', ({ pressButton }) => pressButton('canvas.zoomIn')),
    ...['beads', 'ironed'].map((view) =>
        createScenario(`editor-${view}`, async ({ pressButton }) => {
            await pressButton('editor.view');
            await pressButton(`editor.views.${view}`);
        }),
    ),
    createScenario('editor-view-menu', ({ pressButton }) => pressButton('editor.view')),
    createScenario('editor-named-colors', null, { editProject: convertToPerler }),
    createScenario('editor-more-tools', ({ openMoreTools }) => openMoreTools()),
    createScenario('editor-selection', async ({ canvas, selectMoreTool }) => {
        await selectMoreTool('editor.tools.select');
        await canvas.dragAcrossCells([
            [8, 14],
            [12, 18],
            [19, 25],
        ]);
    }),
    createScenario('editor-loose-beads', async ({ canvas, selectMoreTool }) => {
        await canvas.dragAcrossCells([
            [36, 0],
            [38, 2],
            [40, 4],
        ]);
        await selectMoreTool('editor.connectivity.title');
    }),
    createScenario('editor-connected', ({ selectMoreTool }) => selectMoreTool('editor.connectivity.title'), {
        fields: {},
    }),
    createScenario('editor-blank', null, { editProject: clearProject }),
    createScenario('editor-600-mirrored', null, { fields: { widthCells: 600, isMirrored: true } }),
];
