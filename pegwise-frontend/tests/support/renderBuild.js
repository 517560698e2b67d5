import { screen } from '@testing-library/react-native';
import { createTestProject } from './createTestProject.js';
import { fireLayout } from './interactions.js';
import { formatMarkRows, parseMarkRows } from './markRows.js';
import { layOutPatternCanvas } from './patternCanvas.js';
import { renderApp } from './renderApp.js';

// Board 1 has 6 A10, 3 H7 and 1 H2. Board 2 is empty. Board 3 is one column of 3 A10.
const ROWS = ['.112....1', '22.3....1', '1111....1'];
const BOARD_SIZE = { width: 4, height: 3 };

async function renderBuildRoute(routeName, { markRows, projectFields, ...appOptions }) {
    const project = createTestProject({
        rows: ROWS,
        boardW: BOARD_SIZE.width,
        boardH: BOARD_SIZE.height,
        ...(markRows && { progress: parseMarkRows(markRows) }),
        ...projectFields,
    });
    const route = { name: routeName, params: { projectId: project.id } };
    const app = await renderApp({ projects: [project], route, ...appOptions });
    await screen.findByRole('button', { name: 'Project menu' });
    return { ...app, loadMarkRows: async () => formatMarkRows(await app.loadStoredProject(project.id)) };
}

/** Opens the board selector of a three-board project. `markRows` is its progress: see `parseMarkRows`. */
export async function renderBoardSelector(options = {}) {
    const app = await renderBuildRoute('Build', options);
    await fireLayout({ width: 358, height: 410 });
    return app;
}

/** Opens the board view of the same project, and also returns the gestures of its `canvas`. */
export async function renderBoardView(options = {}) {
    const app = await renderBuildRoute('BuildBoard', options);
    return { ...app, canvas: await layOutPatternCanvas(BOARD_SIZE) };
}
