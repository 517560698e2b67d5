import { useState } from 'react';
import { fitCropRect } from '../../core/image/cropRect.js';
import {
    DEFAULT_ADJUSTMENTS,
    flipHorizontally,
    flipVertically,
    getRotatedSize,
    rotateClockwise,
} from '../../core/image/imageAdjustments.js';

/** Holds the rotation, flips and crop of an image of `imageSize`. An `aspectRatio` of `null` means a free crop. */
export function useImageAdjustments(imageSize, initialAdjustments) {
    const [adjustments, setAdjustments] = useState(initialAdjustments);
    const [aspectRatio, setAspectRatio] = useState(null);

    function fitAdjustments({ cropRect, ...orientation }, ratio) {
        const rotatedSize = getRotatedSize(imageSize, orientation.quarterTurnCount);
        return { ...orientation, cropRect: fitCropRect(cropRect, ratio, rotatedSize) };
    }

    return {
        adjustments,
        aspectRatio,
        setCropRect: (cropRect) => setAdjustments({ ...adjustments, cropRect }),
        flipImageHorizontally: () => setAdjustments(flipHorizontally),
        flipImageVertically: () => setAdjustments(flipVertically),

        selectAspectRatio(ratio) {
            setAspectRatio(ratio);
            if (ratio && ratio !== aspectRatio) {
                setAdjustments(fitAdjustments(adjustments, ratio));
            }
        },

        rotateImage() {
            const rotatedAdjustments = rotateClockwise(adjustments);
            const isRatioKept = aspectRatio === null || aspectRatio === 1;
            setAdjustments(isRatioKept ? rotatedAdjustments : fitAdjustments(rotatedAdjustments, aspectRatio));
        },

        resetAdjustments() {
            setAdjustments(DEFAULT_ADJUSTMENTS);
            setAspectRatio(null);
        },
    };
}
