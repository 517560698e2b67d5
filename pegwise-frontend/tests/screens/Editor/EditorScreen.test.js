import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestProject, formatPatternRows, TEST_PALETTE } from '../../support/createTestProject.js';
import { pressButton, pressHardwareBack, resizeWindow, selectMenuItem } from '../../support/interactions.js';
import { layOutPatternCanvas } from '../../support/patternCanvas.js';
import { pressControl } from '../../support/pressControl.js';
import { renderApp } from '../../support/renderApp.js';

/** Opens the editor on `rows`. `dragAcrossColumns` drags along the first row. */
async function openEditor(rows, fields) {
    const project = createTestProject({ rows, ...fields });
    const app = await renderApp({ projects: [project], route: { name: 'Editor', params: { projectId: project.id } } });
    const { tapCell, dragAcrossCells } = await layOutPatternCanvas({
        width: project.widthCells,
        height: project.heightCells,
    });
    const loadProject = () => app.loadStoredProject(project.id);
    return {
        ...app,
        tapCell,
        loadProject,
        dragAcrossColumns: (...columns) => dragAcrossCells(columns.map((column) => [column, 0])),
        loadRows: async () => formatPatternRows(await loadProject()),
    };
}

const selectOption = (name) => pressControl('radio', name);

async function selectMoreTool(name) {
    await pressButton('More tools');
    await pressButton(name);
}

describe('drawing', () => {
    test('a drag paints with the most used color and is saved', async () => {
        const { dragAcrossColumns, loadRows } = await openEditor(['....', '1444']);

        await dragAcrossColumns(0, 2);

        expect(await loadRows()).toEqual(['444.', '1444']);
    });

    test('Undo reverts a whole stroke', async () => {
        const { dragAcrossColumns, loadRows } = await openEditor(['...1']);
        await dragAcrossColumns(0, 1, 2);

        await pressButton('Undo');

        expect(await loadRows()).toEqual(['...1']);
    });

    test('a mirrored pattern is edited as it is displayed', async () => {
        const { tapCell, loadRows } = await openEditor(['1...'], { isMirrored: true });

        await tapCell([0, 0]);

        expect(await loadRows()).toEqual(['1..1']);
    });

    test('Move changes nothing', async () => {
        const { dragAcrossColumns, loadRows } = await openEditor(['...1']);
        await pressButton('Move');

        await dragAcrossColumns(0, 2);

        expect(await loadRows()).toEqual(['...1']);
    });

    test.each([
        ['Left–right', ['.1.1.', '1....']],
        ['3', ['111..', '111..']],
    ])('the option %s applies to the next stroke', async (optionLabel, expectedRows) => {
        const { tapCell, loadRows } = await openEditor(['.....', '1....']);
        await pressButton('More tools');
        await selectOption(optionLabel);
        await pressButton('Close');

        await tapCell([1, 0]);

        expect(await loadRows()).toEqual(expectedRows);
    });

    test('the tool survives a rotation', async () => {
        const { tapCell, loadRows } = await openEditor(['11']);
        await pressButton('Erase');

        await resizeWindow({ width: 1180, height: 820 });
        await tapCell([0, 0]);

        expect(await loadRows()).toEqual(['.1']);
    });
});

test('the ironed view starts without grid lines', async () => {
    await openEditor(['1']);
    await pressButton('View as');

    await selectMenuItem('Ironed piece');

    expect(await screen.findByRole('button', { name: 'Grid lines', selected: false })).toBeOnTheScreen();
});

describe('colors', () => {
    test('the current color shows its cell label and its name', async () => {
        await openEditor(['1'], { palette: [{ ...TEST_PALETTE[0], label: '646', name: 'Toffee' }] });

        expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('646Toffee');
    });

    test('Pick takes the color of a bead and returns to the previous tool', async () => {
        const { tapCell, loadRows } = await openEditor(['1114']);
        await pressButton('Fill');
        await pressButton('Pick');

        await tapCell([3, 0]);
        await tapCell([0, 0]);

        expect(await loadRows()).toEqual(['4444']);
    });

    test('a color found in the brand joins the palette when it is painted', async () => {
        const { tapCell, loadProject } = await openEditor(['.1']);
        await pressButton('Add a color');
        fireEvent.changeText(await screen.findByPlaceholderText(/code/i), 'B12');
        await selectOption(/B12/);

        await tapCell([0, 0]);

        const { cells, palette } = await loadProject();
        expect(palette[cells[0] - 1].code).toBe('B12');
    });

    test('a blank board offers ten basic colors', async () => {
        await openEditor(['..'], { palette: [] });

        expect(screen.getAllByRole('radio')).toHaveLength(10);
    });
});

describe('selection', () => {
    async function selectFirstTwoCells() {
        const editor = await openEditor(['123..']);
        await selectMoreTool('Select');
        await editor.dragAcrossColumns(0, 1);
        return editor;
    }

    test('Copy makes a drag duplicate the selection', async () => {
        const { dragAcrossColumns, loadRows } = await selectFirstTwoCells();
        await selectOption('Copy');

        await dragAcrossColumns(0, 3);

        expect(await loadRows()).toEqual(['12312']);
    });

    test('Delete selection empties its cells', async () => {
        const { loadRows } = await selectFirstTwoCells();

        await pressButton('Delete selection');

        expect(await loadRows()).toEqual(['..3..']);
    });

    test('Undo clears the selection', async () => {
        const { dragAcrossColumns } = await selectFirstTwoCells();
        await dragAcrossColumns(0, 3);

        await pressButton('Undo');

        expect(screen.getByText('Select an area, then drag it to move or copy.')).toBeOnTheScreen();
    });
});

describe('pattern actions', () => {
    test('Outline surrounds the beads with the current color', async () => {
        const { loadRows } = await openEditor(['.112.']);

        await selectMoreTool('Outline');

        expect(await loadRows()).toEqual(['11121']);
    });

    test('Outline explains why a full pattern stays unchanged', async () => {
        await openEditor(['12']);

        await selectMoreTool('Outline');

        expect(await screen.findByText('An outline needs empty pegs next to beads.')).toBeOnTheScreen();
    });

    test.each([
        ['Flip', ['21']],
        ['Cancel', ['12']],
    ])('flipping a started pattern asks first, and follows the answer %s', async (answer, expectedRows) => {
        const { loadRows } = await openEditor(['12'], { progress: Uint8Array.of(1, 0) });
        await selectMoreTool('Flip across');

        await pressButton(answer);

        expect(await loadRows()).toEqual(expectedRows);
    });
});

describe('connectivity check', () => {
    if (Platform.OS === 'android') {
        test('it leaves the back button to a screen that covers the editor', async () => {
            const { openRoute, getCurrentRoute } = await openEditor(['11.2']);
            await selectMoreTool('Loose beads');
            await screen.findByText('1 bead would fall off');
            await openRoute('Settings');

            await pressHardwareBack();

            expect(getCurrentRoute().name).toBe('Editor');
        });
    }

    test.each([
        ['11.2', '1 bead would fall off'],
        ['112.', 'No loose beads'],
    ])('the pattern %s reports "%s"', async (row, expectedTitle) => {
        await openEditor([row]);

        await selectMoreTool('Loose beads');

        expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    });

    test.each([
        ['Remove', ['11..']],
        ['Join (+1)', ['1112']],
    ])('%s repairs the pattern', async (buttonName, expectedRows) => {
        const { loadRows } = await openEditor(['11.2']);
        await selectMoreTool('Loose beads');

        await pressButton(buttonName);

        expect(await loadRows()).toEqual(expectedRows);
    });
});
