import { screen } from '@testing-library/react-native';
import { openCloudTab } from '../support/cartoonScreen.js';
import { pressButton } from '../support/interactions.js';
import { pressControl } from '../support/pressControl.js';

async function confirmStandardJob() {
    await pressControl('radio', 'Standard, 3 points');
    await pressButton('Confirm · 3 points');
}

test('the balance returns to 10 after a standard job fails', async () => {
    await openCloudTab({ serviceOutcome: 'fail' });

    await confirmStandardJob();
    await screen.findByText("The cartoon couldn't be made");
    await pressButton('OK');

    expect(screen.getByText('10 points')).toBeOnTheScreen();
});

test('the balance returns to 10 after the connection is cut during a standard job', async () => {
    const { services } = await openCloudTab({ serviceOutcome: 'hang' });
    await confirmStandardJob();
    await screen.findByText('7 points', { includeHiddenElements: true });

    services.cartoonService.setOutcome('offline');
    await screen.findByText('The connection was lost');
    await pressButton('OK');

    expect(screen.getByText('10 points')).toBeOnTheScreen();
});
