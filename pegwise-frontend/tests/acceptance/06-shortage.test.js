import { fireEvent, screen } from '@testing-library/react-native';
import { renderColorsScreen } from '../screens/Colors/renderColorsScreen.js';

test('a color used 120 times with 50 owned is 70 short', async () => {
    await renderColorsScreen({ rows: ['1'.repeat(120)] });

    fireEvent.changeText(await screen.findByLabelText('A10 owned'), '50');

    expect(await screen.findByText('70 short')).toBeOnTheScreen();
});
