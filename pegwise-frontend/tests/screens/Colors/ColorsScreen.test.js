import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getBrandColors } from '../../../src/core/catalog/getBrandColors.js';
import { pressButton, selectMenuItem, selectPickerOption } from '../../support/interactions.js';
import { encodeTestImage } from '../../support/testImages.js';
import { listCellCodes, renderColorsScreen } from './renderColorsScreen.js';

const HAMA_BLACK = '18';
const HAMA_WHITE = '01';

// The black pattern differs from its white image, so the result shows which of the two was matched.
function createBlackPatternOfWhiteImage() {
    const croppedUri = encodeTestImage({ width: 2, height: 1, getPixel: () => [229, 236, 241, 255] });
    return { rows: ['22'], origin: 'image', images: { croppedUri } };
}

function listRowLabels() {
    return screen.getAllByLabelText(/ owned$/).map((input) => input.props['aria-label']);
}

describe('the color list', () => {
    test('starts with the most used color', async () => {
        await renderColorsScreen({ rows: ['122'] });

        expect(listRowLabels()).toEqual(['H7 owned', 'A10 owned']);
    });

    test('can be sorted by code', async () => {
        await renderColorsScreen({ rows: ['122'] });

        await pressButton('Sorted by count');

        expect(listRowLabels()).toEqual(['A10 owned', 'H7 owned']);
    });

    test('shows the cell label of a code that does not fit a cell', async () => {
        const palette = getBrandColors('perler-midi').filter(({ code }) => code === '80-19061');

        await renderColorsScreen({ rows: ['1'], brandId: 'perler-midi', palette });

        expect(screen.getByLabelText('61 on the chart')).toHaveTextContent('61');
    });

    test('offers the editor when the pattern is empty', async () => {
        const { getCurrentRoute } = await renderColorsScreen({ rows: ['..'] });

        await pressButton('Start drawing');

        expect(getCurrentRoute().name).toBe('Editor');
    });
});

describe('changing the brand', () => {
    test('regenerates an untouched pattern from its image', async () => {
        const { loadProject } = await renderColorsScreen(createBlackPatternOfWhiteImage());

        await selectPickerOption('Brand', 'Hama Midi');
        await screen.findByText('Matched to Hama Midi');

        expect(listCellCodes(await loadProject())).toEqual([HAMA_WHITE, HAMA_WHITE]);
    });

    test('converts the colors of an edited pattern', async () => {
        const { loadProject } = await renderColorsScreen({ ...createBlackPatternOfWhiteImage(), hasManualEdits: true });

        await selectPickerOption('Brand', 'Hama Midi');
        await screen.findByText('Matched to Hama Midi');

        expect(listCellCodes(await loadProject())).toEqual([HAMA_BLACK, HAMA_BLACK]);
    });

    test('is reverted by one undo', async () => {
        const { loadProject } = await renderColorsScreen({ rows: ['12'] });
        await selectPickerOption('Brand', 'Hama Midi');
        await screen.findByText('Matched to Hama Midi');

        fireEvent.press(screen.getByText('Undo'));

        const project = await loadProject();
        expect([project.brandId, ...listCellCodes(project)]).toEqual(['mard', 'A10', 'H7']);
    });

    test('does not overwrite an edit that is redone during the conversion', async () => {
        const { services, loadProject } = await renderColorsScreen({
            ...createBlackPatternOfWhiteImage(),
            rows: ['12'],
        });
        await pressButton(/^A10/);
        await pressButton('Replace with empty');
        await fireEventAsync.press(screen.getByLabelText('Undo'));
        const redoButton = screen.getByLabelText('Redo');
        let finishDecoding;
        jest.spyOn(services.imageDecoder, 'decodeImage').mockReturnValue(
            new Promise((resolve) => (finishDecoding = resolve)),
        );
        await selectPickerOption('Brand', 'Hama Midi');

        await fireEventAsync.press(redoButton);
        await screen.findByText('Matching colors…');
        finishDecoding({ width: 2, height: 1, data: new Uint8Array(8).fill(255) });
        await waitFor(() => expect(screen.queryByText('Matching colors…')).not.toBeOnTheScreen());

        expect(listCellCodes(await loadProject())).toEqual([null, 'H7']);
    });

    test('asks first when beads are placed, and changes nothing when declined', async () => {
        const { loadProject } = await renderColorsScreen({ rows: ['12'], progress: Uint8Array.of(1, 0) });
        await selectPickerOption('Brand', 'Hama Midi');
        await screen.findByText('1 placed bead changes color and will be unmarked.');

        await pressButton('Cancel');

        expect((await loadProject()).brandId).toBe('mard');
    });

    test('reports an image that cannot be decoded', async () => {
        const { services } = await renderColorsScreen(createBlackPatternOfWhiteImage());
        jest.spyOn(services.imageDecoder, 'decodeImage').mockRejectedValue(new Error('decodeImage failed'));

        await selectPickerOption('Brand', 'Hama Midi');

        expect(await screen.findByText("Couldn't match the colors")).toBeOnTheScreen();
    });
});

test('a smaller kit converts only the colors that it lacks', async () => {
    const { loadProject } = await renderColorsScreen({ rows: ['12'] });

    await selectPickerOption('Kit', '24 colors');
    await screen.findByText('Matched to 24 colors');

    expect(listCellCodes(await loadProject())).toEqual(['A7', 'H7']);
});

test('the project menu renames the project', async () => {
    const { loadProject } = await renderColorsScreen();
    await pressButton('Project menu');
    await selectMenuItem('Rename');

    fireEvent.changeText(await screen.findByLabelText('Project name'), ' Winter fox ');
    await pressButton('Save');

    expect((await loadProject()).name).toBe('Winter fox');
});

test('a tap on the preview opens the pattern in Compare', async () => {
    const { getCurrentRoute } = await renderColorsScreen();

    await pressButton('Enlarge the pattern');

    expect(getCurrentRoute()).toMatchObject({ name: 'Compare', params: { imageKind: 'pattern' } });
});
