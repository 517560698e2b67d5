import * as fc from 'fast-check';
import { createPegGrid, extractRegionPattern } from '../../../src/core/chartExport/pegGrid.js';
import { splitIntoRegions } from '../../../src/core/chartExport/splitIntoRegions.js';
import { createDenseProject } from '../../support/createDenseProject.js';

function splitProject(project, options) {
    const defaults = { boardIndex: null, maxWidth: 40, maxHeight: 40, maxRegionCount: 1000 };
    return splitIntoRegions(project, createPegGrid(project), { ...defaults, ...options });
}

test('each board is one region, and edge boards are partial', () => {
    expect(splitProject(createDenseProject({ size: 41 }))).toEqual([
        { x: 0, y: 0, width: 29, height: 29 },
        { x: 29, y: 0, width: 12, height: 29 },
        { x: 0, y: 29, width: 29, height: 12 },
        { x: 29, y: 29, width: 12, height: 12 },
    ]);
});

test('a board without beads has no region', () => {
    const project = createDenseProject({ size: 58 });
    project.cells.fill(0, 0, 58 * 29);

    expect(splitProject(project).map(({ y }) => y)).toEqual([29, 29]);
});

test('boardIndex selects one board', () => {
    expect(splitProject(createDenseProject({ size: 41 }), { boardIndex: 2 })).toEqual([
        { x: 0, y: 29, width: 29, height: 12 },
    ]);
});

test('a mirrored project starts with its top right board', () => {
    expect(splitProject(createDenseProject({ size: 41, isMirrored: true }))[0]).toEqual({
        x: 29,
        y: 0,
        width: 29,
        height: 29,
    });
});

test('the tiles of a large board come before the next board', () => {
    const regions = splitProject(createDenseProject({ size: 100, boardW: 50, boardH: 50 }));

    expect(regions.slice(0, 5).map(({ x, y }) => `${x},${y}`)).toEqual(['0,0', '25,0', '0,25', '25,25', '50,0']);
});

test('small boards share a region', () => {
    expect(splitProject(createDenseProject({ size: 24, boardW: 8, boardH: 8 }))).toEqual([
        { x: 0, y: 0, width: 24, height: 24 },
    ]);
});

test('boards share regions when they outnumber maxRegionCount', () => {
    expect(splitProject(createDenseProject({ size: 64, boardW: 16, boardH: 16 }), { maxRegionCount: 15 })).toHaveLength(
        4,
    );
});

test('the result is null when shared regions outnumber maxRegionCount too', () => {
    expect(splitProject(createDenseProject({ size: 58 }), { maxRegionCount: 3 })).toBeNull();
});

test('the regions hold as many beads as the pattern', () => {
    const length = fc.integer({ min: 1, max: 70 });
    const layouts = fc.record({ size: length, boardW: length, boardH: length, isMirrored: fc.boolean() });
    const property = fc.property(layouts, (layout) => {
        const project = createDenseProject(layout);
        const pegGrid = createPegGrid(project);

        const cellValues = splitProject(project).flatMap((region) => [...extractRegionPattern(pegGrid, region).cells]);

        expect(cellValues.filter(Boolean)).toHaveLength(layout.size ** 2);
    });
    fc.assert(property, { seed: 5 });
});
