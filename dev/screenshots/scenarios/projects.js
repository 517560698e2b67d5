import { readFile } from 'node:fs/promises';
import { createSampleProject } from 'pegwise-frontend/src/core/gallery/createSampleProject.js';
import { parseDesignPattern } from 'pegwise-frontend/src/core/gallery/parseDesignPattern.js';
import { DEFAULT_BOARD, DEFAULT_SECONDS_PER_BEAD } from 'pegwise-frontend/src/core/project/defaults.js';

const PATTERNS_URL = new URL(import.meta.resolve('pegwise-frontend/assets/gallery/patterns.json'));
const DESIGN_PATTERNS = JSON.parse(await readFile(PATTERNS_URL, 'utf8'));
const SETTINGS = { brandId: 'mard', ...DEFAULT_BOARD, secondsPerBead: DEFAULT_SECONDS_PER_BEAD };
const PROJECT_NAMES = {
    en: ['Autumn fox', 'Biscuit', 'Little whale', 'Tabby for Grandma’s birthday'],
    'zh-Hans': ['秋日小狐狸', '饼干', '小鲸鱼', '送给奶奶当生日礼物的狸花猫'],
};

function createDesignProject(designId, { markedFraction = 0, ...fields }) {
    const design = { id: designId, pattern: parseDesignPattern(DESIGN_PATTERNS[designId]) };
    const project = createSampleProject({ design, settings: SETTINGS });
    const markedCells = project.cells.subarray(0, Math.round(project.cells.length * markedFraction));
    project.progress.set(markedCells.map(Math.sign));
    return { ...project, id: designId, isSample: false, ...fields };
}

async function createProjectsSeed({ createImageProject, language }) {
    const projects = [
        createDesignProject('fox', { markedFraction: 0.45 }),
        await createImageProject({ id: 'dog', markedFraction: 0.12 }),
        createDesignProject('whale', { markedFraction: 1 }),
        await createImageProject({ id: 'cat', imageName: 'photos/cat.png' }),
    ];
    return {
        projects: projects.map((project, projectIndex) => ({
            ...project,
            name: PROJECT_NAMES[language][projectIndex],
            updatedAt: new Date(Date.UTC(2026, 0, 1) - projectIndex).toISOString(),
        })),
    };
}

function createGalleryProjectsSeed({ getText }) {
    const markedFractions = { fox: 0.45, whale: 1, butterfly: 0.2, penguin: 0 };
    return {
        projects: Object.entries(markedFractions).map(([designId, markedFraction]) =>
            createDesignProject(designId, { name: getText(`gallery.designs.${designId}`), markedFraction }),
        ),
    };
}

function createFoxSeed() {
    return { projects: [createDesignProject('fox', { name: 'Rusty' })] };
}

function createChangedSampleSeed({ getText }) {
    const name = getText('gallery.designs.whale');
    const sample = createDesignProject('whale', { id: 'sample-whale', name, isSample: true, markedFraction: 0.6 });
    return { projects: [sample, ...createFoxSeed().projects] };
}

export const scenarios = [
    { name: 'projects-list', createSeed: createProjectsSeed },
    { name: 'projects-from-gallery', createSeed: createGalleryProjectsSeed },
    { name: 'projects-empty' },
    {
        name: 'projects-menu',
        createSeed: createChangedSampleSeed,
        runSteps: ({ pressButton }) => pressButton('projects.menu', { name: 'Rusty' }),
    },
    {
        name: 'projects-delete',
        createSeed: createFoxSeed,
        async runSteps({ pressButton }) {
            await pressButton('projects.menu', { name: 'Rusty' });
            await pressButton('common.delete');
        },
    },
    {
        name: 'projects-damaged',
        createSeed: () => ({
            projects: [...createFoxSeed().projects, createDesignProject('cat', { name: 'Cat', palette: [] })],
        }),
    },
    {
        name: 'projects-save-error',
        createSeed: createFoxSeed,
        async runSteps({ page, pressButton }) {
            await page.evaluate(() => {
                globalThis.preview.services.fileStore.writeBytes = () => {
                    throw new Error('ENOSPC: no space left on device');
                };
            });
            await pressButton('projects.menu', { name: 'Rusty' });
            await pressButton('rename.action');
            await pressButton('common.save');
        },
    },
    { name: 'projects-sample', runSteps: ({ pressButton }) => pressButton('gallery.designs.strawberry') },
    { name: 'projects-open-error', route: { name: 'Colors', params: { projectId: 'missing' } } },
    { name: 'gallery-designs', route: { name: 'Gallery' } },
    {
        name: 'gallery-samples',
        createSeed: createChangedSampleSeed,
        route: { name: 'Gallery', params: { isSampleList: true } },
    },
];
