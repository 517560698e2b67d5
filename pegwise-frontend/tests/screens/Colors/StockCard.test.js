import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../support/interactions.js';
import { listCellCodes, renderColorsScreen } from './renderColorsScreen.js';

const inventory = { mard: { A7: 100, H16: 100 } };

describe('"Use only beads I own"', () => {
    test('matches the pattern to the stock', async () => {
        const { loadProject } = await renderColorsScreen({ rows: ['12'] }, { inventory });

        fireEvent.press(screen.getByRole('switch', { name: 'Use only beads I own' }));
        await screen.findByText('Matched to the beads you own');

        expect(listCellCodes(await loadProject())).toEqual(['A7', 'H16']);
    });

    test('leads to the inventory when nothing is in stock', async () => {
        const { getCurrentRoute } = await renderColorsScreen();

        fireEvent.press(screen.getByRole('switch', { name: 'Use only beads I own' }));
        await pressButton('Add beads');

        expect(getCurrentRoute()).toMatchObject({ name: 'Inventory', params: { brandId: 'mard' } });
    });

    test('applies on return from the inventory', async () => {
        await renderColorsScreen();
        fireEvent.press(screen.getByRole('switch', { name: 'Use only beads I own' }));
        await pressButton('Add beads');
        fireEvent.changeText(await screen.findByLabelText('A1 owned'), '100');

        await pressButton('Back');

        expect(await screen.findByText('Matched to the beads you own')).toBeOnTheScreen();
    });

    test('offers to match again after the stock has changed', async () => {
        await renderColorsScreen({ conversionOptions: { ownedCodes: ['A10', 'H7'] } }, { inventory });

        expect(screen.getByRole('button', { name: /^Match again/ })).toBeOnTheScreen();
    });
});

describe('"Fix shortages"', () => {
    test('replaces each short color with the nearest owned one', async () => {
        const { loadProject } = await renderColorsScreen({ rows: ['12'] }, { inventory });

        await pressButton('Fix shortages');
        await pressButton('Replace 2 colors');

        expect(listCellCodes(await loadProject())).toEqual(['A7', 'H16']);
    });

    test('is reverted by one undo', async () => {
        const { loadProject } = await renderColorsScreen({ rows: ['12'] }, { inventory });
        await pressButton('Fix shortages');
        await pressButton('Replace 2 colors');

        fireEvent.press(await screen.findByText('Undo'));

        expect(listCellCodes(await loadProject())).toEqual(['A10', 'H7']);
    });

    test('skips a substitute that is switched off', async () => {
        const { loadProject } = await renderColorsScreen({ rows: ['12'] }, { inventory });
        await pressButton('Fix shortages');

        fireEvent.press(await screen.findByRole('switch', { name: /A10 to A7/ }));
        await pressButton('Replace 1 color');

        expect(listCellCodes(await loadProject())).toEqual(['A10', 'H16']);
    });

    test('is not offered when nothing is in stock', async () => {
        await renderColorsScreen();

        expect(screen.queryByText('Fix shortages')).not.toBeOnTheScreen();
    });

    test('says when no owned color is close', async () => {
        await renderColorsScreen({ rows: ['4'] }, { inventory });

        await pressButton('Fix shortages');

        expect(await screen.findByText('No close colors to spare')).toBeOnTheScreen();
    });
});
