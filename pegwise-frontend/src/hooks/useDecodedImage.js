import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { PATTERN_SOURCE_MAX_DIMENSION } from '../core/image/imageLimits.js';
import { useAsyncTask } from './useAsyncTask.js';

/** Returns `{ image, error, isPending, retryTask }`. `image` is `null` until the current `uri` is decoded. */
export function useDecodedImage(uri, maxDimension = PATTERN_SOURCE_MAX_DIMENSION) {
    const { imageDecoder } = useServices();
    const decodeImage = useCallback(
        () => imageDecoder.decodeImage(uri, { maxDimension }),
        [imageDecoder, uri, maxDimension],
    );
    const { value, error, isPending, retryTask } = useAsyncTask(uri ? decodeImage : null);

    return { image: uri && !isPending && !error ? value : null, error, isPending, retryTask };
}
