import { canAddProject } from '../../../src/core/project/projectLimit.js';

test.each([
    { projectCount: 9, sampleCount: 0, isUnlimited: false, expected: true },
    { projectCount: 9, sampleCount: 5, isUnlimited: false, expected: true },
    { projectCount: 10, sampleCount: 0, isUnlimited: false, expected: false },
    { projectCount: 200, sampleCount: 0, isUnlimited: true, expected: true },
])(
    'canAddProject is $expected with $projectCount projects, $sampleCount samples and isUnlimited $isUnlimited',
    ({ projectCount, sampleCount, isUnlimited, expected }) => {
        const summaries = [
            ...Array(projectCount).fill({ isSample: false }),
            ...Array(sampleCount).fill({ isSample: true }),
        ];

        expect(canAddProject({ summaries, isUnlimited })).toBe(expected);
    },
);
