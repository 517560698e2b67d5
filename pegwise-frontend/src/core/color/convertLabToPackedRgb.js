import { D65_WHITE_X, D65_WHITE_Z, LAB_EPSILON, LAB_KAPPA } from './labConstants.js';
import { packRgb } from './packedRgb.js';

function expandComponent(value) {
    const cube = value * value * value;
    return cube > LAB_EPSILON ? cube : (116 * value - 16) / LAB_KAPPA;
}

function encodeChannel(linearValue) {
    return 255 * (linearValue <= 0.0031308 ? 12.92 * linearValue : 1.055 * Math.pow(linearValue, 1 / 2.4) - 0.055);
}

/** Returns `0xRRGGBB` for a Lab color under D65, clipped to sRGB. */
export function convertLabToPackedRgb(lab) {
    const compressedY = (lab[0] + 16) / 116;
    const x = D65_WHITE_X * expandComponent(compressedY + lab[1] / 500);
    const y = expandComponent(compressedY);
    const z = D65_WHITE_Z * expandComponent(compressedY - lab[2] / 200);
    return packRgb(
        encodeChannel(3.2409699419045226 * x - 1.537383177570094 * y - 0.4986107602930034 * z),
        encodeChannel(-0.9692436362808796 * x + 1.8759675015077204 * y + 0.0415550574071756 * z),
        encodeChannel(0.0556300796969936 * x - 0.2039769588889765 * y + 1.0569715142428784 * z),
    );
}
