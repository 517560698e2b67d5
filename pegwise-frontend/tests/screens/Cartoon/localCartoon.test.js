import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openCartoonScreen, PROJECT_ID } from '../../support/cartoonScreen.js';
import { pressButton, resizeWindow } from '../../support/interactions.js';
import { pressControl } from '../../support/pressControl.js';
import { encodeTestImage } from '../../support/testImages.js';

const PAID_CARTOON_LOSS = /The cloud cartoon you spent points on/;

function openAppliedCartoon(cartoonJobId) {
    return openCartoonScreen({
        projectFields: { cartoonJobId },
        images: { cartoonUri: encodeTestImage({ getPixel: () => [0, 0, 0, 255] }) },
    });
}

async function setStrength(percent) {
    const slider = await screen.findByLabelText('Strength');
    await act(async () => fireEvent(slider, 'valueChange', percent));
}

function waitForRoute({ getCurrentRoute }, name) {
    return waitFor(() => expect(getCurrentRoute().name).toBe(name));
}

test('the applied cartoon is stored with the project', async () => {
    const app = await openCartoonScreen({ isCreationStep: true });

    await pressButton('Use this cartoon');
    await waitForRoute(app, 'Colors');

    expect((await app.loadStoredProject(PROJECT_ID)).cartoonUri).toMatch(/\.png$/);
});

test('transparent pixels stay empty cells', async () => {
    const croppedUri = encodeTestImage({ getPixel: (x) => [247, 124, 49, x < 20 ? 255 : 0] });
    const app = await openCartoonScreen({ images: { croppedUri } });

    await pressButton('Use this cartoon');
    await waitForRoute(app, 'Projects');

    expect([...(await app.loadStoredProject(PROJECT_ID)).cells]).toEqual([1, 0, 1, 0]);
});

test('strength 0 keeps the original', async () => {
    const { loadStoredProject } = await openCartoonScreen();
    await setStrength(0);

    await pressButton('Keep the original');

    expect((await loadStoredProject(PROJECT_ID)).cartoonUri).toBeNull();
});

test('the strength survives a rotation', async () => {
    await openCartoonScreen();
    await setStrength(85);

    await resizeWindow({ width: 844, height: 390 });

    expect(screen.getByText('85%')).toBeOnTheScreen();
});

test('Skip opens Colors', async () => {
    const { getCurrentRoute } = await openCartoonScreen({ isCreationStep: true });

    await pressButton('Skip');

    expect(getCurrentRoute().name).toBe('Colors');
});

test('Back from the creation step reopens Grid Setup on the saved project', async () => {
    const { getCurrentRoute } = await openCartoonScreen({ isCreationStep: true });
    await screen.findByText('Step 3 of 3');

    await pressButton('Back');

    expect(getCurrentRoute()).toMatchObject({
        name: 'GridSetup',
        params: { projectId: PROJECT_ID, isCreationStep: true },
    });
});

test('removing a cartoon remakes the pattern from the photo', async () => {
    const { loadStoredProject } = await openAppliedCartoon(null);

    await pressButton('Remove');
    await screen.findByText('Strength');

    const { cartoonUri, palette } = await loadStoredProject(PROJECT_ID);
    expect({ cartoonUri, codes: palette.map(({ code }) => code) }).toEqual({ cartoonUri: null, codes: ['A10', 'C8'] });
});

test('removing a paid cartoon asks first', async () => {
    await openAppliedCartoon('paid-job');

    await pressButton('Remove');

    expect(await screen.findByText(PAID_CARTOON_LOSS)).toBeOnTheScreen();
});

test('the question before a removal names the removal', async () => {
    await openAppliedCartoon('paid-job');

    await pressButton('Remove');

    expect(await screen.findByText('Remove the cartoon?')).toBeOnTheScreen();
});

test('declining to replace a paid cartoon keeps it', async () => {
    const { loadStoredProject } = await openAppliedCartoon('paid-job');
    await pressButton('Try another');
    await pressControl('radio', 'Local');
    await pressButton('Use this cartoon');
    await screen.findByText(PAID_CARTOON_LOSS);

    await pressButton('Cancel');

    expect((await loadStoredProject(PROJECT_ID)).cartoonJobId).toBe('paid-job');
});

test('a failed preview shows an error with a retry', async () => {
    const { services } = await openCartoonScreen();
    jest.spyOn(services.imageDecoder, 'encodeImage').mockRejectedValue(new Error('disk is full'));

    await setStrength(85);

    expect(await screen.findByRole('button', { name: /The preview couldn't be made/ })).toBeOnTheScreen();
});

test('a full disk shows a message', async () => {
    const { services } = await openCartoonScreen();
    jest.spyOn(services.fileStore, 'copyFile').mockRejectedValue(new Error('disk is full'));

    await pressButton('Use this cartoon');

    expect(await screen.findByText("The change couldn't be saved")).toBeOnTheScreen();
});
