import { getKit } from '../../../pegwise-frontend/src/core/catalog/kits.js';
import { createProject } from '../../../pegwise-frontend/src/core/project/createProject.js';

const route = { name: 'Colors', params: { projectId: 'project' } };
const kitCodes = getKit({ brandId: 'mard', kitId: 'mard-120' }).codes;
const inventory = { mard: Object.fromEntries(kitCodes.map((code) => [code, 500])) };

function createColorsScenario(name, runSteps, projectFields) {
    return {
        name,
        route,
        createSeed: async ({ createImageProject }) => ({
            projects: [await createImageProject(projectFields)],
            inventory,
        }),
        runSteps,
    };
}

async function openFirstColor({ page, getText }) {
    const beadCountPattern = new RegExp(getText('common.beadCount', { count: 2 }).replace('2', '\\d+'));
    await page.getByRole('button', { name: beadCountPattern }).first().click();
}

export const scenarios = [
    createColorsScenario('colors-list'),
    createColorsScenario('colors-without-stock', undefined, { brandId: 'perler-midi', kitId: 'all' }),
    createColorsScenario('colors-replace', openFirstColor),
    createColorsScenario('colors-replace-during-build', openFirstColor, {
        brandId: 'perler-midi',
        kitId: 'all',
        markedFraction: 0.3,
    }),
    createColorsScenario(
        'colors-picker',
        async (app) => {
            await openFirstColor(app);
            await app.pressButton('replaceColor.otherColor');
        },
        { brandId: 'perler-midi', kitId: 'all' },
    ),
    createColorsScenario('colors-fix-shortages', ({ pressButton }) => pressButton('fixShortages.title')),
    createColorsScenario('colors-shopping-list', ({ page, getText }) =>
        page.getByText(getText('shoppingList.title')).click(),
    ),
    createColorsScenario(
        'colors-resize',
        async ({ page, getText, pressButton }) => {
            await pressButton('project.menu');
            await pressButton('resize.title');
            await page.getByLabel(getText('resize.width')).fill('87');
        },
        { origin: 'chart' },
    ),
    {
        name: 'colors-empty',
        route,
        createSeed: () => ({
            projects: [
                createProject({
                    id: 'project',
                    name: 'Coaster',
                    origin: 'blank',
                    widthCells: 29,
                    heightCells: 29,
                    brandId: 'mard',
                    kitId: 'all',
                }),
            ],
        }),
    },
    {
        name: 'inventory-list',
        route: { name: 'Inventory', params: { brandId: 'mard' } },
        createSeed: () => ({ inventory }),
    },
    {
        name: 'inventory-add-kit',
        route: { name: 'Inventory' },
        runSteps: ({ pressButton }) => pressButton('inventory.addKit.title'),
    },
    {
        name: 'inventory-empty',
        route: { name: 'Inventory' },
        runSteps: ({ page, getText }) => page.getByRole('radio', { name: getText('inventory.inStock') }).click(),
    },
];
