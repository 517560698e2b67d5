import { fireEvent, screen } from '@testing-library/react-native';
import { convertHexToRgb } from '../../../src/core/color/convertHexToRgb.js';
import { TEST_PALETTE } from '../../support/createTestProject.js';
import { pressButton } from '../../support/interactions.js';
import { encodeTestImage } from '../../support/testImages.js';
import { listCellCodes, renderColorsScreen } from './renderColorsScreen.js';

const ROW = '11224';
const INITIAL_CODES = ['A10', 'A10', 'H7', 'H7', 'C8'];

function renderPhotoProject(fields) {
    const getPixel = (x) => [...convertHexToRgb(TEST_PALETTE[ROW[x] - 1].hex), 255];
    const images = { croppedUri: encodeTestImage({ width: ROW.length, height: 1, getPixel }) };
    return renderColorsScreen({ rows: [ROW], origin: 'image', images, ...fields });
}

async function openSimplifySheet(projectFields) {
    const app = await renderPhotoProject(projectFields);
    await pressButton('Simplify');
    await screen.findByText('3 colors · 1 isolated bead');
    return app;
}

function moveSlider(label, value) {
    fireEvent(screen.getByLabelText(label), 'valueChange', value);
}

test('moving the color limit previews the result without changing the project', async () => {
    const { loadProject } = await openSimplifySheet();

    moveSlider('Color limit', 2);

    expect(await screen.findByText('2 colors · 0 isolated beads')).toBeOnTheScreen();
    expect(listCellCodes(await loadProject())).toEqual(INITIAL_CODES);
});

test('Apply stores a large pattern at its full size after the coarse preview', async () => {
    const { loadProject } = await renderPhotoProject({ rows: Array(125).fill(ROW.repeat(25)) });
    await pressButton('Simplify');

    await pressButton('Exclude H7');
    await pressButton('Apply');

    expect(listCellCodes(await loadProject()).filter((code) => code === 'H16')).toHaveLength(6250);
});

test('Apply is disabled until an option changes', async () => {
    await openSimplifySheet();

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('Apply stores the pattern with the options that reproduce it', async () => {
    const { loadProject } = await openSimplifySheet();

    moveSlider('Color limit', 2);
    await pressButton('Lock C8');
    await pressButton('Apply');

    const project = await loadProject();
    expect(listCellCodes(project)).toEqual(['A10', 'A10', 'C8', 'C8', 'C8']);
    expect(project.conversionOptions).toEqual({ colorLimit: 2, lockedCodes: ['C8'], excludedCodes: [] });
});

test('the Details and Tone tabs set their options', async () => {
    const { loadProject } = await openSimplifySheet();

    fireEvent.press(screen.getByRole('radio', { name: 'Details' }));
    fireEvent.press(screen.getByRole('switch', { name: 'Natural colors' }));
    fireEvent.press(screen.getByRole('switch', { name: 'Sharpen features' }));
    moveSlider('Dithering', 40);
    fireEvent.press(screen.getByRole('radio', { name: 'Tone' }));
    moveSlider('Contrast', 75);
    await pressButton('Apply');

    expect((await loadProject()).conversionOptions).toEqual({
        shouldPreserveHue: true,
        shouldSharpenEdges: true,
        ditherStrength: 0.4,
        toneAdjustments: { brightness: 0, contrast: -0.25, saturation: 0 },
    });
});

test('one undo restores the pattern and its options', async () => {
    const { loadProject } = await openSimplifySheet();
    moveSlider('Color limit', 2);
    await pressButton('Apply');
    await screen.findByText('The pattern now has 2 colors');

    fireEvent.press(screen.getAllByRole('button', { name: 'Undo' }).at(-1));

    const project = await loadProject();
    expect(listCellCodes(project)).toEqual(INITIAL_CODES);
    expect(project.conversionOptions).toEqual({});
});

test('an untouched pattern replaces an excluded color from the whole kit', async () => {
    const { loadProject } = await openSimplifySheet();

    await pressButton('Exclude H7');
    await pressButton('Apply');

    expect(listCellCodes(await loadProject())).toEqual(['A10', 'A10', 'H16', 'H16', 'C8']);
});

test('an edited pattern is simplified from its cells', async () => {
    const { loadProject } = await openSimplifySheet({ rows: ['42233'], hasManualEdits: true });

    moveSlider('Color limit', 2);
    await pressButton('Apply');

    expect(listCellCodes(await loadProject())).toEqual(['H7', 'H7', 'H7', 'H2', 'H2']);
});

test('the last color of an imported pattern cannot be excluded', async () => {
    await openSimplifySheet({ origin: 'chart' });

    await pressButton('Exclude H7');
    await pressButton('Exclude C8');
    await screen.findByText('1 color · 0 isolated beads');

    expect(screen.getByRole('button', { name: 'Exclude A10' })).toBeDisabled();
});

test('declining to clear marks leaves the pattern unchanged', async () => {
    const { loadProject } = await openSimplifySheet({ progress: new Uint8Array([0, 0, 0, 0, 1]) });
    moveSlider('Color limit', 2);
    await pressButton('Apply');

    await pressButton('Cancel');

    expect(listCellCodes(await loadProject())).toEqual(INITIAL_CODES);
});

test('a photo that fails to open can be tried again', async () => {
    const { services } = await renderPhotoProject();
    jest.spyOn(services.imageDecoder, 'decodeImage').mockRejectedValueOnce(new Error('decoding failed'));
    await pressButton('Simplify');
    await screen.findByText("Couldn't open the image");

    await pressButton('Try again');

    expect(await screen.findByText('3 colors · 1 isolated bead')).toBeOnTheScreen();
});
