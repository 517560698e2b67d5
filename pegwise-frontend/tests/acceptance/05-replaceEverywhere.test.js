import { fireEvent, screen } from '@testing-library/react-native';
import { getBrandColors } from '../../src/core/catalog/getBrandColors.js';
import { renderColorsScreen } from '../screens/Colors/renderColorsScreen.js';
import { pressButton } from '../support/interactions.js';

const palette = ['A10', 'A7'].map((code) => getBrandColors('mard').find((color) => color.code === code));

async function replaceA10WithA7() {
    await renderColorsScreen({ rows: ['11122'], palette });
    await pressButton(/^A10/);
    fireEvent.press(await screen.findByRole('radio', { name: /^A7/ }));
    await pressButton('Replace everywhere');
}

test('replacing a color everywhere moves its count to the other color', async () => {
    await replaceA10WithA7();

    expect(screen.queryByRole('button', { name: /^A10/ })).toBeNull();
    expect(screen.getByRole('button', { name: /^A7/ })).toHaveTextContent(/5 beads/);
});

test('one undo restores both counts', async () => {
    await replaceA10WithA7();

    const [headerUndoButton] = screen.getAllByRole('button', { name: 'Undo' });
    fireEvent.press(headerUndoButton);

    expect(await screen.findByRole('button', { name: /^A10/ })).toHaveTextContent(/3 beads/);
    expect(screen.getByRole('button', { name: /^A7/ })).toHaveTextContent(/2 beads/);
});
