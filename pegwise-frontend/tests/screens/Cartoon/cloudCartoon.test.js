import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { useNetworkState } from 'expo-network';
import { createProjectRepository } from '../../../src/storage/projects/createProjectRepository.js';
import { openCloudTab, PROJECT_ID } from '../../support/cartoonScreen.js';
import { pressButton } from '../../support/interactions.js';
import { pressControl } from '../../support/pressControl.js';
import { encodeTestImage } from '../../support/testImages.js';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const CONFIRM_LABEL = 'Confirm · 1 point';
const APPLIED_MESSAGE = 'Your pattern is made from this cartoon.';

beforeEach(() => useNetworkState.mockReturnValue({ isConnected: true }));

async function runJob(confirmLabel = CONFIRM_LABEL) {
    await pressButton(confirmLabel);
    await screen.findByText(APPLIED_MESSAGE);
}

async function startHangingJob() {
    const app = await openCloudTab({ serviceOutcome: 'hang' });
    await pressButton(CONFIRM_LABEL);
    await screen.findByText('Drawing…');
    return app;
}

test('the result becomes the source of the pattern', async () => {
    const { services, loadStoredProject } = await openCloudTab();
    services.cartoonService.download = async () => encodeTestImage({ getPixel: () => [15, 84, 192, 255] });

    await runJob();

    expect((await loadStoredProject(PROJECT_ID)).palette.map(({ code }) => code)).toEqual(['C8']);
});

test('a successful job stays paid after a restart', async () => {
    const { restartApp } = await openCloudTab();
    await runJob();

    await restartApp();

    expect(await screen.findByRole('button', { name: '9 points' })).toBeOnTheScreen();
});

test('the job has the chosen style and options', async () => {
    const { services } = await openCloudTab();
    await pressControl('radio', 'Stained glass');
    await pressControl('radio', 'Premium, 6 points');
    await pressControl('radio', 'Bold');
    await pressControl('switch', 'Cut out the subject');

    await runJob('Confirm · 6 points');

    expect(services.cartoonService.getJobs()[0].parameters).toEqual({
        style: 'stainedGlass',
        tier: 'premium',
        detail: 'medium',
        outlines: 'bold',
        shouldCutOutSubject: true,
        gridSize: 2,
    });
});

test('the upload is a reduced copy of the photo', async () => {
    const { services } = await openCloudTab({ images: { croppedUri: encodeTestImage({ width: 1600, height: 20 }) } });
    const { cartoonService, imageDecoder } = services;
    const { submit } = cartoonService;
    let uploadSize;
    cartoonService.submit = async (submission) => {
        uploadSize = await imageDecoder.getImageSize(submission.image.uri);
        return submit(submission);
    };

    await runJob();

    expect(uploadSize).toEqual({ width: 800, height: 10 });
});

test('a double tap submits once', async () => {
    const { services } = await openCloudTab();
    const confirmButton = screen.getByRole('button', { name: CONFIRM_LABEL });

    await act(async () => {
        fireEvent.press(confirmButton);
        fireEvent.press(confirmButton);
    });
    await screen.findByText(APPLIED_MESSAGE);

    expect(services.cartoonService.getJobs()).toHaveLength(1);
});

test('dismissing the progress dialog does not cancel the job', async () => {
    const { services } = await startHangingJob();

    await act(async () => fireEvent(screen.getByText('Drawing…'), 'accessibilityEscape'));

    expect(services.cartoonService.getJobs()).toMatchObject([{ status: 'generating' }]);
});

test('the screen stays on during a job', async () => {
    useKeepAwake.mockClear();

    await startHangingJob();

    expect(useKeepAwake).toHaveBeenCalled();
});

test('Cancel returns the points', async () => {
    await startHangingJob();

    await pressButton('Cancel');

    expect(await screen.findByText('10 points')).toBeOnTheScreen();
});

test('leaving the screen cancels the job and returns the points', async () => {
    await startHangingJob();

    await act(async () => fireEvent.press(screen.getByLabelText('Back', { includeHiddenElements: true })));

    expect(await screen.findByRole('button', { name: '10 points' })).toBeOnTheScreen();
});

test('a download that is not an image returns the points', async () => {
    const { services } = await openCloudTab();
    services.cartoonService.download = async () => Uint8Array.of(1, 2, 3);

    await pressButton(CONFIRM_LABEL);
    await pressButton('OK');

    expect(screen.getByText('10 points')).toBeOnTheScreen();
});

test('a failed save keeps the previous pattern and its progress', async () => {
    const { services, loadStoredProject } = await openCloudTab({
        projectFields: { progress: Uint8Array.of(1, 0, 0, 0) },
    });
    jest.spyOn(services.fileStore, 'writeText').mockImplementationOnce(() => {
        throw new Error('disk is full');
    });

    await pressButton(CONFIRM_LABEL);
    await pressButton('Make it');
    await screen.findByText("The change couldn't be saved");

    expect(await loadStoredProject(PROJECT_ID)).toMatchObject({
        cartoonUri: null,
        cells: Uint16Array.of(2, 2, 2, 2),
        progress: Uint8Array.of(1, 0, 0, 0),
    });
});

test('a refunded cartoon is not stored when its save fails after the commit', async () => {
    const { fileStore } = (await openCloudTab()).services;
    const { writeText } = fileStore;
    jest.spyOn(fileStore, 'writeText').mockImplementationOnce((uri, text) => {
        writeText(uri, text);
        throw new Error('file could not be closed');
    });

    await pressButton(CONFIRM_LABEL);
    await screen.findByText("The change couldn't be saved");

    const { project } = await createProjectRepository(fileStore).loadProject(PROJECT_ID);
    expect(project.cartoonJobId).toBeNull();
});

test('no point is held while the question about edits is open', async () => {
    await openCloudTab({ projectFields: { hasManualEdits: true } });

    await pressButton(CONFIRM_LABEL);
    await screen.findByText(/Your edits to the beads/);

    expect(screen.getByText('10 points', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('choosing a style and a tier sends nothing', async () => {
    const { services } = await openCloudTab();

    await pressControl('radio', 'Comic');
    await pressControl('radio', 'Standard, 3 points');

    expect(services.cartoonService.getJobs()).toEqual([]);
});

test('offline, Confirm is disabled with the reason', async () => {
    useNetworkState.mockReturnValue({ isConnected: false });

    await openCloudTab();

    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeDisabled();
});

test('a build without a backend address says that cloud cartoons are unavailable', async () => {
    await openCloudTab({ services: { cartoonService: null } });

    expect(screen.getByText("Cloud cartoons aren't available")).toBeOnTheScreen();
});
