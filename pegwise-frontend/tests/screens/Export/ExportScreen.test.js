import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { Linking, View } from 'react-native';
import { parseProjectFile } from '../../../src/core/project/projectFile/parseProjectFile.js';
import { createDenseProject } from '../../support/createDenseProject.js';
import { createTestProject } from '../../support/createTestProject.js';
import { fireLayout, pressButton, resizeWindow, selectPickerOption } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';
import { decodePixels } from '../../support/skia.js';
import { encodeTestImage } from '../../support/testImages.js';

// Three boards, of which the second is empty.
const THREE_BOARDS = { rows: [`1${'.'.repeat(21)}4`], boardW: 11, boardH: 11 };

async function openExport(project = createTestProject(THREE_BOARDS)) {
    const route = { name: 'Export', params: { projectId: project.id } };
    const app = await renderApp({ projects: [project], settings: { paperSize: 'a4' }, route });
    await screen.findByRole('radio', { name: 'PDF chart' });
    return app;
}

const selectFormat = (name) => fireEvent.press(screen.getByRole('radio', { name }));
const listTemporaryFiles = ({ fileStore }) => [...fileStore.files.keys()].filter((uri) => uri.includes('/temporary/'));

async function shareFile({ sharing }, buttonName) {
    await pressButton(buttonName);
    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    const [{ uri, bytes }] = sharing.sharedFiles;
    return { name: decodeURIComponent(uri.split('/').at(-1)), bytes };
}

