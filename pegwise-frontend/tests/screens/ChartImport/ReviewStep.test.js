import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getBrandColors } from '../../../src/core/catalog/getBrandColors.js';
import { createTestProjects } from '../../support/createTestProjects.js';
import { fireLayout, pressButton, pressHardwareBack, selectPickerOption } from '../../support/interactions.js';
import { pressControl } from '../../support/pressControl.js';
import { DETECTION_TIMEOUT, openChart } from './openChart.js';

// Two empty rows, five red rows with one lighter bead, and three blue rows.
const CELL_CODES = [
    [null, 24],
    ['F5', 29],
    ['F4', 1],
    ['F5', 30],
    ['C8', 36],
].flatMap(([code, count]) => Array(count).fill(code));

async function reviewChart(appOptions) {
    const cellColors = CELL_CODES.map((code) => getBrandColors('mard').find((color) => color.code === code) ?? null);
    const app = await openChart({ cellColors }, appOptions);
    await pressButton('Next');
    await screen.findByText('3 colors · 96 beads', {}, DETECTION_TIMEOUT);
    return app;
}

async function createPattern({ getCurrentRoute, loadStoredProject }) {
    await pressButton('Create pattern');
    await screen.findByRole('heading', { name: 'Flag' });
    return loadStoredProject(getCurrentRoute().params.projectId);
}

test('the recognized colors are listed with their counts, in the brand of the chart', async () => {
    await reviewChart({ settings: { brandId: 'perler-midi' } });

    expect(screen.getByRole('button', { name: /F5.*59 beads/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /C8.*36 beads/ })).toBeOnTheScreen();
});

test('a warning asks the user to verify the result', async () => {
    await reviewChart();

    expect(screen.getByText('Check the result against the chart.')).toBeOnTheScreen();
});

test('the preview flips to the original chart', async () => {
    await reviewChart();
    await fireLayout();

    await pressControl('radio', 'Original chart');

    expect(screen.getByRole('img', { name: 'Original chart' })).toBeOnTheScreen();
});

test('a grid that cuts through the cells has doubtful cells outlined', async () => {
    await reviewChart();
    await pressButton('Back');

    await pressButton('One row more');
    await pressButton('One row more');
    await pressButton('Next');

    expect(await screen.findByText(/starting with the \d+ outlined cells/, {}, DETECTION_TIMEOUT)).toBeOnTheScreen();
});

test('Merge isolated cells absorbs a lone similar bead', async () => {
    await reviewChart();

    await pressControl('switch', 'Merge isolated cells');

    expect(await screen.findByRole('button', { name: /F5.*60 beads/ })).toBeOnTheScreen();
});

test('merging a color adds its beads to the other', async () => {
    await reviewChart();

    await pressButton(/C8/);
    await pressControl('radio', 'F5');

    expect(await screen.findByRole('button', { name: /F5.*95 beads/ })).toBeOnTheScreen();
});

test('emptying a color removes its beads', async () => {
    await reviewChart();

    await pressButton(/C8/);
    await pressButton('Replace with empty');

    expect(await screen.findByText('2 colors · 60 beads')).toBeOnTheScreen();
});

test('Undo restores an emptied color', async () => {
    await reviewChart();
    await pressButton(/C8/);
    await pressButton('Replace with empty');
    await screen.findByText('2 colors · 60 beads');

    await pressButton('Undo');

    expect(await screen.findByText('3 colors · 96 beads')).toBeOnTheScreen();
});

test('Reset restores an emptied color after its Undo has closed', async () => {
    await reviewChart();
    await pressButton(/C8/);
    await pressButton('Replace with empty');
    await pressButton('Back');
    await pressButton('Next');

    await pressButton('Reset');

    expect(await screen.findByText('3 colors · 96 beads', {}, DETECTION_TIMEOUT)).toBeOnTheScreen();
});

test('Create pattern stores the recognized cells', async () => {
    const { cells, palette } = await createPattern(await reviewChart());

    expect(Array.from(cells, (cellValue) => palette[cellValue - 1]?.code ?? null)).toEqual(CELL_CODES);
});

test('the project has the brand that the user picked', async () => {
    const app = await reviewChart();

    await selectPickerOption('Brand', 'Hama Midi');
    const { brandId, palette } = await createPattern(app);

    expect([brandId, palette[0].brandId]).toEqual(['hama-midi', 'hama-midi']);
});

test('at the project limit, Create pattern opens the Store', async () => {
    await reviewChart({ projects: createTestProjects(10) });

    await pressButton('Create pattern');

    expect(screen.getByRole('heading', { name: 'Store' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
    test('the back button in the Store returns to the recognized beads', async () => {
        await reviewChart({ projects: createTestProjects(10) });
        await pressButton('Create pattern');

        await pressHardwareBack();

        expect(screen.getByRole('heading', { name: 'Check the beads' })).toBeOnTheScreen();
    });
}

test('after a failed save, the pattern is created on the next try', async () => {
    const app = await reviewChart();
    jest.spyOn(app.services.fileStore, 'copyFile').mockRejectedValueOnce(new Error('No space left on device'));
    await pressButton('Create pattern');
    await pressButton('OK');

    expect(await createPattern(app)).toMatchObject({ origin: 'chart', widthCells: 12, heightCells: 10 });
});

test('a chart without beads cannot become a pattern', async () => {
    await openChart({ figureRadius: 0 });

    await pressButton('Next');

    expect(await screen.findByText('No beads found', {}, DETECTION_TIMEOUT)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create pattern' })).not.toBeOnTheScreen();
});

test('Adjust the grid returns from a chart without beads to the first step', async () => {
    await openChart({ figureRadius: 0 });
    await pressButton('Next');
    await screen.findByText('No beads found', {}, DETECTION_TIMEOUT);

    await pressButton('Adjust the grid');

    expect(await screen.findByText('Line up the grid')).toBeOnTheScreen();
});
