import * as fc from 'fast-check';
import { checkConnectivity } from '../../../src/core/editing/connectivity/checkConnectivity.js';
import { joinLooseBeads, removeLooseBeads } from '../../../src/core/editing/connectivity/repairConnectivity.js';
import { createProjectSession } from '../../../src/core/editing/createProjectSession.js';
import { flipPattern } from '../../../src/core/editing/flipPattern.js';
import { outlinePattern } from '../../../src/core/editing/outlinePattern.js';
import { replaceColors } from '../../../src/core/editing/replaceColors.js';
import { createSelection, deleteSelection, flipSelection } from '../../../src/core/editing/selection.js';
import { DRAWING_TOOLS } from '../../../src/core/editing/tools/drawingTools.js';
import { createTestProject, TEST_PALETTE } from '../../support/createTestProject.js';
import { drawStroke } from '../../support/drawStroke.js';

const ROWS = ['11..22.', '1..222.', '..1....', '.2.11.2', '....1..', '21...12'];
const SELECTED_AREA = { x: 1, y: 0, width: 4, height: 5 };
const PROPERTY_OPTIONS = { seed: 2903, numRuns: 300 };

const selectArea = (session) => createSelection(session.getProject(), SELECTED_AREA);

const OPERATIONS = {
    flip: (session, { direction }) => flipPattern(session, direction),
    outline: (session, { color }) => outlinePattern(session, color),
    replace: (session, { color }) => replaceColors(session, [{ fromColor: TEST_PALETTE[0], toColor: color }]),
    flipSelection: (session, { direction }) => flipSelection(session, selectArea(session), direction),
    deleteSelection: (session) => deleteSelection(session, selectArea(session)),
    join: async (session) => joinLooseBeads(session, await checkConnectivity(session.getProject())),
    remove: async (session) => removeLooseBeads(session, await checkConnectivity(session.getProject())),
};

const coordinateArbitrary = fc.integer({ min: -2, max: 8 });
const operationArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(DRAWING_TOOLS), ...Object.keys(OPERATIONS)),
    points: fc.array(fc.tuple(coordinateArbitrary, coordinateArbitrary), { minLength: 1, maxLength: 4 }),
    color: fc.constantFrom(...TEST_PALETTE),
    brushSize: fc.integer({ min: 1, max: 5 }),
    symmetry: fc.record({ isLeftRight: fc.boolean(), isTopBottom: fc.boolean() }),
    direction: fc.constantFrom('horizontal', 'vertical'),
    isShapeFilled: fc.boolean(),
    shouldCopySelection: fc.boolean(),
    isCancelled: fc.boolean(),
});

function readState(session) {
    const { cells, progress, palette } = session.getProject();
    return { cells: cells.join(''), progress: progress.join(''), colorCount: palette.length };
}

/** Applies `operations` to a partly built pattern. `states` has the initial state and the one after each commit. */
async function applyOperations(operations) {
    const project = createTestProject({ rows: ROWS, palette: TEST_PALETTE.slice(0, 2) });
    project.progress.set(project.cells.map((cellValue, cellIndex) => cellValue > 0 && cellIndex % 3 > 0));
    const session = createProjectSession(project);
    const states = [readState(session)];
    session.subscribe(() => states.push(readState(session)));

    for (const { name, points, ...options } of operations) {
        if (name in DRAWING_TOOLS) {
            drawStroke(session, name, points, { ...options, selection: selectArea(session) });
        } else {
            await OPERATIONS[name](session, options);
        }
    }
    return { session, states: [...states] };
}

test('undoing any sequence of operations restores the cells and progress before each one', async () => {
    await fc.assert(
        fc.asyncProperty(fc.array(operationArbitrary, { maxLength: 12 }), async (operations) => {
            const { session, states } = await applyOperations(operations);

            for (const expectedState of states.reverse()) {
                expect(readState(session)).toEqual(expectedState);
                session.undoOperation();
            }
        }),
        PROPERTY_OPTIONS,
    );
});

test('a stroke or an action is at most one operation', async () => {
    await fc.assert(
        fc.asyncProperty(operationArbitrary, async (operation) => {
            const { states } = await applyOperations([operation]);

            expect(states.length - 1).toBeLessThanOrEqual(1);
        }),
        PROPERTY_OPTIONS,
    );
});
