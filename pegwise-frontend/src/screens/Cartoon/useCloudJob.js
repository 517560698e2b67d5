import { useEffect, useRef, useState } from 'react';
import uuid from 'react-native-uuid';
import { useDialog } from '../../contexts/DialogContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useProjects } from '../../contexts/ProjectsContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSnackbar } from '../../contexts/SnackbarContext.js';
import { useWallet } from '../../contexts/WalletContext.js';
import { getJobParameters } from '../../core/cloudCartoon/getJobParameters.js';
import { runCloudJob } from '../../core/cloudCartoon/runCloudJob.js';
import { CROPPED_IMAGE_LIMITS } from '../../core/image/imageLimits.js';
import { createTemporaryUri } from '../../utilities/createTemporaryUri.js';
import { useCartoonConfirmation } from './useCartoonConfirmation.js';
import { useCartoonSaving } from './useCartoonSaving.js';

// The server finds its shapes in at most 784 pixels, whatever the size of the result.
const UPLOAD_LIMITS = { ...CROPPED_IMAGE_LIMITS, maxDimension: 800 };

/**
 * Returns `{ startJob(options), cancelJob, report }`. `report` is `{ stage, fraction }` while a job runs, and otherwise
 * `null`. Leaving the screen cancels the job.
 */
export function useCloudJob({ onSuccess }) {
    const { cartoonService, fileStore, imageDecoder } = useServices();
    const { getText } = useLocalization();
    const { showMessage } = useDialog();
    const { showSnackbar } = useSnackbar();
    const { getProjectImageUri } = useProjects();
    const { project } = useOpenProject();
    const wallet = useWallet();
    const confirmChange = useCartoonConfirmation();
    const saveCartoon = useCartoonSaving();
    const controllerRef = useRef(null);
    const [report, setReport] = useState(null);

    useEffect(() => () => controllerRef.current?.abort(), []);

    async function runJob(options, signal) {
        const requestId = uuid.v4();
        const resultUri = createTemporaryUri(fileStore, 'png');
        const temporaryUris = [resultUri];
        const onStage = (stage, fraction = 0) => setReport({ stage, fraction });

        async function prepareSubmission() {
            const croppedUri = getProjectImageUri(project, project.croppedUri);
            const { uri, ...size } = await imageDecoder.transformImage(croppedUri, { limits: UPLOAD_LIMITS });
            temporaryUris.push(uri);
            const mimeType = uri.endsWith('.png') ? 'image/png' : 'image/jpeg';
            return { image: { uri, mimeType }, parameters: getJobParameters(options, project, size) };
        }

        async function saveResult(resultBytes) {
            fileStore.writeBytes(resultUri, resultBytes);
            await saveCartoon({ imageUri: resultUri, cartoonJobId: requestId }, { signal });
        }

        const outcome = await runCloudJob({
            requestId,
            tier: options.tier,
            cartoonService,
            wallet,
            prepareSubmission,
            saveResult,
            signal,
            onStage,
        });
        showOutcome(outcome);
        temporaryUris.forEach((uri) => fileStore.deleteFile(uri));
    }

    function showOutcome({ status, reason }) {
        if (status === 'succeeded') {
            onSuccess();
        } else if (status === 'cancelled') {
            showSnackbar({ message: getText('cartoon.job.cancelled') });
        } else {
            const message = getText('cartoon.failure.refunded', {
                advice: getText(`cartoon.failure.${reason}.advice`),
            });
            showMessage({ title: getText(`cartoon.failure.${reason}.title`), message });
        }
    }

    async function startJob(options) {
        // The second tap of a double tap arrives before a render can disable the button.
        if (controllerRef.current) {
            return;
        }
        controllerRef.current = new AbortController();
        try {
            if (await confirmChange('cloud')) {
                await runJob(options, controllerRef.current.signal);
            }
        } finally {
            controllerRef.current = null;
            setReport(null);
        }
    }

    return { startJob, cancelJob: () => controllerRef.current?.abort(), report };
}
