import { screen } from '@testing-library/react-native';
import { createWallet, finalizeHold, holdPoints } from '../../../src/core/wallet/wallet.js';
import { pressButton } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';

test('the history lists each change to the balance, newest first', async () => {
    const wallet = finalizeHold(holdPoints(createWallet(), { jobId: 'job-1', cost: 3 }), 'job-1');
    await renderApp({ wallet, route: { name: 'Store' } });
    await pressButton('Buy 9 points for $0.99');

    await pressButton('Point history');

    expect(screen.getAllByText(/^[+−]\d+$/).map((element) => element.props.children)).toEqual(['+9', '−3', '+10']);
});
