const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
const JPEG_MARKER_LENGTH = 2;

const PNG_SIGNATURE_LENGTH = 8;
const PNG_CHUNK_TYPE_OFFSET = 4;
// The length, type and checksum fields of a chunk.
const PNG_CHUNK_OVERHEAD = 12;
const PNG_IEND_TYPE = 0x49454e44;

const GIF_TRAILER = 0x3b;

const RIFF_SIZE_OFFSET = 4;
const RIFF_HEADER_LENGTH = 8;

const BOX_HEADER_LENGTH = 8;
const LARGE_BOX_HEADER_LENGTH = 16;
// This size means that a 64-bit size follows the box type.
const LARGE_BOX_SIZE = 1;
const LARGE_BOX_SIZE_LOW_WORD_OFFSET = 12;

// Segments are skipped by their length, because the EXIF segment can hold a thumbnail with markers of its own.
function findJpegScanOffset(bytes, view) {
    let offset = JPEG_MARKER_LENGTH;
    while (offset + 2 * JPEG_MARKER_LENGTH <= bytes.length) {
        const isMarker = bytes[offset] === JPEG_MARKER_PREFIX && bytes[offset + 1] !== JPEG_MARKER_PREFIX;
        if (isMarker && bytes[offset + 1] === JPEG_START_OF_SCAN) {
            return offset;
        }
        offset += isMarker ? JPEG_MARKER_LENGTH + view.getUint16(offset + JPEG_MARKER_LENGTH) : 1;
    }
    return bytes.length;
}

// The end marker need not be last: a motion photo has a video after it.
function isJpegComplete(bytes, view) {
    const scanOffset = findJpegScanOffset(bytes, view);
    let offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
    while (offset > scanOffset && bytes[offset - 1] !== JPEG_MARKER_PREFIX) {
        offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE, offset - 1);
    }
    return offset > scanOffset;
}

function isPngComplete(bytes, view) {
    let offset = PNG_SIGNATURE_LENGTH;
    while (offset + PNG_CHUNK_OVERHEAD <= bytes.length) {
        if (view.getUint32(offset + PNG_CHUNK_TYPE_OFFSET) === PNG_IEND_TYPE) {
            return true;
        }
        offset += PNG_CHUNK_OVERHEAD + view.getUint32(offset);
    }
    return false;
}

function isGifComplete(bytes) {
    return bytes.findLast((byte) => byte !== 0) === GIF_TRAILER;
}

function isWebpComplete(bytes, view) {
    return RIFF_HEADER_LENGTH + view.getUint32(RIFF_SIZE_OFFSET, true) <= bytes.length;
}

function isHeifComplete(bytes, view) {
    let offset = 0;
    while (offset + LARGE_BOX_HEADER_LENGTH <= bytes.length) {
        const sizeOffset = view.getUint32(offset) === LARGE_BOX_SIZE ? LARGE_BOX_SIZE_LOW_WORD_OFFSET : 0;
        const boxSize = view.getUint32(offset + sizeOffset);
        const extendsToFileEnd = boxSize < BOX_HEADER_LENGTH;
        offset = extendsToFileEnd ? bytes.length : offset + boxSize;
    }
    return offset <= bytes.length;
}

const CHECKS_BY_FORMAT = {
    jpeg: isJpegComplete,
    png: isPngComplete,
    gif: isGifComplete,
    webp: isWebpComplete,
    heic: isHeifComplete,
    avif: isHeifComplete,
};

/**
 * Returns whether `bytes` reach the end that their `format` declares.
 * Platform decoders report no error for a truncated file: they fill in the missing rows.
 */
export function isImageComplete(bytes, format) {
    return CHECKS_BY_FORMAT[format](bytes, new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength));
}
