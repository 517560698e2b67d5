import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../support/interactions.js';
import { listCellCodes, renderColorsScreen } from './renderColorsScreen.js';

async function openOrangeSheet(projectFields, appOptions) {
    const app = await renderColorsScreen({ rows: ['112'], ...projectFields }, appOptions);
    await pressButton(/^A10/);
    return app;
}

test('the sheet lists eight similar colors', async () => {
    await openOrangeSheet();

    expect(screen.getAllByRole('radio')).toHaveLength(8);
});

test('a similar color shows its stock', async () => {
    await openOrangeSheet({}, { inventory: { mard: { A7: 800 } } });

    expect(screen.getByRole('radio', { name: /^A7/ })).toHaveTextContent(/Own 800/);
});

test('"Replace with empty" removes the beads', async () => {
    const { loadProject } = await openOrangeSheet();

    await pressButton('Replace with empty');

    expect(listCellCodes(await loadProject())).toEqual([null, null, 'H7']);
});

test('a special finish can be searched for and chosen', async () => {
    const { loadProject } = await openOrangeSheet();
    await pressButton('Other color');

    fireEvent.changeText(await screen.findByLabelText('Search by code or name'), 'h1');
    fireEvent.press(await screen.findByRole('radio', { name: /Translucent/ }));
    await pressButton('Replace everywhere');

    expect(listCellCodes(await loadProject())).toEqual(['H1', 'H1', 'H7']);
});

test('during a build, placed beads are kept by default', async () => {
    const { loadProject } = await openOrangeSheet({ progress: Uint8Array.of(1, 0, 0) });

    await pressButton('Replace 1 bead');

    expect(listCellCodes(await loadProject())).toEqual(['A10', 'A7', 'H7']);
});

test('without a similar color, the sheet says so and cannot replace', async () => {
    const olive = {
        brandId: 'mard',
        code: 'A10',
        label: 'A10',
        name: '',
        hex: '#6B6B00',
        lab: [44, -11, 50],
        finish: 'solid',
    };

    await openOrangeSheet({ rows: ['1'], palette: [olive], kitId: 'mard-24' });

    expect(screen.getByText(/^Nothing in this kit or your stock comes close/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replace everywhere' })).toBeDisabled();
});

test('a color cannot be replaced with itself', async () => {
    await openOrangeSheet();
    await pressButton('Other color');

    fireEvent.press(await screen.findByRole('radio', { name: /^A10/ }));

    expect(await screen.findByRole('button', { name: 'Replace everywhere' })).toBeDisabled();
});
