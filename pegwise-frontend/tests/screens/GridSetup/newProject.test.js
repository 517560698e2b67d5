import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestProject } from '../../support/createTestProject.js';
import {
    continueToGridSetup,
    encodeTestPhoto,
    enterText,
    listCacheFiles,
    openAdjustImage,
    openGridSetup,
    saveGridSetup,
    selectOption,
    waitForPreview,
} from '../../support/creationFlow.js';
import { pressButton, resizeWindow, selectPickerOption } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';
import { encodeTestImage } from '../../support/testImages.js';

const findSummary = (name) => screen.findByRole('summary', { name });

describe('size', () => {
    test('the preview gives the bead count, board count and finished size', async () => {
        await openGridSetup();

        expect(await findSummary('58 × 44, 2,552 beads, 4 boards, 29 × 22 cm')).toBeVisible();
    });

    test('a size preset keeps an upright photo on its boards', async () => {
        await openGridSetup({ imageBytes: encodeTestPhoto({ width: 200, height: 300 }) });

        await selectOption('29 × 29');

        expect(await findSummary('19 × 29, 551 beads, 1 board, 9.5 × 14.5 cm')).toBeVisible();
    });

    test('a mini board changes the board count and finished size', async () => {
        await openGridSetup();

        await selectPickerOption('Pegboard', 'Perler Mini, 56 × 56');

        expect(await findSummary('58 × 44, 2,552 beads, 2 boards, 15.6 × 11.8 cm')).toBeVisible();
    });

    test('the width accepts full-width digits between spaces', async () => {
        await openGridSetup();
        await selectOption('Custom');

        await enterText('Width', ' ４０ ');

        expect(await findSummary(/^40 × 30, 1,200 beads/)).toBeVisible();
    });

    test.each([
        ['Width', '0'],
        ['Width', '2.5'],
        ['Height', ''],
        ['Peg spacing (mm)', '0'],
    ])('%s "%s" shows an error and blocks Next', async (label, text) => {
        await openGridSetup();
        await selectOption('Custom');
        await selectOption('Fit inside with margin');

        await enterText(label, text);

        expect(screen.getByRole('alert')).toBeVisible();
        expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
    });

    test('a large grid blocks Next until it is converted', async () => {
        await openGridSetup();
        await selectOption('Custom');

        fireEvent.changeText(screen.getByLabelText('Width'), '200');

        expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
        await findSummary(/^200 × 150, 30,000 beads/);
        expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
    });

    test('a custom size survives a rotation of the device', async () => {
        await openGridSetup();
        await selectOption('Custom');
        await enterText('Width', '40');

        await resizeWindow({ width: 844, height: 390 });

        expect(await findSummary(/^40 × 30/)).toBeVisible();
    });
});

describe('unusual images', () => {
    test.each([
        ['a 4000 x 20 strip', { width: 4000, height: 20 }, /^58 × 1, 58 beads/],
        ['a 1 x 1 image', { width: 1, height: 1 }, /^58 × 58, 3,364 beads/],
    ])('%s converts', async (_, size, expectedSummary) => {
        await openGridSetup({ imageBytes: encodeTestPhoto(size) });

        expect(await findSummary(expectedSummary)).toBeVisible();
    });

    test('a fully transparent image says that the pattern has no beads', async () => {
        await openGridSetup({ imageBytes: encodeTestImage({ getPixel: () => [0, 0, 0, 0] }) });

        expect(screen.getByText(/the pattern has no beads/)).toBeVisible();
    });

    test('an image that could not be prepared can be tried again', async () => {
        const { services } = await openAdjustImage();
        jest.spyOn(services.imageDecoder, 'transformImage').mockRejectedValueOnce(new Error('ENOSPC'));
        await pressButton('Next');

        await pressButton('Try again');

        expect(await findSummary(/^58 × 44/)).toBeVisible();
    });
});

