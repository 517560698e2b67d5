import { D65_WHITE_X, D65_WHITE_Z, LAB_EPSILON, LAB_KAPPA } from './labConstants.js';

const LINEAR_VALUES = Array.from({ length: 256 }, (_, channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : Math.pow((value + 0.055) / 1.055, 2.4);
});

function compressComponent(value) {
    return value > LAB_EPSILON ? Math.cbrt(value) : (LAB_KAPPA * value + 16) / 116;
}

/** Returns `[L, a, b]` under D65 for sRGB channels that are integers from 0 to 255. */
export function convertRgbToLab(red, green, blue) {
    const linearRed = LINEAR_VALUES[red];
    const linearGreen = LINEAR_VALUES[green];
    const linearBlue = LINEAR_VALUES[blue];
    const x = 0.4123907992659593 * linearRed + 0.357584339383878 * linearGreen + 0.1804807884018343 * linearBlue;
    const y = 0.2126390058715102 * linearRed + 0.715168678767756 * linearGreen + 0.0721923153607337 * linearBlue;
    const z = 0.0193308187155918 * linearRed + 0.119194779794626 * linearGreen + 0.9505321522496607 * linearBlue;

    const compressedY = compressComponent(y);
    const lightness = 116 * compressedY - 16;
    // Rounding errors would give a gray a hue.
    if (red === green && green === blue) {
        return [lightness, 0, 0];
    }
    return [
        lightness,
        500 * (compressComponent(x / D65_WHITE_X) - compressedY),
        200 * (compressedY - compressComponent(z / D65_WHITE_Z)),
    ];
}
