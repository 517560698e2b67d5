import * as fc from 'fast-check';
import { findMinimumCut } from '../../../../src/core/conversion/mask/findMinimumCut.js';

const REGION_COUNT = 7;

function createGraph(edges) {
    const arcsByRegion = Array.from({ length: REGION_COUNT }, () => []);
    edges.forEach(({ from, to }, edgeIndex) => {
        arcsByRegion[from].push(2 * edgeIndex);
        arcsByRegion[to].push(2 * edgeIndex + 1);
    });
    return { arcsByRegion, targets: edges.flatMap(({ from, to }) => [to, from]) };
}

function getLabelingCost(labels, scores, edges) {
    const scoreCost = scores.reduce((sum, score, index) => sum + Math.max(0, labels[index] ? -score : score), 0);
    return edges.reduce((sum, { from, to, capacity }) => sum + (labels[from] === labels[to] ? 0 : capacity), scoreCost);
}

test('the cut costs as little as the best of all labelings', () => {
    const allLabelings = Array.from({ length: 2 ** REGION_COUNT }, (_, bits) =>
        Array.from({ length: REGION_COUNT }, (__, regionIndex) => (bits >> regionIndex) & 1),
    );
    const scoresArbitrary = fc.array(fc.integer({ min: -20, max: 20 }), {
        minLength: REGION_COUNT,
        maxLength: REGION_COUNT,
    });
    const edgeArbitrary = fc.record({
        from: fc.nat(REGION_COUNT - 1),
        to: fc.nat(REGION_COUNT - 1),
        capacity: fc.nat(15),
    });
    const property = fc.property(scoresArbitrary, fc.array(edgeArbitrary, { minLength: 5 }), (scores, edges) => {
        const capacities = edges.flatMap(({ capacity }) => [capacity, capacity]);

        const labels = findMinimumCut(createGraph(edges), scores, capacities);

        const minCost = Math.min(...allLabelings.map((labeling) => getLabelingCost(labeling, scores, edges)));
        expect(getLabelingCost(labels, scores, edges)).toBe(minCost);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
});
