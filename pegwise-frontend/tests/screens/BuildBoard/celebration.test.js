import { screen } from '@testing-library/react-native';
import { inventoryRepository } from '../../../src/storage/inventoryRepository.js';
import { pressButton } from '../../support/interactions.js';
import { renderBoardView } from '../../support/renderBuild.js';

async function placeLastBead() {
    const app = await renderBoardView({
        markRows: ['..xx....x', 'xx.x....x', 'xxxx....x'],
        inventory: { mard: { A10: 100, H7: 2, C8: 50 } },
    });
    await app.canvas.tapCell([1, 0]);
    return app;
}

test('placing the last bead opens the celebration', async () => {
    await placeLastBead();

    expect(await screen.findByText('All 13 beads are in place. Time to iron.')).toBeOnTheScreen();
});

test('the deduction subtracts the used beads from the inventory', async () => {
    await placeLastBead();

    await pressButton('Deduct from inventory');

    expect(await inventoryRepository.loadValue()).toEqual({ mard: { A10: 91, C8: 50 } });
});

test('finishing the piece again does not offer a second deduction', async () => {
    const { canvas } = await placeLastBead();
    await pressButton('Deduct from inventory');
    await pressButton('Close');

    await pressButton('Undo');
    await canvas.tapCell([1, 0]);

    expect(await screen.findByText('Deducted from your inventory')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Deduct from inventory' })).toBeNull();
});

test('the celebration leads to the finished photo', async () => {
    const { getCurrentRoute } = await placeLastBead();

    await pressButton('Add a finished photo');

    expect(getCurrentRoute()).toMatchObject({ name: 'Compare', params: { imageKind: 'finished' } });
});
