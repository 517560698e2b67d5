import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { pressButton } from '../../support/interactions.js';
import { renderColorsScreen } from './renderColorsScreen.js';

async function openShoppingList() {
    await renderColorsScreen({ rows: ['1'.repeat(250) + '23'] }, { inventory: { mard: { A10: 20, H2: 5 } } });
    await pressButton(/Shopping list/);
}

test('the bag size changes the number of bags', async () => {
    await openShoppingList();

    fireEvent.changeText(await screen.findByLabelText('Beads per bag'), '100');

    expect(await screen.findByText('4 bags to buy')).toBeOnTheScreen();
});

test('the list is shared as text', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openShoppingList();

    await pressButton('Share list');

    expect(shareSpy.mock.calls[0][0].message.split('\n')).toEqual([
        'Beads for Autumn fox (MARD, bags of 1,000)',
        'A10: 1 bag (230 short)',
        'H7: 1 bag (1 short)',
    ]);
});
