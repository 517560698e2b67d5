import { fireEvent, screen } from '@testing-library/react-native';
import { doubleTapButton, pressButton, selectPickerOption } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';

function renderInventoryScreen(ownedCounts = {}) {
    return renderApp({ settings: { brandId: 'mard' }, inventory: { mard: ownedCounts }, route: { name: 'Inventory' } });
}

async function addSmallestKit() {
    await pressButton('Add a kit');
    fireEvent.changeText(await screen.findByLabelText('Beads per color'), '500');
    await pressButton('Add 24 colors');
}

test('a typed quantity survives a restart', async () => {
    const { restartApp, openRoute } = await renderInventoryScreen();
    fireEvent.changeText(screen.getByLabelText('A1 owned'), ' １２０ ');

    await restartApp();
    await openRoute('Inventory');

    expect(await screen.findByLabelText('A1 owned')).toHaveDisplayValue('120');
});

test('an invalid quantity shows an error and keeps the stock', async () => {
    await renderInventoryScreen({ A1: 40 });

    fireEvent.changeText(screen.getByLabelText('A1 owned'), '2.5');

    expect(await screen.findByText('Enter a whole number from 0 to 999,999.')).toBeOnTheScreen();
    expect(screen.getByText('1 color · 40 beads')).toBeOnTheScreen();
});

test('each brand has its own stock', async () => {
    await renderInventoryScreen({ A1: 40 });

    await selectPickerOption('Brand', 'Hama Midi');

    expect(await screen.findByText('0 colors · 0 beads')).toBeOnTheScreen();
});

test('search finds a color by code', async () => {
    await renderInventoryScreen();

    fireEvent.changeText(screen.getByLabelText('Search by code or name'), 'h16');

    expect(await screen.findAllByLabelText(/ owned$/)).toEqual([screen.getByLabelText('H16 owned')]);
});

test('a row of the in-stock list stays while its quantity is cleared', async () => {
    await renderInventoryScreen({ H16: 40 });
    fireEvent.press(screen.getByRole('radio', { name: 'In stock' }));

    fireEvent.changeText(screen.getByLabelText('H16 owned'), '');
    await screen.findByText('0 colors · 0 beads');

    expect(screen.getByLabelText('H16 owned')).toBeOnTheScreen();
});

test('a kit adds its quantity to every color of the kit', async () => {
    await renderInventoryScreen({ A4: 40 });

    await addSmallestKit();

    expect(await screen.findByText('24 colors · 12,040 beads')).toBeOnTheScreen();
});

test('another kit can be selected', async () => {
    await renderInventoryScreen();
    await pressButton('Add a kit');

    await selectPickerOption('Kit', '48 colors');

    expect(await screen.findByRole('button', { name: 'Add 48 colors' })).toBeEnabled();
});

test('adding a kit can be undone', async () => {
    await renderInventoryScreen({ A4: 40 });
    await addSmallestKit();

    await pressButton('Undo');

    expect(await screen.findByText('1 color · 40 beads')).toBeOnTheScreen();
});

test('a double tap adds a kit once', async () => {
    await renderInventoryScreen();
    await pressButton('Add a kit');

    await doubleTapButton('Add 24 colors');

    expect(screen.getByText('24 colors · 24,000 beads')).toBeOnTheScreen();
});

test('a double tap on Undo subtracts the kit once', async () => {
    await renderInventoryScreen({ A4: 40 });
    await addSmallestKit();

    await doubleTapButton('Undo');

    expect(screen.getByText('1 color · 40 beads')).toBeOnTheScreen();
});

test.each([
    ['Clear', '0 colors · 0 beads'],
    ['Cancel', '2 colors · 100 beads'],
])('clearing a brand asks first, and %s leaves "%s"', async (buttonName, expectedTotals) => {
    await renderInventoryScreen({ A4: 40, H7: 60 });
    await pressButton('Clear this brand');

    await pressButton(buttonName);

    expect(await screen.findByText(expectedTotals)).toBeOnTheScreen();
});
