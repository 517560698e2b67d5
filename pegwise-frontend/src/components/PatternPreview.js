import { Canvas, ClipOp, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { usePatternAppearance } from '../hooks/usePatternAppearance.js';
import { drawPattern } from '../rendering/drawPattern.js';
import { recordPicture } from '../rendering/recordPicture.js';
import PatternFrame from './PatternFrame.js';

function recordPreview(pattern, { appearance, size, borderRadius }) {
    const { region } = appearance;
    const cellSize = Math.min(size.width / region.width, size.height / region.height);
    const rect = { x: 0, y: 0, width: region.width * cellSize, height: region.height * cellSize };

    return recordPicture({ x: 0, y: 0, ...size }, (canvas) => {
        canvas.translate(
            PixelRatio.roundToNearestPixel((size.width - rect.width) / 2),
            PixelRatio.roundToNearestPixel((size.height - rect.height) / 2),
        );
        canvas.clipRRect({ rect, rx: borderRadius, ry: borderRadius }, ClipOp.Intersect, true);
        drawPattern(canvas, pattern, { ...appearance, cellSize, pixelRatio: PixelRatio.get() });
    });
}

function PreviewCanvas({ pattern, size, borderRadius = 0, ...appearanceOptions }) {
    const appearance = usePatternAppearance(pattern, appearanceOptions);
    // Canvas redraws whenever its children change identity. The UI thread shares the picture, so it is not disposed.
    const pictureElement = useMemo(
        () => <Picture picture={recordPreview(pattern, { appearance, size, borderRadius })} />,
        [pattern, appearance, size, borderRadius],
    );

    return (
        <View style={styles.layer}>
            <Canvas colorSpace="srgb" style={size}>
                {pictureElement}
            </Canvas>
        </View>
    );
}

/**
 * A Skia canvas with `pattern` centered and contained in it. It takes the options of `resolveAppearance` as props.
 * Each one holds a GPU surface, so lists use `PatternThumbnail`.
 */
export default function PatternPreview({ pattern, label, style, ...canvasProps }) {
    return (
        <PatternFrame label={label} style={style}>
            {(size) => pattern && <PreviewCanvas {...canvasProps} pattern={pattern} size={size} />}
        </PatternFrame>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
