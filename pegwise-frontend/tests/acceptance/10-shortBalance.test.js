import { screen } from '@testing-library/react-native';
import { openCloudTab } from '../support/cartoonScreen.js';
import { pressButton } from '../support/interactions.js';
import { pressControl } from '../support/pressControl.js';

async function selectPremiumWithTwoPoints() {
    const app = await openCloudTab({ wallet: { points: 2 } });
    await pressControl('radio', 'Premium, 6 points');
    return app;
}

test('Confirm is disabled for the premium tier with a balance of 2', async () => {
    await selectPremiumWithTwoPoints();

    expect(screen.getByRole('button', { name: 'Confirm · 6 points' })).toBeDisabled();
});

test('a short balance offers the Store', async () => {
    const { getCurrentRoute } = await selectPremiumWithTwoPoints();

    await pressButton(/You need 4 more points/);

    expect(getCurrentRoute().name).toBe('Store');
});
