import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { createTaskQueue } from '../core/scheduling/createTaskQueue.js';
import { usePatternAppearance } from '../hooks/usePatternAppearance.js';
import { createPatternThumbnailUri } from '../rendering/createPatternThumbnailUri.js';
import PatternFrame from './PatternFrame.js';

// Thumbnails are drawn and encoded on the JavaScript thread, so their longer side is limited.
const MAX_SIDE_PIXELS = 560;

const thumbnailQueue = createTaskQueue();

function ThumbnailImage({ pattern, frameSize, contentFit = 'contain', ...appearanceOptions }) {
    const [uri, setUri] = useState(null);
    const appearance = usePatternAppearance(pattern, appearanceOptions);
    const { region } = appearance;
    const selectScale = contentFit === 'cover' ? Math.max : Math.min;
    const cellSize = selectScale(frameSize.width / region.width, frameSize.height / region.height);
    const size = cellSize * Math.max(region.width, region.height);

    useEffect(() => {
        const options = { ...appearance, size, pixelRatio: Math.min(PixelRatio.get(), MAX_SIDE_PIXELS / size) };
        return thumbnailQueue.enqueueTask(() => setUri(createPatternThumbnailUri(pattern, options)));
    }, [pattern, appearance, size]);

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
