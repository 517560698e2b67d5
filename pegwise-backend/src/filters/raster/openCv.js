import cv from '@techstark/opencv-js';

// The WebAssembly module compiles asynchronously, and has no functions until it is initialized.
if (!cv.Mat) {
    await new Promise((resolve) => {
        cv.onRuntimeInitialized = resolve;
    });
}

export { cv };

/**
 * Returns `runOperation(createMat)`. `createMat(raster?, depth?)` returns an empty matrix or a copy of `raster`.
 * WebAssembly memory is not garbage collected, so every matrix is deleted when the operation ends.
 */
export function runWithMats(runOperation) {
    const mats = [];

    function createMat(raster, depth = cv.CV_32F) {
        const mat = new cv.Mat();
        mats.push(mat);
        if (raster) {
            mat.create(raster.height, raster.width, raster.channelCount === 1 ? cv.CV_32FC1 : cv.CV_32FC3);
            mat.data32F.set(raster.data);
            mat.convertTo(mat, depth);
        }
        return mat;
    }

    try {
        return runOperation(createMat);
    } finally {
        mats.forEach((mat) => mat.delete());
    }
}

/** Returns, as a raster, the matrix that `runOperation(source, destination, createMat)` writes to `destination`. */
export function transformRaster(raster, runOperation, sourceDepth = cv.CV_32F) {
    return runWithMats((createMat) => {
        const destination = createMat();
        runOperation(createMat(raster, sourceDepth), destination, createMat);
        destination.convertTo(destination, cv.CV_32F);
        return {
            width: destination.cols,
            height: destination.rows,
            channelCount: destination.channels(),
            data: destination.data32F.slice(),
        };
    });
}
