import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS, AppState, DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { pressControl } from './pressControl.js';

/** Waits until the button is enabled, then presses it. */
export function pressButton(name) {
    return pressControl('button', name);
}

/** Presses the button twice, with no render between the presses. */
export async function doubleTapButton(name) {
    const button = await screen.findByRole('button', { name, disabled: false });
    await act(async () => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
}

/** Gives every mounted element that measures itself the same size. */
export async function fireLayout({ width, height } = { width: 360, height: 360 }) {
    const elements = screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout);
    const event = { nativeEvent: { layout: { x: 0, y: 0, width, height } }, persist() {} };
    await act(async () => elements.forEach((element) => element.props.onLayout(event)));
}

/** Selects an item of the open action sheet, which is native on iOS and drawn by the app on Android. */
export async function selectMenuItem(label) {
    if (Platform.OS === 'ios') {
        const [{ options }, onSelect] = ActionSheetIOS.showActionSheetWithOptions.mock.lastCall;
        expect(options).toContain(label);
        await act(async () => {
            onSelect(options.indexOf(label));
        });
    } else {
        const menuItem = (await screen.findAllByRole('button', { name: label })).at(-1);
        // The sheet ignores presses while it animates.
        await waitFor(() => {
            const isOpen = screen
                .queryAllByRole('button', { name: label, includeHiddenElements: true })
                .includes(menuItem);
            if (isOpen) {
                fireEvent.press(menuItem);
            }
            expect(isOpen).toBe(false);
        });
    }
}

/** Selects an option of the `PickerField` with `fieldLabel`. */
export async function selectPickerOption(fieldLabel, optionLabel) {
    if (Platform.OS === 'ios') {
        await pressButton(fieldLabel);
    }
    const picker = (await screen.findAllByLabelText(fieldLabel)).find(({ props }) => props.items);
    const optionLabels = picker.props.items.map(({ label }) => label);
    expect(optionLabels).toContain(optionLabel);
    const optionIndex = optionLabels.indexOf(optionLabel);

    if (Platform.OS === 'ios') {
        const nativeEvent = { newIndex: optionIndex, newValue: picker.props.items[optionIndex].value };
        await act(async () => picker.props.onChange({ nativeEvent }));
        await pressButton('Done');
    } else {
        await act(async () => picker.props.onSelect({ nativeEvent: { position: optionIndex } }));
    }
}

export async function resizeWindow({ width, height, fontScale = 1 }) {
    const metrics = { width, height, scale: 1, fontScale };
    await act(async () => Dimensions.set({ window: metrics, screen: metrics }));
}

export async function setAppState(state) {
    AppState.currentState = state;
    await act(async () => DeviceEventEmitter.emit('appState.change', state));
}

/** Presses Android's back button. */
export async function pressHardwareBack() {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
