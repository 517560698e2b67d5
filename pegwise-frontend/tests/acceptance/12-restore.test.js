import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

test('after a reinstall, Restore Purchases sets Unlimited Canvas and leaves the points at 10', async () => {
    const { restartApp } = await renderApp({ route: { name: 'Store' } });
    await pressButton('Unlock for $4.99');
    await pressButton('Buy 90 points for $6.99');
    await screen.findByText('100 points');
    await restartApp({ isReinstall: true });
    await pressButton('10 points');
    await screen.findByRole('button', { name: 'Unlock for $4.99' });

    await pressButton('Restore Purchases');

    expect(await screen.findByText('Unlocked. Thank you!')).toBeOnTheScreen();
    expect(screen.getByText('10 points')).toBeOnTheScreen();
});
