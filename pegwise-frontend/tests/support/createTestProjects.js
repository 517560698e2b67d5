import { createTestProject } from './createTestProject.js';

/** Returns projects named "Project 1" to "Project N", which the Projects screen lists in that order. */
export function createTestProjects(projectCount) {
    return Array.from({ length: projectCount }, (_, projectIndex) =>
        createTestProject({
            id: `project-${projectIndex + 1}`,
            name: `Project ${projectIndex + 1}`,
            updatedAt: new Date(Date.UTC(2026, 0, 1) - projectIndex).toISOString(),
        }),
    );
}
