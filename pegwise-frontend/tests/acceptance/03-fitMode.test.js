import { enterText, encodeTestPhoto, openGridSetup, saveGridSetup, selectOption } from '../support/creationFlow.js';

const imageBytes = encodeTestPhoto({ width: 320, height: 240 });

function getEmptyRowIndices({ widthCells, heightCells, cells }) {
    const isRowEmpty = (y) =>
        cells.subarray(y * widthCells, (y + 1) * widthCells).every((cellValue) => cellValue === 0);
    return Array.from({ length: heightCells }, (_, y) => y).filter(isRowEmpty);
}

test('a 4:3 photo at width 80 with matched proportions gives an 80 x 60 grid', async () => {
    const app = await openGridSetup({ imageBytes });

    await selectOption('Custom');
    await enterText('Width', '80');

    expect(await saveGridSetup(app)).toMatchObject({ widthCells: 80, heightCells: 60, fitMode: 'proportion' });
});

test('a 4:3 photo fitted inside 58 x 58 leaves empty margin rows', async () => {
    const app = await openGridSetup({ imageBytes });

    await selectOption('58 × 58');
    await selectOption('Fit inside with margin');

    expect(getEmptyRowIndices(await saveGridSetup(app))).toEqual([0, 1, 2, 3, 4, 5, 6, 51, 52, 53, 54, 55, 56, 57]);
});
