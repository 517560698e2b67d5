import { screen } from '@testing-library/react-native';
import { pressButton } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';

beforeEach(async () => {
    await renderApp({ route: { name: 'Settings' } });
    await pressButton('About');
});

test.each([
    ['version', /^Version \d+\.\d+\.\d+$/],
    ['privacy statement', 'Pegwise collects no data'],
    ['modification notice', /was modified for Pegwise/],
    ['trademark note', /trademarks of their owners/],
])('About shows the %s', (_, expectedText) => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
    ['beadcolors', /^Permission is hereby granted/],
    ['perler-beads', 'END OF TERMS AND CONDITIONS'],
])('the credit for %s opens its license text', async (creditName, expectedText) => {
    await pressButton(creditName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
