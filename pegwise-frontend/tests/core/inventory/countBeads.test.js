import { countBeads } from '../../../src/core/inventory/countBeads.js';
import { createTestProject, parsePatternRows } from '../../support/createTestProject.js';

test('countBeads lists only the colors in use', () => {
    expect(countBeads(parsePatternRows(['13', '1.']))).toMatchObject([
        { color: { code: 'A10' }, beadCount: 2 },
        { color: { code: 'H2' }, beadCount: 1 },
    ]);
});

test('countBeads counts the marked beads of each color', () => {
    const project = createTestProject({ rows: ['112'], progress: Uint8Array.of(1, 0, 0) });

    expect(countBeads(project)).toMatchObject([{ markedCount: 1 }, { markedCount: 0 }]);
});
