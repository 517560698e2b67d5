import { fireEventAsync, screen } from '@testing-library/react-native';
import { settingsRepository } from '../../../src/storage/settingsRepository.js';
import { selectPickerOption } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';

beforeEach(() => renderApp({ route: { name: 'Settings' } }));

test('a new language applies at once', async () => {
    await fireEventAsync.press(screen.getByRole('radio', { name: '简体中文' }));

    expect(screen.getByRole('heading', { name: '设置' })).toBeOnTheScreen();
});

test('the default brand is stored', async () => {
    await selectPickerOption('Default brand', 'Hama Midi');

    expect(await settingsRepository.loadValue()).toEqual({ brandId: 'hama-midi' });
});

test('a board profile fills in the pegs and the pitch', async () => {
    await selectPickerOption('Pegboard', 'Perler Mini, 56 × 56');

    expect(await settingsRepository.loadValue()).toEqual({ boardW: 56, boardH: 56, pegPitchMm: 2.69 });
});

test('an unconfirmed pitch is labeled as an estimate', async () => {
    await selectPickerOption('Pegboard', 'Mini, 52 × 52');

    expect(screen.getByText('An estimate: measure your board')).toBeOnTheScreen();
});

test('a board size that matches no profile is custom', async () => {
    await fireEventAsync.changeText(screen.getByLabelText('Board width'), '14');

    expect(screen.getByText('Custom', { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
    ['Board height', '101', 'Enter a board size from 1 to 100.'],
    ['Peg spacing (mm)', '0', 'Enter a spacing from 1 to 15 mm.'],
    ['Seconds per bead', '', 'Enter a time from 0.5 to 60 seconds.'],
])('%s "%s" shows an error and is not stored', async (label, text, expectedError) => {
    await fireEventAsync.changeText(screen.getByLabelText(label), text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(await settingsRepository.loadValue()).toEqual({});
});

test('seconds per bead accepts a decimal', async () => {
    await fireEventAsync.changeText(screen.getByLabelText('Seconds per bead'), '2.5');

    expect(await settingsRepository.loadValue()).toEqual({ secondsPerBead: 2.5 });
});

test('haptics can be turned off', async () => {
    await fireEventAsync.press(screen.getByRole('switch', { name: 'Haptics' }));

    expect(await settingsRepository.loadValue()).toEqual({ isHapticsEnabled: false });
});
