import uuid from 'react-native-uuid';

/** Returns a unique file name with the extension of `imageUri`. An image file is never overwritten. */
export function createImageName(imageUri) {
    const extension = imageUri.slice(imageUri.lastIndexOf('.'));
    return `image-${uuid.v4()}${extension}`;
}
