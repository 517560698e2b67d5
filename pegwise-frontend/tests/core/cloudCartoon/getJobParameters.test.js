import { getJobParameters } from '../../../src/core/cloudCartoon/getJobParameters.js';

const OPTIONS = { style: 'comic', detail: 'high', outlines: 'bold', shouldCutOutSubject: true };
const PROJECT = { widthCells: 80, heightCells: 60, fitMode: 'proportion' };
const IMAGE_SIZE = { width: 400, height: 300 };

test.each([
    ['basic', {}],
    ['standard', { detail: 'high', outlines: 'bold' }],
    ['premium', { detail: 'high', outlines: 'bold', shouldCutOutSubject: true }],
])('a %s job sends only the options of its tier', (tier, expectedOptions) => {
    const parameters = getJobParameters({ ...OPTIONS, tier }, PROJECT, IMAGE_SIZE);

    expect(parameters).toEqual({ style: 'comic', tier, gridSize: 80, ...expectedOptions });
});

test('gridSize excludes the margins of a fitted image', () => {
    const project = { widthCells: 80, heightCells: 30, fitMode: 'fit' };

    expect(getJobParameters({ ...OPTIONS, tier: 'basic' }, project, IMAGE_SIZE).gridSize).toBe(40);
});