describe('style', () => {
    const SPRITE_COLORS = [
        [0, 0, 0, 255],
        [247, 124, 49, 255],
        [15, 84, 192, 255],
    ];
    const getSpritePixel = (x, y) => SPRITE_COLORS[((x * x + 3 * x * y + y * y * y + x) % 7) % 3];
    const spriteBytes = encodeTestImage({
        width: 128,
        height: 96,
        getPixel: (x, y) => getSpritePixel(Math.floor(x / 8), Math.floor(y / 8)),
    });
    const discBytes = encodeTestImage({
        width: 320,
        height: 320,
        getPixel: (x, y) => SPRITE_COLORS[Math.hypot(x - 160, y - 160) < 120 ? 1 : 2],
    });

    test('"True to photo" is the first default', async () => {
        await openGridSetup();

        expect(screen.getByRole('radio', { name: 'True to photo' })).toBeChecked();
    });

    test('the chosen preset is stored with the project', async () => {
        const app = await openGridSetup();

        await selectOption('Easy to build');

        expect((await saveGridSetup(app)).conversionOptions).toMatchObject({ presetId: 'easyToBuild', colorLimit: 20 });
    });

    test('the last preset is remembered after a restart', async () => {
        const app = await openGridSetup();
        await selectOption('Easy to build');

        await app.restartApp();
        await app.openRoute('NewSource');
        app.services.pickers.queueFile(encodeTestPhoto());
        await pressButton('Photo library');
        await continueToGridSetup();

        expect(screen.getByRole('radio', { name: 'Easy to build' })).toBeChecked();
    });

    test('a gallery design starts with "Flat artwork"', async () => {
        await renderApp({ route: { name: 'Gallery' } });

        await pressButton('Fox');
        await continueToGridSetup();

        expect(screen.getByRole('radio', { name: 'Flat artwork' })).toBeChecked();
    });

    test('flat artwork gets a suggestion that selects its preset', async () => {
        await openGridSetup({ imageBytes: discBytes });

        await pressButton(/A drawing\?/);

        expect(screen.getByRole('radio', { name: 'Flat artwork' })).toBeChecked();
    });

    test('enlarged pixel art is copied pixel for pixel', async () => {
        const app = await openGridSetup({ imageBytes: spriteBytes, settings: { brandId: 'mard' } });

        const { widthCells, heightCells, palette } = await saveGridSetup(app);

        expect([widthCells, heightCells, palette.map(({ code }) => code).sort()]).toEqual([
            16,
            12,
            ['A10', 'C8', 'H7'],
        ]);
    });

    test('turning off "Copy pixel for pixel" returns to the size presets', async () => {
        await openGridSetup({ imageBytes: spriteBytes });

        fireEvent.press(screen.getByRole('switch', { name: 'Copy pixel for pixel' }));

        expect(await findSummary(/^58 × 44, 2,552 beads/)).toBeVisible();
    });
});

describe('beads', () => {
    test('the pattern is made in the chosen brand', async () => {
        const app = await openGridSetup();

        await selectPickerOption('Brand', 'Hama Midi');
        const { brandId, palette } = await saveGridSetup(app);

        expect([brandId, palette[0].brandId]).toEqual(['hama-midi', 'hama-midi']);
    });

    test('another brand starts with all its colors', async () => {
        const app = await openGridSetup();
        await selectPickerOption('Kit', 'Multi Mix, 24 colors');

        await selectPickerOption('Brand', 'MARD');

        expect((await saveGridSetup(app)).kitId).toBe('all');
    });
});

describe('saving', () => {
    test('Next opens the Cartoon step', async () => {
        const app = await openGridSetup();

        await saveGridSetup(app);

        expect(app.getCurrentRoute()).toMatchObject({ name: 'Cartoon', params: { isCreationStep: true } });
    });

    test('the project is named after its file', async () => {
        const app = await openGridSetup({ fileName: 'Biscuit v1.2.png' });

        expect((await saveGridSetup(app)).name).toBe('Biscuit v1.2');
    });

    test('a photo without a name gets the first unused default name', async () => {
        const app = await openGridSetup({ projects: [createTestProject({ name: 'Pattern 1' })] });

        expect((await saveGridSetup(app)).name).toBe('Pattern 2');
    });

    test('no temporary file remains', async () => {
        const app = await openGridSetup();

        await saveGridSetup(app);
        await pressButton('Skip');

        expect(listCacheFiles(app)).toEqual([]);
    });

    test('a double tap creates one project', async () => {
        const { services, getCurrentRoute } = await openGridSetup();
        const nextButton = screen.getByRole('button', { name: 'Next' });

        fireEvent.press(nextButton);
        fireEvent.press(nextButton);
        await waitFor(() => expect(getCurrentRoute().name).toBe('Cartoon'));

        expect(services.fileStore.listDirectory('file:///documents/projects/')).toHaveLength(1);
    });

    test('a failed save keeps the choices for another try', async () => {
        const app = await openGridSetup();
        await selectOption('29 × 29');
        await waitForPreview();
        jest.spyOn(app.services.fileStore, 'copyFile').mockRejectedValueOnce(new Error('ENOSPC'));

        await pressButton('Next');
        await screen.findByText("The pattern wasn't saved");
        await pressButton('OK');

        expect((await saveGridSetup(app)).widthCells).toBe(29);
    });

    test('a blank board opens empty in the editor', async () => {
        const app = await renderApp({ route: { name: 'GridSetup', params: { isBlank: true } } });
        await selectOption('Custom');
        await enterText('Height', '10');

        const project = await saveGridSetup(app, 'Start drawing');

        expect(project).toMatchObject({ origin: 'blank', widthCells: 29, heightCells: 10, palette: [] });
        expect(app.getCurrentRoute().name).toBe('Editor');
    });
});
