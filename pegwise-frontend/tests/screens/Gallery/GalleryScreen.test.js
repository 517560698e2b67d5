import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';

test('a design leads to Adjust Image as flat artwork', async () => {
    const { getCurrentRoute } = await renderApp({ route: { name: 'Gallery' } });

    await pressButton('Panda');

    await waitFor(() => expect(getCurrentRoute().name).toBe('AdjustImage'));
    expect(getCurrentRoute().params).toMatchObject({ sourceImage: { name: 'Panda' }, presetId: 'flatArtwork' });
});

test('from "See all", a design opens as a sample', async () => {
    await renderApp();
    await pressButton('See all');

    await pressButton('Panda');

    expect(await screen.findByRole('heading', { name: 'Panda' })).toBeOnTheScreen();
});
