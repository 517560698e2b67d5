import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { inventoryRepository } from '../../src/storage/inventoryRepository.js';
import { settingsRepository } from '../../src/storage/settingsRepository.js';
import { pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

test.each([
    ['wallet', "Couldn't read your points"],
    ['entitlement', "Couldn't read your purchases"],
    ['inventory', "Couldn't read your inventory"],
])('an invalid stored %s is reported at launch', async (storageKey, expectedTitle) => {
    await AsyncStorage.setItem(storageKey, '{"version":1,"val');

    await renderApp();

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('one retry repeats every failed save', async () => {
    const { openRoute } = await renderApp({ route: { name: 'Settings' } });
    AsyncStorage.setItem
        .mockRejectedValueOnce(new Error('SQLITE_FULL'))
        .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await fireEventAsync.press(screen.getByRole('switch', { name: 'Haptics' }));
    await openRoute('Inventory', { brandId: 'mard' });
    await fireEventAsync.changeText(screen.getByLabelText('A1 owned'), '5');

    await pressButton('Try again');

    expect(await settingsRepository.loadValue()).toEqual({ isHapticsEnabled: false });
    expect(await inventoryRepository.loadValue()).toEqual({ mard: { A1: 5 } });
});
