import { createTestProject } from '../../support/createTestProject.js';
import { renderApp } from '../../support/renderApp.js';

/** Opens Colors on a test project with `projectFields`. `loadProject` reads that project back from storage. */
export async function renderColorsScreen(projectFields, appOptions) {
    const project = createTestProject(projectFields);
    const app = await renderApp({
        projects: [project],
        route: { name: 'Colors', params: { projectId: project.id } },
        ...appOptions,
    });
    return { ...app, loadProject: () => app.loadStoredProject(project.id) };
}

/** Returns the color code of each cell of `pattern`, with `null` for an empty cell. */
export function listCellCodes({ cells, palette }) {
    return Array.from(cells, (cellValue) => palette[cellValue - 1]?.code ?? null);
}
