import { Image } from 'expo-image';
import { useCallback } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { createTaskQueue } from '../core/scheduling/createTaskQueue.js';
import { useAsyncTask } from '../hooks/useAsyncTask.js';
import { usePatternAppearance } from '../hooks/usePatternAppearance.js';
import { createPatternThumbnailUri } from '../rendering/createPatternThumbnailUri.js';
import PatternFrame from './PatternFrame.js';

const thumbnailQueue = createTaskQueue();

function ThumbnailImage({ pattern, frameSize, contentFit = 'contain', ...appearanceOptions }) {
    const appearance = usePatternAppearance(pattern, appearanceOptions);
    const { region } = appearance;
    const selectScale = contentFit === 'cover' ? Math.max : Math.min;
    const cellSize = selectScale(frameSize.width / region.width, frameSize.height / region.height);

    const createUri = useCallback(
        ({ signal }) => {
            const options = { appearance, cellSize, pixelRatio: PixelRatio.get(), signal };
            return thumbnailQueue.enqueueTask(() => createPatternThumbnailUri(pattern, options), signal);
        },
        [pattern, appearance, cellSize],
    );
    // Drawing fails only when memory runs out. The frame then stays empty, and its card remains usable.
    const { value: uri } = useAsyncTask(createUri);

    return uri && <Image source={{ uri }} contentFit={contentFit} cachePolicy="none" style={StyleSheet.absoluteFill} />;
}

/** An image of `pattern`, for lists and cards. It takes the options of `resolveAppearance` as props. */
export default function PatternThumbnail({ pattern, label, style, ...imageProps }) {
    return (
        <PatternFrame label={label} style={[styles.frame, style]}>
            {(size) => pattern && <ThumbnailImage {...imageProps} pattern={pattern} frameSize={size} />}
        </PatternFrame>
    );
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden' },
});
