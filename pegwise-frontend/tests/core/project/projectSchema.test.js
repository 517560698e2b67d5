import { projectSchema } from '../../../src/core/project/projectSchema.js';
import { createTestProject } from '../../support/createTestProject.js';

test('projectSchema keeps every field of a new project', () => {
    const project = createTestProject();

    expect(projectSchema.parse(project)).toEqual(project);
});

test.each([
    ['a cell value outside the palette', { rows: ['15'] }],
    ['cells of the wrong length', { widthCells: 3 }],
    ['a mark on an empty cell', { rows: ['.'], progress: Uint8Array.of(1) }],
    ['a board size of 101', { boardW: 101 }],
    ['an image path outside the project directory', { sourceUri: '../other/source.png' }],
])('projectSchema rejects %s', (_description, fields) => {
    expect(projectSchema.safeParse(createTestProject(fields)).success).toBe(false);
});