describe('PDF chart', () => {
    test('the preview counts the cover and the boards that have beads', async () => {
        await openExport();

        expect(screen.getByText('3 pages · Tap to zoom')).toBeOnTheScreen();
    });

    test('a tap on a page opens it', async () => {
        await openExport();
        await fireLayout({ width: 360, height: 120 });

        fireEvent.press(await screen.findByRole('button', { name: 'Page 2 of 3', busy: false }));

        expect(await screen.findByRole('heading', { name: 'Page 2 of 3' })).toBeOnTheScreen();
    });

    test('an open page survives a rotation', async () => {
        await openExport();
        await fireLayout({ width: 360, height: 120 });
        await pressButton('Page 1 of 3');

        await resizeWindow({ width: 844, height: 390 });

        expect(screen.getByRole('heading', { name: 'Page 1 of 3' })).toBeOnTheScreen();
    });

    test("the shared file has a safe form of the project's name", async () => {
        const { services } = await openExport(createTestProject({ name: '<b>猫 & "dog"</b>/..' }));

        expect((await shareFile(services, 'Share PDF')).name).toBe('b-猫-dog-b.pdf');
    });

    test('the share sheet is anchored to its button', async () => {
        const { services } = await openExport();
        View.prototype.measureInWindow.mockImplementationOnce((onMeasure) => onMeasure(700, 650, 300, 52));

        await shareFile(services, 'Share PDF');

        expect(services.sharing.shareFile.mock.lastCall[1].anchor).toEqual({ x: 700, y: 650, width: 300, height: 52 });
    });

    test('Print opens the print dialog for the merged file', async () => {
        const { services } = await openExport();

        await pressButton('Print');

        await waitFor(() =>
            expect(services.printing.printFile).toHaveBeenCalledWith(expect.stringMatching(/Autumn-fox\.pdf$/)),
        );
    });

    test('the chosen paper sets the page size', async () => {
        const { services } = await openExport();

        await selectPickerOption('Paper', 'Letter');
        await shareFile(services, 'Share PDF');

        expect(services.printing.printToFile.mock.lastCall[0]).toMatchObject({ width: 612, height: 792 });
    });

    test('stepping to the next board skips an empty one', async () => {
        await openExport();

        await selectPickerOption('Boards', 'One board');
        await pressButton('Next board');

        expect(screen.getByLabelText('Board number')).toHaveDisplayValue('3');
    });

    test('One board starts on the board being built', async () => {
        const buildPosition = { boardIndex: 2, colorCode: null, rowIndex: null };
        await openExport(createTestProject({ ...THREE_BOARDS, buildPosition }));

        await selectPickerOption('Boards', 'One board');

        expect(screen.getByLabelText('Board number')).toHaveDisplayValue('3');
    });

    test('an empty board cannot be exported', async () => {
        await openExport();

        await selectPickerOption('Boards', 'One board');
        fireEvent.changeText(screen.getByLabelText('Board number'), '2');

        expect(screen.getByText('This board is empty')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
    });

    test('a measured ruler corrects the print scale', async () => {
        await openExport();

        await pressButton(/Print scale/);
        fireEvent.changeText(await screen.findByLabelText('Ruler length in mm'), '48');
        await pressButton('Apply');

        expect(screen.getByText('104.17%')).toBeOnTheScreen();
    });

    test('a notice explains when actual size would take too many pages', async () => {
        await openExport(createDenseProject({ size: 600, pegPitchMm: 15 }));

        expect(screen.getByText(/Actual size would take more than 1,000 pages/)).toBeOnTheScreen();
    });

    test('dismissing the progress dialog does not cancel the export', async () => {
        const { services } = await openExport();
        services.printing.printToFile.mockReturnValue(new Promise(() => {}));
        await pressButton('Share PDF');
        await waitFor(() => expect(services.printing.printToFile).toHaveBeenCalled());

        await act(async () => fireEvent(screen.getByText('Creating your PDF…'), 'accessibilityEscape'));

        expect(screen.getByText('Creating your PDF…')).toBeOnTheScreen();
    });

    test('a cancelled export shares nothing and leaves no file', async () => {
        const { services } = await openExport();
        const printToFile = services.printing.printToFile.getMockImplementation();
        let finishPrinting;
        services.printing.printToFile.mockImplementation(async (options) => {
            await new Promise((resolve) => (finishPrinting = resolve));
            return printToFile(options);
        });

        await pressButton('Share PDF');
        await waitFor(() => expect(services.printing.printToFile).toHaveBeenCalled());
        await pressButton('Cancel');
        finishPrinting();
        await act(() => services.printing.printToFile.mock.results[0].value);

        expect(services.sharing.shareFile).not.toHaveBeenCalled();
        expect(listTemporaryFiles(services)).toEqual([]);
    });

    test('a failure is explained', async () => {
        const { services } = await openExport();
        services.printing.printToFile.mockRejectedValue(new Error('disk is full'));

        await pressButton('Share PDF');

        expect(await screen.findByText("Couldn't export")).toBeOnTheScreen();
    });

    test('leaving the screen deletes the shared file', async () => {
        const { services } = await openExport();
        await shareFile(services, 'Share PDF');

        await pressButton('Back');

        expect(listTemporaryFiles(services)).toEqual([]);
    });
});

describe('PNG image', () => {
    test('all boards are shared as one ZIP of the boards that have beads', async () => {
        const { services } = await openExport();
        selectFormat('PNG image');

        await selectPickerOption('Boards', 'All 3 boards');
        const { bytes } = await shareFile(services, 'Share ZIP');

        expect(Object.keys(unzipSync(bytes))).toEqual(['Autumn-fox-chart-board-1.png', 'Autumn-fox-chart-board-3.png']);
    });

    test('Save adds the chosen style to the photo library', async () => {
        const { services } = await openExport();
        selectFormat('PNG image');

        await selectPickerOption('Style', 'Pixel image');
        await pressButton('Save to Photos');

        await screen.findByText('Saved to your photo library');
        expect(decodePixels(services.photoLibrary.savedFiles[0].bytes)).toMatchObject({ width: 23, height: 1 });
    });

    test('a denied permission leads to Settings', async () => {
        const { services } = await openExport();
        services.photoLibrary.requestPermission.mockResolvedValue(false);
        selectFormat('PNG image');

        await pressButton('Save to Photos');
        await pressButton('Open Settings');

        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });

    test('a chart too large to read offers board images', async () => {
        await openExport(createDenseProject({ size: 290 }));
        selectFormat('PNG image');

        await pressButton('Use board images');

        expect(screen.getByText('100 images in one ZIP · Tap to zoom')).toBeOnTheScreen();
    });
});

test('a pattern without beads has nothing to export', async () => {
    await openExport(createTestProject({ rows: ['..'] }));

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});

test('the chosen format survives a rotation', async () => {
    await openExport();
    selectFormat('Project file');

    await resizeWindow({ width: 844, height: 390 });

    expect(screen.getByRole('radio', { name: 'Project file' })).toBeChecked();
});

test('a sample that was never changed exports a project file that opens', async () => {
    const { services } = await renderApp();
    await fireLayout();
    await pressButton('Strawberry');
    fireEvent.press(await screen.findByRole('tab', { name: 'Export' }));
    fireEvent.press(await screen.findByRole('radio', { name: 'Project file' }));

    const { bytes } = await shareFile(services, 'Share project file');

    expect(parseProjectFile(new TextDecoder().decode(bytes), 'new-id').project.name).toBe('Strawberry');
});

test('the progress dialog is on screen before a project file is serialized', async () => {
    const { services } = await openExport();
    selectFormat('Project file');
    const { writeText } = services.fileStore;
    let isDialogVisible = false;
    jest.spyOn(services.fileStore, 'writeText').mockImplementation((uri, text) => {
        isDialogVisible = screen.queryByText('Creating your project file…') !== null;
        writeText(uri, text);
    });

    await shareFile(services, 'Share project file');

    expect(isDialogVisible).toBe(true);
});

test.each([
    ['truncated', (files, uri) => files.set(uri, files.get(uri).slice(0, -20))],
    ['missing', (files, uri) => files.delete(uri)],
])('a project with a %s photo is not shared as a backup', async (_, damageFile) => {
    const images = { finishedPhotoUri: encodeTestImage({ width: 8, height: 8 }) };
    const { services } = await openExport({ ...createTestProject(), images });
    const { files } = services.fileStore;
    const photoUri = [...files.keys()].find((uri) => uri.includes('finishedPhoto'));
    damageFile(files, photoUri);
    selectFormat('Project file');

    await pressButton('Share project file');

    expect(await screen.findByText(/Part of this project is damaged/)).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
});
