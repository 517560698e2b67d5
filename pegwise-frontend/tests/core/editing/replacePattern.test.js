import { createProjectSession } from '../../../src/core/editing/createProjectSession.js';
import { replacePattern } from '../../../src/core/editing/replacePattern.js';
import { createTestProject, TEST_PALETTE } from '../../support/createTestProject.js';

const [ORANGE, , WHITE] = TEST_PALETTE;
const COCO_ORANGE = { ...ORANGE, brandId: 'coco' };

function getReplacedProject(pattern, fields) {
    const session = createProjectSession(createTestProject({ rows: ['12'], progress: Uint8Array.of(1, 1) }));
    replacePattern(session, pattern, fields);
    return session.getProject();
}

test('only a cell that keeps its color keeps its mark', () => {
    const project = getReplacedProject({ cells: Uint16Array.of(2, 1), palette: [WHITE, ORANGE] });

    expect([...project.progress]).toEqual([1, 0]);
});

test('a change of brand starts a new palette', () => {
    const project = getReplacedProject({ cells: Uint16Array.of(1, 1), palette: [COCO_ORANGE] }, { brandId: 'coco' });

    expect(project.palette).toEqual([COCO_ORANGE]);
});

test('a change of brand clears the mark of a cell whose value is unchanged', () => {
    const project = getReplacedProject({ cells: Uint16Array.of(1, 1), palette: [COCO_ORANGE] }, { brandId: 'coco' });

    expect([...project.progress]).toEqual([0, 0]);
});
