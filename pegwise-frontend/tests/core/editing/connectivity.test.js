import * as fc from 'fast-check';
import { checkConnectivity } from '../../../src/core/editing/connectivity/checkConnectivity.js';
import { joinLooseBeads, removeLooseBeads } from '../../../src/core/editing/connectivity/repairConnectivity.js';
import { createProjectSession } from '../../../src/core/editing/createProjectSession.js';
import { createTestProject, formatPatternRows, parsePatternRows } from '../../support/createTestProject.js';

async function getRepairedRows(rows, repairPattern) {
    const session = createProjectSession(createTestProject({ rows }));
    repairPattern(session, await checkConnectivity(session.getProject()));
    return formatPatternRows(session.getProject());
}

test.each([
    ['an empty pattern', ['..'], []],
    ['adjacent beads of different colors', ['12', '3.'], []],
    ['a detached bead', ['1.22'], [0]],
    ['a bead that touches only at a corner', ['11.', '..2'], [5]],
    ['beads at the end of one row and the start of the next', ['..11', '2...'], [4]],
])('checkConnectivity finds the loose cells of %s', async (_, rows, expectedIndices) => {
    const { looseIndices } = await checkConnectivity(parsePatternRows(rows));

    expect(looseIndices).toEqual(expectedIndices);
});

test('removeLooseBeads keeps the largest piece', async () => {
    expect(await getRepairedRows(['1.22.3'], removeLooseBeads)).toEqual(['..22..']);
});

test('joinLooseBeads adds one bead at a corner contact', async () => {
    expect(await getRepairedRows(['1.', '.2'], joinLooseBeads)).toEqual(['11', '.2']);
});

test('joinLooseBeads colors each half of a bridge like its nearest bead', async () => {
    expect(await getRepairedRows(['1....2'], joinLooseBeads)).toEqual(['111222']);
});

test('joinLooseBeads leaves no loose bead in any pattern', async () => {
    const rowArbitrary = fc.string({ unit: fc.constantFrom(...'......12'), minLength: 9, maxLength: 9 });

    await fc.assert(
        fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1, maxLength: 9 }), async (rows) => {
            const report = await checkConnectivity(parsePatternRows(await getRepairedRows(rows, joinLooseBeads)));

            expect(report.looseIndices).toEqual([]);
        }),
        { seed: 31 },
    );
});
