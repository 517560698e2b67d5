import { createTestProject } from './createTestProject.js';
import { pressControl } from './pressControl.js';
import { renderApp } from './renderApp.js';
import { encodeTestImage } from './testImages.js';

export const PROJECT_ID = 'test-project';

/** Opens Cartoon on a project of 2 × 2 black beads whose photo is orange on the left and blue on the right. */
export function openCartoonScreen({ projectFields, images, isCreationStep, ...appOptions } = {}) {
    const photo = encodeTestImage();
    const project = createTestProject({ rows: ['22', '22'], origin: 'image', ...projectFields });
    return renderApp({
        projects: [{ ...project, images: { sourceUri: photo, croppedUri: photo, ...images } }],
        route: { name: 'Cartoon', params: { projectId: PROJECT_ID, isCreationStep } },
        ...appOptions,
    });
}

export async function openCloudTab({ serviceOutcome = 'succeed', ...options } = {}) {
    const app = await openCartoonScreen(options);
    app.services.cartoonService?.setOutcome(serviceOutcome);
    await pressControl('radio', 'Cloud');
    return app;
}
