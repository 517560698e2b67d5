/** Returns each pixel of `image` as one little-endian `0xAABBGGRR` integer, which Hermes reads in a quarter of the time. */
export function getPackedPixels({ width, height, data }) {
    const bytes = data.byteOffset % Int32Array.BYTES_PER_ELEMENT === 0 ? data : new Uint8Array(data);
    return new Int32Array(bytes.buffer, bytes.byteOffset, width * height);
}
