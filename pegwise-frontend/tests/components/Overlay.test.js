import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderColorsScreen } from '../screens/Colors/renderColorsScreen.js';
import { pressButton, pressHardwareBack } from '../support/interactions.js';

async function openTwoSheets() {
    const app = await renderColorsScreen();
    await pressButton(/^A10/);
    await pressButton('Other color');
    return app;
}

function listHeadings() {
    return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

test('screen readers reach only the top overlay', async () => {
    await openTwoSheets();

    expect(listHeadings()).toEqual(['Other color']);
});

test('an overlay dismisses the snackbar that would cover its buttons', async () => {
    await renderColorsScreen();
    await pressButton(/^A10/);
    await pressButton('Replace with empty');
    await screen.findByText('Removed A10');

    await pressButton(/^H7/);

    expect(screen.queryByText('Removed A10')).not.toBeOnTheScreen();
});

if (Platform.OS === 'android') {
    test('the back button closes the top overlay first', async () => {
        await openTwoSheets();

        await pressHardwareBack();

        expect(listHeadings()).toEqual(['Replace A10', 'Similar colors']);
    });

    test('the back button leaves the screen once no overlay is open', async () => {
        const { getCurrentRoute } = await openTwoSheets();
        await pressHardwareBack();
        await pressHardwareBack();

        await pressHardwareBack();

        expect(getCurrentRoute().name).toBe('Projects');
    });
}
