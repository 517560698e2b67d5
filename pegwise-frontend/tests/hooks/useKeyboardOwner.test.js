import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { renderColorsScreen } from '../screens/Colors/renderColorsScreen.js';
import { pressButton } from '../support/interactions.js';

async function openKeyboard() {
    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 180, height: 210 } }));
}

test('the keyboard hides the bottom bar', async () => {
    await renderColorsScreen();

    await openKeyboard();

    expect(screen.queryByRole('tab', { name: 'Build' })).not.toBeOnTheScreen();
});

test("a sheet's keyboard does not change the screen below", async () => {
    await renderColorsScreen();
    await pressButton(/Shopping list/);

    await openKeyboard();

    expect(screen.getByText('Build', { includeHiddenElements: true })).toBeOnTheScreen();
});

test("the keyboard hides a sheet's header in a short window", async () => {
    await renderColorsScreen({}, { windowSize: { width: 844, height: 390 } });
    await pressButton(/Shopping list/);

    await openKeyboard();

    expect(screen.queryByRole('heading', { name: 'Shopping list' })).not.toBeOnTheScreen();
});
