const IDENTITY = { translateX: 0, translateY: 0, degrees: 0, scaleX: 1, scaleY: 1 };

const TRANSFORMS_BY_ACTION_TYPE = {
    rotate: ({ width, height }, degrees) =>
        degrees % 180 === 0 ? { degrees } : { degrees, width: height, height: width },
    flip: (_, direction) => (direction === 'horizontal' ? { scaleX: -1 } : { scaleY: -1 }),
    crop: (imageSize, { originX, originY, width, height }) => ({
        width,
        height,
        translateX: (imageSize.width - width) / 2 - originX,
        translateY: (imageSize.height - height) / 2 - originY,
    }),
    resize: (imageSize, { width, height }) => ({
        width,
        height,
        scaleX: width / imageSize.width,
        scaleY: height / imageSize.height,
    }),
};

/**
 * Returns the `width` and `height` that an action (see core/image/imageActions.js) gives an image of `imageSize`, and
 * the transform that draws it, about the centers of the image and the result.
 */
export function getActionTransform({ width, height }, { type, value }) {
    return { ...IDENTITY, width, height, ...TRANSFORMS_BY_ACTION_TYPE[type]({ width, height }, value) };
}
