import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHookAsync, screen, waitFor } from '@testing-library/react-native';
import AppProviders from '../../src/contexts/AppProviders.js';
import { useWallet } from '../../src/contexts/WalletContext.js';
import { createWallet, holdPoints } from '../../src/core/wallet/wallet.js';
import { walletRepository } from '../../src/storage/walletRepository.js';
import { createTestProject } from '../support/createTestProject.js';
import { createTestServices } from '../support/createTestServices.js';
import { renderApp } from '../support/renderApp.js';

const HOLD = { jobId: 'job-1', cost: 3 };

async function renderWallet() {
    const services = createTestServices();
    const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
    const { result } = await renderHookAsync(useWallet, { wrapper });
    await waitFor(() => expect(result.current).toBeTruthy());
    return result;
}

test('a hold is stored when holdPoints resolves', async () => {
    const result = await renderWallet();

    await act(() => result.current.holdPoints(HOLD));

    expect(await walletRepository.loadValue()).toMatchObject({ points: 7, holds: [HOLD] });
});

test('a hold that cannot be stored rejects and costs nothing', async () => {
    const result = await renderWallet();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await act(() => expect(result.current.holdPoints(HOLD)).rejects.toThrow('could not be stored'));

    expect(result.current.points).toBe(10);
});

test('a hold that is open at launch is refunded once', async () => {
    const { restartApp } = await renderApp({ wallet: holdPoints(createWallet(), HOLD) });

    await restartApp();

    expect(screen.getByRole('button', { name: '10 points' })).toBeOnTheScreen();
});

test('a hold that is open at launch is made final when a project has its result', async () => {
    await renderApp({
        wallet: holdPoints(createWallet(), HOLD),
        projects: [createTestProject({ cartoonJobId: 'job-1' })],
    });

    expect(await walletRepository.loadValue()).toMatchObject({ points: 7, holds: [] });
});
