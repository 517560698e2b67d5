import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { dragCropRect, findCropHandle } from '../../core/image/cropRect.js';
import { getRotatedSize } from '../../core/image/imageAdjustments.js';
import { useElementSize } from '../../hooks/useElementSize.js';
import CropFrame from './CropFrame.js';
import OrientedImage from './OrientedImage.js';

// Keeps the corner handles touchable, and outside the screen edges where Android starts its back gesture.
const IMAGE_MARGIN = 32;

function CropCanvas({ sourceImage, adjustments, aspectRatio, displaySize, onCropChange }) {
    const { cropRect } = adjustments;
    const [draftCropRect, setDraftCropRect] = useState(null);
    const constraints = { imageSize: displaySize, aspectRatio };

    function getDraggedCropRect({ x, y, translationX, translationY }) {
        const startPoint = { x: x - translationX - IMAGE_MARGIN, y: y - translationY - IMAGE_MARGIN };
        const handle = findCropHandle(cropRect, startPoint, constraints);
        return handle ? dragCropRect(cropRect, handle, { x: translationX, y: translationY }, constraints) : cropRect;
    }

    const panGesture = Gesture.Pan()
        .withTestId('cropPan')
        .runOnJS(true)
        .minDistance(1)
        .maxPointers(1)
        .onUpdate((event) => setDraftCropRect(getDraggedCropRect(event)))
        .onEnd((event, isCompleted) => isCompleted && onCropChange(getDraggedCropRect(event)))
        .onFinalize(() => setDraftCropRect(null));

    return (
        <GestureDetector gesture={panGesture}>
            <View style={styles.canvas}>
                <View>
                    <OrientedImage sourceImage={sourceImage} adjustments={adjustments} displaySize={displaySize} />
                    <CropFrame
                        cropRect={draftCropRect ?? cropRect}
                        displaySize={displaySize}
                        onStep={(handle, translation) =>
                            onCropChange(dragCropRect(cropRect, handle, translation, constraints))
                        }
                    />
                </View>
            </View>
        </GestureDetector>
    );
}

function getDisplaySize({ width, height }, editorSize) {
    const availableWidth = Math.max(1, editorSize.width - 2 * IMAGE_MARGIN);
    const availableHeight = Math.max(1, editorSize.height - 2 * IMAGE_MARGIN);
    const scale = Math.min(availableWidth / width, availableHeight / height);
    return { width: width * scale, height: height * scale };
}

/** Shows the whole image under a crop frame, which is resized by its corners and edges and moved by its middle. */
export default function CropEditor({ sourceImage, adjustments, ...canvasProps }) {
    const [editorSize, handleLayout] = useElementSize();
    const rotatedSize = getRotatedSize(sourceImage, adjustments.quarterTurnCount);

    return (
        <View onLayout={handleLayout} style={styles.editor}>
            {editorSize && (
                <CropCanvas
                    sourceImage={sourceImage}
                    adjustments={adjustments}
                    displaySize={getDisplaySize(rotatedSize, editorSize)}
                    {...canvasProps}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    editor: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    canvas: { position: 'absolute', padding: IMAGE_MARGIN },
});
