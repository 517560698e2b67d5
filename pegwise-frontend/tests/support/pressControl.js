import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control with `role` and `name`, such as a switch, radio or tab, then presses it. */
export async function pressControl(role, name) {
    const control = await screen.findByRole(role, { name, disabled: false });
    await act(async () => {
        fireEvent.press(control);
    });
}
