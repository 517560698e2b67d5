import sharp from 'sharp';

const FACE_SHAPES = `
    <circle cx="100" cy="50" r="36" fill="#E8A45C"/>
    <circle cx="88" cy="44" r="4" fill="#201410"/>
    <circle cx="112" cy="44" r="4" fill="#201410"/>`;

/** Positions in a face image, as fractions of its size. */
export const FACE_POINTS = { eye: [0.44, 0.44], cheek: [0.5, 0.68], background: [0.2, 0.5] };

/** Returns a sharp pipeline of 200 × 100 pixels: an orange face with two eyes on `backgroundColor`. */
export function drawFace(backgroundColor = '#4E9AD0') {
    const shapes = `<rect width="200" height="100" fill="${backgroundColor}"/>${FACE_SHAPES}`;
    return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="200" height="100">${shapes}</svg>`));
}

export function createPlainPng(width, height, background = '#808080') {
    return sharp({ create: { width, height, channels: 4, background } })
        .png()
        .toBuffer();
}

export const FACE_PNG = await drawFace().png().toBuffer();

/** The header is valid, so the API accepts this file and the worker fails on it. */
export const TRUNCATED_PNG = FACE_PNG.subarray(0, 200);
