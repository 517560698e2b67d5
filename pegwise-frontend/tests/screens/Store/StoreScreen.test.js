import { act, fireEvent, screen } from '@testing-library/react-native';
import { billing as productionBilling } from '../../../src/device/billing.js';
import { pressButton } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';

const SMALL_PACK_BUTTON = 'Buy 9 points for $0.99';

async function openStore(billingOutcome = 'success') {
    const app = await renderApp();
    app.services.billing.setOutcome(billingOutcome);
    await pressButton('10 points');
    return app;
}

test('purchased points survive a restart', async () => {
    const { restartApp } = await openStore();

    await pressButton(SMALL_PACK_BUTTON);
    await restartApp();

    expect(screen.getByRole('button', { name: '19 points' })).toBeOnTheScreen();
});

test('a double tap purchases once', async () => {
    await openStore();
    const button = await screen.findByRole('button', { name: SMALL_PACK_BUTTON });

    await act(async () => {
        fireEvent.press(button);
        fireEvent.press(button);
    });

    expect(screen.getByText('19 points')).toBeOnTheScreen();
});

test('Unlimited Canvas includes no points', async () => {
    await openStore();

    await pressButton('Unlock for $4.99');

    expect(screen.getByText('Unlocked. Thank you!')).toBeOnTheScreen();
    expect(screen.getByText('10 points')).toBeOnTheScreen();
});

test.each([
    ['cancel', "Purchase cancelled. You weren't charged."],
    ['failure', "The purchase didn't go through"],
])('the billing outcome %s is reported and adds no points', async (billingOutcome, expectedMessage) => {
    await openStore(billingOutcome);

    await pressButton(SMALL_PACK_BUTTON);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('10 points', { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
    ['success', 'Nothing to restore'],
    ['failure', "Couldn't restore purchases"],
])('a restore without purchases and with the outcome %s shows "%s"', async (billingOutcome, expectedMessage) => {
    await openStore(billingOutcome);

    await pressButton('Restore Purchases');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('each offer shows that its price is loading', async () => {
    await renderApp({ services: { billing: { getProducts: () => new Promise(() => {}) } }, route: { name: 'Store' } });

    expect(screen.getAllByText('Loading…')).toHaveLength(3);
});

test('prices that failed to load can be loaded again', async () => {
    const { services } = await openStore('offline');
    await screen.findByText(/Couldn't load prices/);

    services.billing.setOutcome('success');
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: SMALL_PACK_BUTTON })).toBeEnabled();
});

test('the production Billing shows the Store as unavailable', async () => {
    await renderApp({ services: { billing: productionBilling }, route: { name: 'Store' } });

    expect(await screen.findByText(/Purchases aren't available/)).toBeOnTheScreen();
    expect(screen.getAllByText('Not available')).toHaveLength(3);
    expect(screen.getByRole('button', { name: 'Restore Purchases' })).toBeDisabled();
});
