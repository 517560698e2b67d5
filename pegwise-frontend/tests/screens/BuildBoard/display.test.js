import { screen } from '@testing-library/react-native';
import { pressButton, resizeWindow } from '../../support/interactions.js';
import { pressControl } from '../../support/pressControl.js';
import { renderBoardView } from '../../support/renderBuild.js';

let mockWakeLockCount = 0;

// Like the real hook, this holds a wake lock while its component is mounted.
jest.mock('expo-keep-awake', () => {
    const { useEffect } = jest.requireActual('react');
    return {
        useKeepAwake() {
            useEffect(() => {
                mockWakeLockCount++;
                return () => mockWakeLockCount--;
            }, []);
        },
    };
});

test('Keep screen on takes a wake lock', async () => {
    await renderBoardView({ settings: { keepScreenOn: false } });
    expect(mockWakeLockCount).toBe(0);

    await pressButton('Keep screen on');

    expect(mockWakeLockCount).toBe(1);
});

test('a screen that covers Build releases the wake lock', async () => {
    const { openRoute } = await renderBoardView({ settings: { keepScreenOn: true } });
    expect(mockWakeLockCount).toBe(1);

    await openRoute('Settings');

    expect(mockWakeLockCount).toBe(0);
});

test('full screen hides the header and the legend', async () => {
    await renderBoardView();

    await pressButton('Full screen');

    expect(screen.queryByText('Board 1 of 3')).toBeNull();
    expect(screen.queryAllByRole('radio')).toHaveLength(0);
});

test('rotation keeps marking off', async () => {
    await renderBoardView();
    await pressControl('switch', 'Marking');

    await resizeWindow({ width: 844, height: 390 });

    expect(screen.getByRole('switch', { name: 'Marking' })).not.toBeChecked();
});

test('a tablet shows the overall progress beside the board', async () => {
    const { canvas } = await renderBoardView({ windowSize: { width: 1180, height: 820 } });

    await canvas.tapCell([1, 0]);

    expect(screen.getByText('1 of 13 beads placed')).toBeOnTheScreen();
});
